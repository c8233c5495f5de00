import { groupByVariety } from "@/domain/collections/groupBy";
import { calculateHarvestTiming, type HarvestTiming } from "@/domain/insights/harvestTiming";
import { calculateHarvestTotals, type HarvestTotals } from "@/domain/insights/harvestTotals";
import { calculateLossStatistics, type LossStatistics } from "@/domain/insights/lossStatistics";
import type { WeekRange } from "@/domain/insights/period";
import { calculateSeedCostsByVarietyId, type SeedCost } from "@/domain/insights/seedCost";
import type { Planting } from "@/domain/plantings/planting";
import { calculateMeasuredYield } from "@/domain/plantings/yieldStatistics";
import type { SeedPrices } from "@/domain/seeds/seedPrices";
import type { Variety } from "@/domain/varieties/variety";

export interface OutcomeSummary {
  harvest: HarvestTotals;
  losses: LossStatistics | undefined;
}

export interface InsightContext {
  range: WeekRange;
  /** The result of `restrictToRange`. */
  plantingsInRange: readonly Planting[];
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

/** `plantingsInRange` must be restricted to `range`. */
export function summarizeOutcomes(plantingsInRange: readonly Planting[], range: WeekRange): OutcomeSummary {
  return {
    harvest: calculateHarvestTotals(plantingsInRange, range),
    losses: calculateLossStatistics(plantingsInRange),
  };
}

/** Omits the varieties without an outcome in the range. The one with the most plantings comes first. */
export function listVarietyInsights(
  plantings: readonly Planting[],
  { range, plantingsInRange, varietiesById, seedPrices, trayAreaRatio }: InsightContext,
): VarietyInsights[] {
  // In a long history, a pass in stored order has far fewer CPU cache misses than one for each variety.
  const seedCostsByVarietyId = calculateSeedCostsByVarietyId(plantingsInRange, seedPrices);
  const unrestrictedPlantingsByVarietyId = groupByVariety(plantings);

  function calculateVarietyInsights([varietyId, varietyPlantings]: [
    string,
    readonly Planting[],
  ]): VarietyInsights {
    const variety = varietiesById.get(varietyId);
    const measuredYield = calculateMeasuredYield(varietyPlantings);
    return {
      varietyId,
      name: variety?.name ?? varietyPlantings[0]?.varietySnapshot.name ?? varietyId,
      variety,
      plantingCount: varietyPlantings.length,
      trayYield: measuredYield && {
        grams: measuredYield.gramsPer1020 * trayAreaRatio,
        typicalGrams: variety?.typicalYieldGPer1020 && variety.typicalYieldGPer1020 * trayAreaRatio,
        plantingCount: measuredYield.plantingCount,
      },
      timing: calculateHarvestTiming(unrestrictedPlantingsByVarietyId.get(varietyId) ?? [], range),
      losses: calculateLossStatistics(varietyPlantings),
      seedCost: seedCostsByVarietyId.get(varietyId),
    };
  }

  return [...groupByVariety(plantingsInRange)]
    .map(calculateVarietyInsights)
    .sort(
      (first, second) => second.plantingCount - first.plantingCount || first.name.localeCompare(second.name),
    );
}
