import { createContext, useContext } from "react";

import type { ThemeColors, ThemeName } from "@/components/theme/colors";
import type { Typography } from "@/components/theme/typography";

export interface Appearance extends Typography {
  theme: ThemeName;
  colors: ThemeColors;
  isDark: boolean;
}

export const AppearanceContext = createContext<Appearance | null>(null);

export function useAppearance(): Appearance {
  const appearance = useContext(AppearanceContext);
  if (appearance === null) throw new Error("useAppearance requires an AppearanceProvider ancestor");
  return appearance;
}
