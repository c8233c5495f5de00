import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { useAppearance } from "@/components/theme/useAppearance";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { joinDetails } from "@/i18n/joinDetails";
import { selectIllustration } from "@/store/varieties/varietySelectors";

interface PlantingSummaryProps {
  planting: Planting;
  thumbnailSize?: number;
  /** Drawn below the text. */
  children?: ReactNode;
}

/** The picture, name, trays and label that identify a planting. */
export function PlantingSummary({
  planting,
  thumbnailSize = 48,
  children,
}: PlantingSummaryProps): ReactElement {
  const { t } = useTranslation(["plantings", "steps"]);
  const { isLargeText } = useAppearance();
  const illustration = useAppSelector((state) => selectIllustration(state, planting.varietyId));
  const { trayCount, trayLabel } = planting;
  const remainingCount = countRemainingTrays(planting);
  const trayText =
    remainingCount > 0 && remainingCount < trayCount
      ? t("remainingTrays", { remainingCount, trayCount })
      : t("steps:trayCount", { count: trayCount });
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <VarietyThumbnail illustration={illustration} size={thumbnailSize} />}
      <View className="flex-1">
        <AppText weight="semibold">{planting.varietySnapshot.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails([trayText, trayLabel])}
        </AppText>
        {children}
      </View>
    </View>
  );
}
