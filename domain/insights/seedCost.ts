import { memoize } from "@/domain/collections/memoize";
import type { Planting } from "@/domain/plantings/planting";
import { getSeedPricePerGram, type SeedPrices } from "@/domain/seeds/seedPrices";

export interface SeedCost {
  /** The price of the seed behind one harvested gram. */
  pricePerGram: number;
  /** The plantings with a seed price, and with a weighed first cut or a loss. */
  plantingCount: number;
}

interface SeedCostTotals {
  harvestedGrams: number;
  weighedCost: number;
  cutCost: number;
  lostCost: number;
  plantingCount: number;
}

function addPlanting(totals: SeedCostTotals, planting: Planting, seedPricePerGram: number): void {
  const trayCost = seedPricePerGram * planting.seedGramsPerTray;
  let plantingGrams = 0;
  let hasWeighedFirstCut = false;
  for (const { grams, isSecondCut, trayCount } of planting.harvests) {
    plantingGrams += grams ?? 0;
    if (isSecondCut) continue;
    totals.cutCost += trayCount * trayCost;
    if (grams === undefined) continue;
    totals.weighedCost += trayCount * trayCost;
    hasWeighedFirstCut = true;
  }
  for (const loss of planting.losses) totals.lostCost += loss.trayCount * trayCost;
  if (hasWeighedFirstCut) totals.harvestedGrams += plantingGrams;
  if (hasWeighedFirstCut || planting.losses.length > 0) totals.plantingCount += 1;
}

function calculatePricePerGram({ harvestedGrams, weighedCost, cutCost, lostCost }: SeedCostTotals): number {
  // Free seed makes `cutCost` 0.
  const weighedShare = cutCost === 0 ? 1 : weighedCost / cutCost;
  return (weighedCost + lostCost * weighedShare) / harvestedGrams;
}

/**
 * Unweighed trays add neither cost nor weight. The seed of lost trays is spread over all cut trays, so the
 * weighed ones bear only their share of it. Omits a variety without a weighed first cut that has a seed price.
 */
export function calculateSeedCostsByVarietyId(
  plantings: readonly Planting[],
  prices: SeedPrices,
): ReadonlyMap<string, SeedCost> {
  const totalsByVarietyId = new Map<string, SeedCostTotals>();
  const getTotals = memoize<string, SeedCostTotals>(
    () => ({ harvestedGrams: 0, weighedCost: 0, cutCost: 0, lostCost: 0, plantingCount: 0 }),
    totalsByVarietyId,
  );
  for (const planting of plantings) {
    const seedPricePerGram = getSeedPricePerGram(prices, planting);
    if (seedPricePerGram !== undefined)
      addPlanting(getTotals(planting.varietyId), planting, seedPricePerGram);
  }

  const seedCosts = new Map<string, SeedCost>();
  for (const [varietyId, totals] of totalsByVarietyId) {
    if (totals.harvestedGrams === 0) continue;
    seedCosts.set(varietyId, {
      pricePerGram: calculatePricePerGram(totals),
      plantingCount: totals.plantingCount,
    });
  }
  return seedCosts;
}
