import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { Header } from "@/components/common/Header";
import { RadioGroup } from "@/components/common/RadioGroup";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { TextSizeCard } from "@/components/settings/TextSizeCard";
import { ThemeOption } from "@/components/settings/ThemeOption";
import { FONT_NAMES, THEME_NAMES } from "@/domain/settings/settings";
import { selectSettings } from "@/store/settings/settingsSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

export default function AppearanceScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const { textScale, font, theme } = useAppSelector(selectSettings);
  return (
    <Screen header={<Header title={t("appearance.title")} />}>
      <TextSizeCard
        textScale={textScale}
        onChange={(value) => dispatch(settingsChanged({ textScale: value }))}
      />
      <Section title={t("appearance.font")}>
        <Card padding="rows">
          <RadioGroup
            label={t("appearance.font")}
            options={FONT_NAMES.map((value) => ({
              value,
              label: t(`appearance.fonts.${value}.name`),
              subtitle: t(`appearance.fonts.${value}.description`),
            }))}
            value={font}
            onChange={(value) => dispatch(settingsChanged({ font: value }))}
          />
        </Card>
      </Section>
      <Section title={t("appearance.theme")}>
        <View role="radiogroup" aria-label={t("appearance.theme")} className="flex-row flex-wrap gap-3">
          {THEME_NAMES.map((value) => (
            <ThemeOption
              key={value}
              theme={value}
              isSelected={value === theme}
              onPress={() => dispatch(settingsChanged({ theme: value }))}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
