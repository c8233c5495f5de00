import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ListRow } from "@/components/common/ListRow";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { createTypography } from "@/components/theme/typography";
import { AppearanceContext, useAppearance } from "@/components/theme/useAppearance";
import { DEFAULT_ILLUSTRATION } from "@/domain/varieties/variety";

/** A planting's row, drawn at `textScale` instead of the app's scale. */
export function TextSample({ textScale }: { textScale: number }): ReactElement {
  const { t } = useTranslation("settings");
  const appearance = useAppearance();
  const { fontScale } = useWindowDimensions();
  return (
    <AppearanceContext value={{ ...appearance, ...createTypography(appearance.font, textScale, fontScale) }}>
      <View className="rounded-2xl border border-control-border bg-surface-muted px-3 py-1">
        <ListRow
          leading={<VarietyThumbnail illustration={DEFAULT_ILLUSTRATION} size={48} />}
          title={t("appearance.sample.title")}
          subtitle={t("appearance.sample.subtitle")}
        />
      </View>
    </AppearanceContext>
  );
}
