import type { ReactElement } from "react";
import { View } from "react-native";

import type { ChoiceOption, ChoiceProps } from "@/components/common/choice";
import { RadioRow } from "@/components/common/RadioRow";
import type { RowContentProps } from "@/components/common/RowContent";

type RadioOption<Value> = ChoiceOption<Value> & Omit<RowContentProps, "title" | "value">;

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, RadioOption<Value>>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, label: title, ...contentProps }) => (
        <RadioRow
          key={optionValue}
          title={title}
          isSelected={optionValue === value}
          onPress={() => {
            onChange(optionValue);
          }}
          {...contentProps}
        />
      ))}
    </View>
  );
}
