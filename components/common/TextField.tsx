import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { AppTextInput, type AppTextInputProps } from "@/components/common/AppTextInput";
import { Field, getPillClass, type FieldProps } from "@/components/common/Field";

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, "style" | "className"> {
  /** Drawn before the text, such as a currency sign. */
  prefix?: string;
  /** Drawn after the text, such as a unit. */
  suffix?: string;
}

/** Also takes TextInput's props: value, onChangeText, keyboardType, multiline, maxLength, ref and so on. */
export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden} className={className}>
      <View className={`gap-2 px-4 ${getPillClass({ hasError: Boolean(error), isFocused })}`}>
        {prefix ? <AppText color="textMuted">{prefix}</AppText> : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <AppText color="textMuted">{suffix}</AppText> : null}
      </View>
    </Field>
  );
}
