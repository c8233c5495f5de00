import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { ROW_CLASS, RowContent, type RowContentProps } from "@/components/common/RowContent";

interface SwitchRowProps extends Omit<RowContentProps, "value"> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the switch, so the track is drawn: a native Switch would be a nested control. */
export function SwitchRow({ isChecked, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isChecked}
      onPress={() => {
        onChange(!isChecked);
      }}
      className={`active:opacity-60 ${ROW_CLASS}`}
    >
      <RowContent {...contentProps} />
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full border-2 ${isChecked ? "items-end border-accent bg-accent px-0.5" : "items-start border-outline bg-surface-muted px-1"}`}
      >
        <View
          className={`rounded-full ${isChecked ? "h-[22px] w-[22px] bg-on-accent" : "h-4 w-4 bg-outline"}`}
        />
      </View>
    </Pressable>
  );
}
