import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";
import dyslexicBold from "open-dyslexic/ttf/OpenDyslexic3-Bold.ttf";
import dyslexicRegular from "open-dyslexic/ttf/OpenDyslexic3-Regular.ttf";

import { DYSLEXIC_FAMILIES } from "@/components/theme/typography";

/** The argument for `useFonts`. It includes the icon font, so that icons appear in the first frame. */
export const FONT_MAP: Record<string, FontSource> = {
  ...MaterialCommunityIcons.font,
  [DYSLEXIC_FAMILIES.regular]: dyslexicRegular,
  [DYSLEXIC_FAMILIES.bold]: dyslexicBold,
};
