import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/common/Icon";
import { ROW_CLASS, RowContent, type RowContentProps } from "@/components/common/RowContent";

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onPress: () => void;
}

/** The whole row toggles. Use a Checkbox beside a row that has its own action. */
export function CheckboxRow({ isChecked, onPress, ...contentProps }: CheckboxRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={[contentProps.title, contentProps.subtitle].filter(Boolean).join(", ")}
      aria-checked={isChecked}
      onPress={onPress}
      className={`active:opacity-60 ${ROW_CLASS}`}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={26}
        color={isChecked ? "accent" : "outline"}
      />
    </Pressable>
  );
}
