import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "@/components/common/AppTextInput";
import { Field, getPillClass, type FieldProps } from "@/components/common/Field";
import { IconButton } from "@/components/common/IconButton";

interface StepperProps extends FieldProps {
  value: number;
  /** The buttons stay within `min` and `max`. A typed value is passed as it is (0 when empty), so validate it. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

/** An input for a non-negative integer. */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  error,
  ...fieldProps
}: StepperProps): ReactElement {
  const { t } = useTranslation("common");
  const [isFocused, setIsFocused] = useState(false);
  const [isCleared, setIsCleared] = useState(false);
  const { label } = fieldProps;
  const isEmpty = isCleared && value === 0;
  const isOutOfRange = !isEmpty && (value < min || value > max);
  const shownError = error ?? (isOutOfRange ? t("stepper.outOfRange", { min, max }) : undefined);

  const changeText = (text: string): void => {
    if (!/^\d*$/.test(text)) return;
    setIsCleared(text === "");
    onChange(Number(text));
  };
  const addToValue = (increment: number): void => {
    setIsCleared(false);
    onChange(Math.min(Math.max(value + increment, min), max));
  };

  return (
    <Field {...fieldProps} error={shownError}>
      <View className={`px-1 ${getPillClass({ hasError: Boolean(shownError), isFocused })}`}>
        <IconButton
          icon="minus"
          variant="plain"
          label={t("stepper.decrease", { label })}
          isDisabled={value <= min}
          onPress={() => {
            addToValue(-step);
          }}
        />
        <AppTextInput
          aria-label={label}
          value={isEmpty ? "" : String(value)}
          onChangeText={changeText}
          keyboardType="number-pad"
          maxLength={String(max).length + 1}
          selectTextOnFocus
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
            setIsCleared(false);
          }}
          className="text-center"
        />
        <IconButton
          icon="plus"
          variant="plain"
          label={t("stepper.increase", { label })}
          isDisabled={value >= max}
          onPress={() => {
            addToValue(step);
          }}
        />
      </View>
    </Field>
  );
}
