import type { ReactElement } from "react";
import { Text, TextInput, type TextInputProps, View } from "react-native";

export const STAND_IN_COLORS = {
  light: { text: "#1B1B1B", mutedText: "#5F6368", field: "#F1F3F4", background: "#FFFFFF" },
  dark: { text: "#F2F2F2", mutedText: "#B0B4B8", field: "#2C2C2E", background: "#121212" },
};

interface StandInInputProps extends Pick<TextInputProps, "value" | "onChangeText" | "maxLength"> {
  label: string;
  colorScheme: "light" | "dark";
}

export function StandInInput({ label, colorScheme, ...inputProps }: StandInInputProps): ReactElement {
  const colors = STAND_IN_COLORS[colorScheme];
  return (
    <View className="gap-1.5">
      <Text style={{ color: colors.mutedText }}>{label}</Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 rounded-full px-4"
        style={{ color: colors.text, backgroundColor: colors.field }}
      />
    </View>
  );
}
