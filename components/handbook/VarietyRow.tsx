import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { useAppNavigation } from "@/components/navigation/routes";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { useAppearance } from "@/components/theme/useAppearance";
import { DifficultyTag } from "@/components/varieties/DifficultyTag";
import { formatHarvestDayRange } from "@/domain/varieties/stageDurations";
import type { Variety } from "@/domain/varieties/variety";
import { joinDetails } from "@/i18n/joinDetails";

export const VarietyRow = memo(function VarietyRow({ variety }: { variety: Variety }): ReactElement {
  const { t } = useTranslation(["handbook", "steps"]);
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const needsPresoak = variety.presoakHours > 0;
  const harvestDays = t("steps:dayRange", { range: formatHarvestDayRange(variety) });
  const captionParts = [variety.isCustom && t("list.custom"), variety.flavorNotes].filter(Boolean);
  const labelParts = [
    variety.name,
    ...captionParts,
    t(`difficulty.${variety.difficulty}`),
    harvestDays,
    needsPresoak && t("filters.presoak"),
  ].filter(Boolean);

  return (
    <Card
      padding="compact"
      className={`mb-2.5 ${isLargeText ? "gap-2" : "flex-row items-center gap-3"}`}
      accessibilityLabel={labelParts.join(", ")}
      onPress={() => {
        navigation.navigate("VarietyDetail", { varietyId: variety.id });
      }}
    >
      <View className={`flex-row items-center gap-3 ${isLargeText ? "" : "flex-1"}`}>
        <VarietyThumbnail illustration={variety.illustration} size={56} />
        <View className="flex-1">
          <AppText weight="semibold">{variety.name}</AppText>
          {captionParts.length > 0 && (
            <AppText variant="caption" color="textMuted">
              {joinDetails(captionParts)}
            </AppText>
          )}
        </View>
      </View>
      <View className={isLargeText ? "flex-row flex-wrap items-center gap-x-3" : "items-end gap-1"}>
        <DifficultyTag difficulty={variety.difficulty} />
        <View className="flex-row items-center gap-0.5">
          {needsPresoak && <Icon name={STAGE_APPEARANCE.presoak.icon} tone="presoak" size={15} />}
          <AppText variant="caption" color="textMuted">
            {harvestDays}
          </AppText>
        </View>
      </View>
    </Card>
  );
});
