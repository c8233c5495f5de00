import type { ComponentRef, ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useAppearance } from "@/components/theme/useAppearance";
import { useTextStyle } from "@/components/theme/useTextStyle";

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A bare input in the app's font and colors. The pill around it draws the focus state. */
export function AppTextInput({ className = "", ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useAppearance();
  const { lineHeight, ...textStyle } = useTextStyle("body");
  // iOS misaligns a single-line input that has a lineHeight.
  const heightStyle = inputProps.multiline
    ? { lineHeight, minHeight: lineHeight * 3 + 24 }
    : { minHeight: Math.max(48, lineHeight + 16) };
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      className={`min-w-0 flex-1 outline-none ${inputProps.multiline ? "py-3" : "py-0"} ${className}`}
      style={[textStyle, heightStyle]}
      {...inputProps}
    />
  );
}
