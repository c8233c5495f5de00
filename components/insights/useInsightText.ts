import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import type { LossStatistics } from "@/domain/insights/lossStatistics";

interface InsightText {
  /** The i18next options of a plural string whose `amount` has grouped digits. */
  getCountOptions: (count: number) => { count: number; amount: string };
  /** "From 12 plantings" */
  describeBasis: (plantingCount: number) => string;
  /** "4%" */
  formatLossRate: (losses: LossStatistics) => string;
  /** "2 of 50 trays" */
  describeLossShare: (losses: LossStatistics) => string;
}

export function useInsightText(): InsightText {
  const { t } = useTranslation("insights");
  const { formatNumber } = useFormatters();
  const getCountOptions: InsightText["getCountOptions"] = (count) => ({ count, amount: formatNumber(count) });
  return {
    getCountOptions,
    describeBasis: (plantingCount) => t("basis", getCountOptions(plantingCount)),
    formatLossRate: ({ rate }) =>
      rate > 0 && rate < 0.01 ? t("belowOnePercent") : t("percent", { amount: formatNumber(rate * 100) }),
    describeLossShare: ({ lostTrayCount, finishedTrayCount }) =>
      t("losses.share", { lost: formatNumber(lostTrayCount), ...getCountOptions(finishedTrayCount) }),
  };
}
