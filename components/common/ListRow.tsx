import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { ROW_CLASS, RowContent, type RowContentProps } from "@/components/common/RowContent";

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function ListRow({
  onPress,
  trailing,
  hasChevron = onPress !== undefined,
  isDisabled = false,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} />
      {trailing ?? (hasChevron && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className={`active:opacity-60 ${ROW_CLASS} ${isDisabled ? "opacity-40" : ""}`}
    >
      {content}
    </Pressable>
  );
}
