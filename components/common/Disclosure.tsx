import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { ROW_CLASS, RowContent, type RowContentProps } from "@/components/common/RowContent";

interface DisclosureProps extends RowContentProps {
  isInitiallyExpanded?: boolean;
  /** With `onChange`, lets the parent control the state, for example to reveal a field's error. */
  isExpanded?: boolean;
  onChange?: (isExpanded: boolean) => void;
  children: ReactNode;
}

export function Disclosure({
  isInitiallyExpanded = false,
  isExpanded: isExpandedByParent,
  onChange,
  children,
  ...contentProps
}: DisclosureProps): ReactElement {
  const [isExpandedLocally, setIsExpandedLocally] = useState(isInitiallyExpanded);
  const isExpanded = isExpandedByParent ?? isExpandedLocally;
  const toggleExpansion = (): void => {
    setIsExpandedLocally(!isExpanded);
    onChange?.(!isExpanded);
  };
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        className={`active:opacity-60 ${ROW_CLASS}`}
      >
        <RowContent {...contentProps} />
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="textMuted" />
      </Pressable>
      {isExpanded && <View className="gap-3 pb-3">{children}</View>}
    </View>
  );
}
