import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/common/Icon";
import { ROW_CLASS, RowContent, type RowContentProps } from "@/components/common/RowContent";

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...contentProps }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isSelected}
      onPress={onPress}
      className={`active:opacity-60 ${ROW_CLASS}`}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        size={26}
        color={isSelected ? "accent" : "outline"}
      />
    </Pressable>
  );
}
