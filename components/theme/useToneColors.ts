import { TONE_TOKENS, type Tone } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

export function useToneColors(tone: Tone): { strong: string; muted: string } {
  const { colors } = useAppearance();
  const { strong, muted } = TONE_TOKENS[tone];
  return { strong: colors[strong], muted: colors[muted] };
}
