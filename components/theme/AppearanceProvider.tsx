import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { getThemeColors, type ThemeName } from "@/components/theme/colors";
import { ThemeScope } from "@/components/theme/ThemeScope";
import { createTypography, type FontName } from "@/components/theme/typography";
import { AppearanceContext, type Appearance } from "@/components/theme/useAppearance";

interface AppearanceProviderProps {
  theme: ThemeName;
  font: FontName;
  textScale: number;
  children: ReactNode;
}

export function AppearanceProvider({
  theme,
  font,
  textScale,
  children,
}: AppearanceProviderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const appearance = useMemo<Appearance>(
    () => ({
      ...createTypography(font, textScale, fontScale),
      theme,
      colors: getThemeColors(theme),
      isDark: theme === "dark" || theme === "contrast",
    }),
    [theme, font, textScale, fontScale],
  );

  useEffect(() => {
    void setBackgroundColorAsync(appearance.colors.background);
  }, [appearance.colors.background]);

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={appearance.isDark ? "light" : "dark"} />
      <ThemeScope>
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </AppearanceContext>
  );
}
