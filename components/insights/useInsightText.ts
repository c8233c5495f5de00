import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import type { LossStatistics } from "@/domain/insights/lossStatistics";

interface InsightText {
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
  return {
    describeBasis: (plantingCount) => t("basis", { count: plantingCount }),
    formatLossRate: ({ rate }) =>
      rate > 0 && rate < 0.01 ? t("belowOnePercent") : t("percent", { amount: formatNumber(rate * 100) }),
    describeLossShare: ({ lostTrayCount, finishedTrayCount }) =>
      t("losses.share", { lost: formatNumber(lostTrayCount), count: finishedTrayCount }),
  };
}
