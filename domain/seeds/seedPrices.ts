import type { Planting } from "@/domain/plantings/planting";
import type { SeedSource } from "@/domain/seeds/seedSource";

/** Prices per gram, from the purchases that have a price. */
export interface SeedPrices {
  byPurchaseId: ReadonlyMap<string, number>;
  /** The total price of the variety's purchases over their total weight. */
  byVarietyId: ReadonlyMap<string, number>;
}

export function calculateSeedPrices(sources: readonly SeedSource[]): SeedPrices {
  const byPurchaseId = new Map<string, number>();
  const byVarietyId = new Map<string, number>();
  const totals = new Map<string, { price: number; grams: number }>();
  for (const { varietyId, purchases } of sources) {
    for (const { id, price, grams } of purchases) {
      if (price === undefined) continue;
      byPurchaseId.set(id, price / grams);
      if (varietyId === undefined) continue;
      const total = totals.get(varietyId) ?? { price: 0, grams: 0 };
      totals.set(varietyId, { price: total.price + price, grams: total.grams + grams });
    }
  }
  for (const [varietyId, { price, grams }] of totals) byVarietyId.set(varietyId, price / grams);
  return { byPurchaseId, byVarietyId };
}

/** The price of the planting's lot, else the variety's average. Undefined when no purchase has a price. */
export function getSeedPricePerGram(
  prices: SeedPrices,
  { varietyId, seedLot }: Pick<Planting, "varietyId" | "seedLot">,
): number | undefined {
  return (seedLot && prices.byPurchaseId.get(seedLot.purchaseId)) ?? prices.byVarietyId.get(varietyId);
}
