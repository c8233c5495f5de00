import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { TONE_TOKENS, type ColorToken, type Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** A theme token. Takes precedence over `tone`. */
  color?: ColorToken;
  tone?: Tone;
}

/** Decorative: screen readers skip it, so its meaning must also be in a label. */
export function Icon({ name, size = 22, color, tone }: IconProps): ReactElement {
  const { colors } = useAppearance();
  const token = color ?? (tone ? TONE_TOKENS[tone].strong : "text");
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[token]} />;
}
