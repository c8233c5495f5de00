import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ChoiceProps } from "@/components/common/choice";
import { Field } from "@/components/common/Field";
import { joinDetails } from "@/i18n/joinDetails";

interface SwatchFieldProps<Value> extends ChoiceProps<Value> {
  renderSwatch: (value: Value) => ReactNode;
}

/** One choice among pictures. The selected one has a ring, and its name follows the label. */
export function SwatchField<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderSwatch,
}: SwatchFieldProps<Value>): ReactElement {
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field label={joinDetails([label, selectedLabel])}>
      <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
            }}
            className={`min-h-11 min-w-11 items-center justify-center rounded-2xl border-2 p-0.5 active:opacity-60 ${option.value === value ? "border-accent" : "border-transparent"}`}
          >
            {renderSwatch(option.value)}
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
