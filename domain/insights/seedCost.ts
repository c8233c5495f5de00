import type { Planting } from "@/domain/plantings/planting";
import { getSeedPricePerGram, type SeedPrices } from "@/domain/seeds/seedPrices";

export interface SeedCost {
  /** The price of the seed behind one harvested gram. */
  pricePerGram: number;
  /** The plantings with a seed price, and with a weighed first cut or a loss. */
  plantingCount: number;
}

/**
 * Unweighed trays add neither cost nor weight. The seed of lost trays is spread over all cut trays, so the
 * weighed ones bear only their share of it. Undefined without a weighed first cut that has a seed price.
 */
export function calculateSeedCost(plantings: readonly Planting[], prices: SeedPrices): SeedCost | undefined {
  let harvestedGrams = 0;
  let weighedCost = 0;
  let cutCost = 0;
  let lostCost = 0;
  let plantingCount = 0;
  for (const planting of plantings) {
    const seedPrice = getSeedPricePerGram(prices, planting);
    if (seedPrice === undefined) continue;
    const trayCost = seedPrice * planting.seedGramsPerTray;
    let plantingGrams = 0;
    let hasWeighedFirstCut = false;
    for (const { grams, isSecondCut, trayCount } of planting.harvests) {
      plantingGrams += grams ?? 0;
      if (isSecondCut) continue;
      cutCost += trayCount * trayCost;
      if (grams === undefined) continue;
      weighedCost += trayCount * trayCost;
      hasWeighedFirstCut = true;
    }
    for (const loss of planting.losses) lostCost += loss.trayCount * trayCost;
    if (hasWeighedFirstCut) harvestedGrams += plantingGrams;
    if (hasWeighedFirstCut || planting.losses.length > 0) plantingCount += 1;
  }
  if (harvestedGrams === 0) return undefined;

  // Free seed makes `cutCost` 0.
  const weighedShare = cutCost === 0 ? 1 : weighedCost / cutCost;
  return { pricePerGram: (weighedCost + lostCost * weighedShare) / harvestedGrams, plantingCount };
}
