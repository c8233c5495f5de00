import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/common/Icon";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useInsightText } from "@/components/insights/useInsightText";
import type { Tone } from "@/components/theme/colors";
import { useTraySizeName } from "@/components/varieties/useTraySizeName";
import { countDaysOutsideWindow } from "@/domain/insights/harvestTiming";
import type { VarietyInsights } from "@/domain/insights/insights";
import { GRAMS_PER_KILOGRAM, GRAMS_PER_POUND } from "@/domain/numbers/weight";
import type { Timings } from "@/domain/varieties/variety";

interface FigureText {
  /** Undefined when the records do not give the figure. */
  value?: string;
  /** A comparison or a breakdown. */
  detail?: string;
  /** The plantings that `value` rests on or, without a value, what to record. */
  basis: string;
}

export interface Figure extends FigureText {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Returns the yield, the days to harvest, the loss rate and the seed cost as text. */
export function useVarietyFigures({
  variety,
  trayYield,
  timing,
  losses,
  seedCost,
}: VarietyInsights): Figure[] {
  const { t } = useTranslation("insights");
  const { formatWeight, formatPrice, weightUnit } = useFormatters();
  const { describeBasis, describeLossShare, formatLossRate } = useInsightText();
  const tray = useTraySizeName();

  function describeYield(): FigureText {
    if (!trayYield) return { basis: t("yield.missing") };
    const { grams, typicalGrams, plantingCount } = trayYield;
    return {
      value: formatWeight(grams),
      detail:
        typicalGrams === undefined ? undefined : t("yield.typical", { weight: formatWeight(typicalGrams) }),
      basis: describeBasis(plantingCount),
    };
  }

  function compareWithHandbook(dayCount: number, timings: Timings): string {
    const window = [...new Set([timings.harvestMinDays, timings.harvestMaxDays])].join("–");
    const offsetDays = countDaysOutsideWindow(dayCount, timings);
    if (offsetDays === 0) return t("timing.inside", { window });
    return t(offsetDays < 0 ? "timing.early" : "timing.late", { count: Math.abs(offsetDays), window });
  }

  function describeTiming(): FigureText {
    if (!timing) return { basis: t("timing.missing") };
    return {
      value: t("timing.value", { count: timing.medianDays }),
      detail: variety && compareWithHandbook(timing.medianDays, variety),
      basis: describeBasis(timing.plantingCount),
    };
  }

  function describeLosses(): FigureText {
    if (!losses) return { basis: t("losses.missing") };
    return {
      value: formatLossRate(losses),
      detail: describeLossShare(losses),
      basis: describeBasis(losses.plantingCount),
    };
  }

  function describeSeedCost(): FigureText {
    if (!seedCost) return { basis: t(trayYield ? "seedCost.missingPrice" : "seedCost.missingWeight") };
    return {
      value: formatPrice(seedCost.pricePerGram * (weightUnit === "g" ? GRAMS_PER_KILOGRAM : GRAMS_PER_POUND)),
      detail: losses?.lostTrayCount ? t("seedCost.withLosses") : undefined,
      basis: describeBasis(seedCost.plantingCount),
    };
  }

  return [
    { label: t("yield.label", { tray }), icon: "scale", tone: "accent", ...describeYield() },
    { label: t("timing.label"), icon: "timer-sand", tone: "light", ...describeTiming() },
    { label: t("losses.label"), icon: "delete-outline", tone: "blackout", ...describeLosses() },
    { label: t(`seedCost.label.${weightUnit}`), icon: "seed-outline", tone: "stack", ...describeSeedCost() },
  ];
}
