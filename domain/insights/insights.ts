import { calculateHarvestTiming, type HarvestTiming } from "@/domain/insights/harvestTiming";
import { calculateHarvestTotals, type HarvestTotals } from "@/domain/insights/harvestTotals";
import { calculateLossStatistics, type LossStatistics } from "@/domain/insights/lossStatistics";
import { restrictToRange, type WeekRange } from "@/domain/insights/period";
import { calculateSeedCost, type SeedCost } from "@/domain/insights/seedCost";
import type { Planting } from "@/domain/plantings/planting";
import { calculateMeasuredYield } from "@/domain/plantings/yieldStatistics";
import { groupByVariety } from "@/domain/seeds/groupByVariety";
import type { SeedPrices } from "@/domain/seeds/seedPrices";
import type { Variety } from "@/domain/varieties/variety";

export interface OutcomeSummary {
  harvest: HarvestTotals;
  losses: LossStatistics | undefined;
}

export interface InsightContext {
  range: WeekRange;
  varietiesById: ReadonlyMap<string, Variety>;
  seedPrices: SeedPrices;
  /** The area of the grower's tray relative to a 1020 tray. */
  trayAreaRatio: number;
}

export interface VarietyInsights {
  varietyId: string;
  name: string;
  /** Undefined for another device's custom variety. */
  variety: Variety | undefined;
  /** The plantings with an outcome in the range. */
  plantingCount: number;
  /** Both weights are for the grower's tray. */
  trayYield: { grams: number; typicalGrams: number | undefined; plantingCount: number } | undefined;
  timing: HarvestTiming | undefined;
  losses: LossStatistics | undefined;
  seedCost: SeedCost | undefined;
}

export function summarizeOutcomes(plantings: readonly Planting[], range: WeekRange): OutcomeSummary {
  const plantingsInRange = restrictToRange(plantings, range);
  return {
    harvest: calculateHarvestTotals(plantingsInRange, range),
    losses: calculateLossStatistics(plantingsInRange),
  };
}

/** `varietyPlantings` must share one variety. Undefined when none has an outcome in the range. */
function calculateVarietyInsights(
  varietyPlantings: readonly Planting[],
  { range, varietiesById, seedPrices, trayAreaRatio }: InsightContext,
): VarietyInsights | undefined {
  const plantings = restrictToRange(varietyPlantings, range);
  if (plantings[0] === undefined) return undefined;
  const { varietyId, varietySnapshot } = plantings[0];
  const variety = varietiesById.get(varietyId);
  const measuredYield = calculateMeasuredYield(plantings);
  return {
    varietyId,
    name: (variety ?? varietySnapshot).name,
    variety,
    plantingCount: plantings.length,
    trayYield: measuredYield && {
      grams: measuredYield.gramsPer1020 * trayAreaRatio,
      typicalGrams: variety?.typicalYieldGPer1020 && variety.typicalYieldGPer1020 * trayAreaRatio,
      plantingCount: measuredYield.plantingCount,
    },
    timing: calculateHarvestTiming(varietyPlantings, range),
    losses: calculateLossStatistics(plantings),
    seedCost: calculateSeedCost(plantings, seedPrices),
  };
}

/** The variety with the most plantings in the range comes first. */
export function listVarietyInsights(
  plantings: readonly Planting[],
  context: InsightContext,
): VarietyInsights[] {
  return [...groupByVariety(plantings).values()]
    .flatMap((varietyPlantings) => calculateVarietyInsights(varietyPlantings, context) ?? [])
    .sort(
      (first, second) => second.plantingCount - first.plantingCount || first.name.localeCompare(second.name),
    );
}
