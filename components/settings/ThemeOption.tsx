import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { ThemePreview } from "@/components/settings/ThemePreview";
import type { ThemeName } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";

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
      <ThemePreview theme={theme} />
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
