import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { getIllustrationTint } from "@/components/illustrations/illustrationColors";
import { TrayIllustration } from "@/components/illustrations/TrayIllustration";
import { StageTag } from "@/components/plantings/StageTag";
import type { LocalDate } from "@/domain/dates/localDate";
import { getHeadline, getLightProgress, type Headline } from "@/domain/plantings/overview";
import type { Planting } from "@/domain/plantings/planting";
import { getGrowthDay, getStage } from "@/domain/plantings/status";
import { selectIllustration } from "@/store/varieties/varietySelectors";

export function PlantingHero({ planting, today }: { planting: Planting; today: LocalDate }): ReactElement {
  const { t } = useTranslation("plantings");
  const { formatShortDate, formatDateWithYear } = useFormatters();
  const illustration = useAppSelector((state) => selectIllustration(state, planting.varietyId));
  const day = getGrowthDay(planting, today);

  function formatHeadline(headline: Headline): string {
    switch (headline.type) {
      case "finished":
        return formatDateWithYear(headline.date);
      case "cutBy":
        return t("headline.cutBy", { day, date: formatShortDate(headline.date) });
      case "plantToday":
      case "lastDay":
        return t(`headline.${headline.type}`, { day });
      default:
        return t(`headline.${headline.type}`, { day, count: headline.dayCount });
    }
  }

  return (
    <View
      className="rounded-3xl border border-control-border px-4 pb-2 pt-3.5"
      style={{ backgroundColor: getIllustrationTint(illustration) }}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <StageTag planting={planting} today={today} />
        <AppText variant="caption" weight="semibold" className="shrink">
          {formatHeadline(getHeadline(planting, today))}
        </AppText>
      </View>
      <View className="w-full max-w-72 self-center">
        <TrayIllustration
          illustration={illustration}
          stage={getStage(planting, today)}
          growth={getLightProgress(planting, today)}
        />
      </View>
    </View>
  );
}
