import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { TONE_TOKENS, type ColorToken, type Tone } from "@/components/theme/colors";
import type { TextVariant, TextWeight } from "@/components/theme/typography";
import { useTextStyle } from "@/components/theme/useTextStyle";

interface AppTextProps extends TextProps {
  /** display 26, title 18, body 15 (default), caption 13; micro 11 is for tab and chart labels. */
  variant?: TextVariant;
  weight?: TextWeight;
  /** A theme token, such as "textMuted". Takes precedence over `tone`. */
  color?: ColorToken;
  tone?: Tone;
  isHeading?: boolean;
}

/** The only text component. `className` is for layout and alignment, not for size or color. */
export function AppText({
  variant = "body",
  weight,
  color,
  tone,
  isHeading = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = useTextStyle(variant, { weight, color: color ?? (tone && TONE_TOKENS[tone].strong) });
  return (
    <Text
      role={isHeading ? "heading" : undefined}
      allowFontScaling={false}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
