import type { ColorToken } from "@/components/theme/colors";
import {
  createFontStyle,
  type FontStyle,
  type TextVariant,
  type TextWeight,
} from "@/components/theme/typography";
import { useAppearance } from "@/components/theme/useAppearance";

/** The style includes the system's font scale, so the text that takes it needs `allowFontScaling={false}`. */
export function useTextStyle(
  variant: TextVariant,
  { weight, color = "text" }: { weight?: TextWeight; color?: ColorToken } = {},
): FontStyle & { color: string } {
  const appearance = useAppearance();
  return { ...createFontStyle(appearance, variant, weight), color: appearance.colors[color] };
}
