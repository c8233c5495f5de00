import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BarChart, type ChartBar } from "@/components/charts/BarChart";
import { AppText } from "@/components/common/AppText";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useInsightText } from "@/components/insights/useInsightText";
import type { OutcomeSummary } from "@/domain/insights/insights";
import type { InsightPeriod } from "@/domain/insights/period";
import { joinDetails } from "@/i18n/joinDetails";

/** From this loss rate on, the tag has the warning tone. */
const HIGH_LOSS_RATE = 0.1;
const PLOT_HEIGHT = 130;
const COMPACT_PLOT_HEIGHT = 56;

interface HarvestChartProps {
  summary: OutcomeSummary;
  period: InsightPeriod;
  isCompact?: boolean;
}

/** The content of a card. It charts weight, or trays when no cut was weighed. */
export function HarvestChart({
  summary: { harvest, losses },
  period,
  isCompact = false,
}: HarvestChartProps): ReactElement {
  const { t } = useTranslation("insights");
  const { formatWeight, formatShortDate, formatDateWithYear } = useFormatters();
  const { describeBasis, formatLossRate } = useInsightText();
  const { buckets, weeksPerBucket, plantingCount, weighedPlantingCount } = harvest;
  const isWeighed = weighedPlantingCount > 0;
  const unweighedCount = plantingCount - weighedPlantingCount;
  const formatBarDate = period === "year" || period === "allTime" ? formatDateWithYear : formatShortDate;
  const chartTitle = t("harvest.chart", { count: weeksPerBucket });

  function formatAmount({ grams, trayCount }: { grams: number; trayCount: number }): string {
    return isWeighed ? formatWeight(grams) : t("harvest.traysCut", { count: trayCount });
  }

  const bars = buckets.map((bucket, index): ChartBar => {
    const isCurrent = index === buckets.length - 1;
    return {
      label: isCurrent && weeksPerBucket === 1 ? t("harvest.thisWeek") : formatBarDate(bucket.startDate),
      value: isWeighed ? bucket.grams : bucket.trayCount,
      valueText: formatAmount(bucket),
      emphasis: isCurrent ? "highlight" : undefined,
    };
  });
  const notes = [
    weeksPerBucket > 1 && chartTitle,
    describeBasis(isWeighed ? weighedPlantingCount : plantingCount),
    isWeighed && unweighedCount > 0 && t("harvest.unweighed", { count: unweighedCount }),
    !isWeighed && t("harvest.noWeights"),
  ];

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View accessible className="shrink">
          <AppText variant="caption" color="textMuted">
            {t(`harvest.heading.${period}`)}
          </AppText>
          <AppText variant={isCompact ? "title" : "display"}>{formatAmount(harvest)}</AppText>
        </View>
        {losses && (
          <Tag
            tone={losses.rate >= HIGH_LOSS_RATE ? "danger" : "accent"}
            label={
              losses.lostTrayCount === 0
                ? t("harvest.noLossTag")
                : t("harvest.lossTag", { percent: formatLossRate(losses) })
            }
          />
        )}
      </View>
      {plantingCount > 0 && (
        <>
          <BarChart
            title={chartTitle}
            bars={bars}
            quantity={isWeighed ? "weight" : "count"}
            height={isCompact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT}
          />
          <AppText variant="caption" color="textMuted">
            {joinDetails(notes)}
          </AppText>
        </>
      )}
    </View>
  );
}
