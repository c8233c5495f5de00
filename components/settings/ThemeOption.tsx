import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { getThemeColors, type ThemeName } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

const TAB_CENTERS = [51, 80, 109, 138];

/** A miniature of the Today screen in the colors of `theme`. */
function ThemePreview({ theme }: { theme: ThemeName }): ReactElement {
  const colors = getThemeColors(theme);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 108">
      <Rect width={160} height={108} fill={colors.background} />
      <Rect x={12} y={11} width={44} height={8} rx={4} fill={colors.text} />
      <Circle cx={140} cy={15} r={8} fill={colors.button} />
      <Rect
        x={12}
        y={28}
        width={136}
        height={24}
        rx={8}
        fill={colors.heroEnd}
        stroke={colors.controlBorder}
      />
      <Rect x={20} y={37} width={54} height={6} rx={3} fill={colors.onHero} />
      <Rect x={12} y={57} width={136} height={26} rx={7} fill={colors.surface} stroke={colors.border} />
      <Rect x={17} y={62} width={16} height={16} rx={5} fill={colors.accentMuted} />
      <Rect x={39} y={64} width={48} height={5} rx={2.5} fill={colors.text} />
      <Rect x={39} y={73} width={32} height={3} rx={1.5} fill={colors.textMuted} />
      <Circle cx={135} cy={70} r={6} fill={colors.accent} />
      <Rect y={90} width={160} height={30} rx={9} fill={colors.tabBar} stroke={colors.tabBarBorder} />
      <Rect x={12} y={95} width={20} height={9} rx={4.5} fill={colors.tabActive} />
      <G fill={colors.onTabBar}>
        {TAB_CENTERS.map((center) => (
          <Circle key={center} cx={center} cy={99.5} r={3} />
        ))}
      </G>
    </Svg>
  );
}

interface ThemeOptionProps {
  theme: ThemeName;
  isSelected: boolean;
  onPress: () => void;
}

export function ThemeOption({ theme, isSelected, onPress }: ThemeOptionProps): ReactElement {
  const { t } = useTranslation("settings");
  const { isLargeText } = useAppearance();
  const name = t(`appearance.themes.${theme}`);
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow overflow-hidden rounded-2xl border-2 bg-surface active:opacity-70 ${isLargeText ? "basis-full" : "basis-[45%]"} ${isSelected ? "border-accent" : "border-border"}`}
    >
      <View aria-hidden className="aspect-[160/108] w-full">
        <ThemePreview theme={theme} />
      </View>
      <View className="min-h-11 grow flex-row items-center gap-2 px-3 py-1">
        <AppText weight="semibold" className="flex-1">
          {name}
        </AppText>
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? "accent" : "outline"}
        />
      </View>
    </Pressable>
  );
}
