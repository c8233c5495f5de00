import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import type { ChoiceProps } from "@/components/common/choice";
import { useAppearance } from "@/components/theme/useAppearance";

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] border border-control-border bg-surface-muted p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            className={`min-h-11 max-w-full items-center justify-center rounded-3xl border px-1.5 py-1 active:opacity-60 ${isLargeText || options.length > 2 ? "grow" : "flex-1"} ${isSelected ? "border-border bg-segment-active" : "border-transparent"}`}
          >
            <AppText
              weight={isSelected ? "semibold" : "regular"}
              color={isSelected ? "onSegmentActive" : "textMuted"}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
