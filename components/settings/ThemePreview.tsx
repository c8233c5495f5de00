import type { ReactElement } from "react";
import { View } from "react-native";

import { getThemeColors, type ThemeName } from "@/components/theme/colors";
import { ThemeScope } from "@/components/theme/ThemeScope";
import { AppearanceContext, useAppearance } from "@/components/theme/useAppearance";

const INACTIVE_TAB_COUNT = 4;

/** A miniature of the Today screen in the colors of `theme`. */
export function ThemePreview({ theme }: { theme: ThemeName }): ReactElement {
  const appearance = useAppearance();
  return (
    <View aria-hidden className="h-[116px]">
      <AppearanceContext value={{ ...appearance, colors: getThemeColors(theme) }}>
        <ThemeScope>
          <View className="flex-1 justify-between bg-background">
            <View className="gap-1.5 px-3 pt-2">
              <View className="flex-row items-center justify-between">
                <View className="h-2 w-11 rounded-full bg-text" />
                <View className="h-4 w-4 rounded-full bg-button" />
              </View>
              <View className="h-7 justify-center rounded-lg border border-control-border bg-hero-end px-2">
                <View className="h-1.5 w-14 rounded-full bg-on-hero" />
              </View>
              <View className="h-7 flex-row items-center gap-1.5 rounded-lg border border-border bg-surface px-1.5">
                <View className="h-4 w-4 rounded bg-accent-muted" />
                <View className="flex-1 gap-1">
                  <View className="h-1 w-12 rounded-full bg-text" />
                  <View className="h-1 w-8 rounded-full bg-text-muted" />
                </View>
                <View className="h-3 w-3 rounded-full bg-accent" />
              </View>
            </View>
            <View className="h-5 flex-row items-center justify-around rounded-t-lg border border-b-0 border-tab-bar-border bg-tab-bar">
              <View className="h-2.5 w-5 rounded-full bg-tab-active" />
              {Array.from({ length: INACTIVE_TAB_COUNT }, (_, index) => (
                <View key={index} className="h-1.5 w-1.5 rounded-full bg-on-tab-bar" />
              ))}
            </View>
          </View>
        </ThemeScope>
      </AppearanceContext>
    </View>
  );
}
