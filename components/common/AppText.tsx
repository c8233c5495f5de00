import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { TONE_TOKENS, type ColorToken, type Tone } from "@/components/theme/colors";
import type { TextVariant, TextWeight } from "@/components/theme/typography";
import { useAppearance } from "@/components/theme/useAppearance";
import { useTextStyle } from "@/components/theme/useTextStyle";
import { insertNoBreakSpaces } from "@/i18n/insertNoBreakSpaces";

/** Lets text in a row wrap inside a word that is wider than the row. */
const SHRINKABLE_STYLE = { minWidth: 0 };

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
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = useTextStyle(variant, { weight, color: color ?? (tone && TONE_TOKENS[tone].strong) });
  const { isLargeText } = useAppearance();
  return (
    <Text
      role={isHeading ? "heading" : undefined}
      allowFontScaling={false}
      style={[SHRINKABLE_STYLE, textStyle, style]}
      {...textProps}
    >
      {isLargeText && typeof children === "string" ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}
