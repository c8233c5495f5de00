import { compareCorrections } from "@/domain/seeds/lotBalances";
import type { Correction, Purchase, SeedSource } from "@/domain/seeds/seedSource";

/** Replaces the purchase with the same id, or appends `purchase`. */
export function putPurchase(source: SeedSource, purchase: Purchase): SeedSource {
  const purchases = source.purchases.some(({ id }) => id === purchase.id)
    ? source.purchases.map((existing) => (existing.id === purchase.id ? purchase : existing))
    : [...source.purchases, purchase];
  return { ...source, purchases };
}

export function removePurchase(source: SeedSource, purchaseId: string): SeedSource {
  return {
    ...source,
    purchases: source.purchases.filter(({ id }) => id !== purchaseId),
    corrections: source.corrections.filter((correction) => correction.purchaseId !== purchaseId),
  };
}

export function findLatestCorrection(source: SeedSource, purchaseId: string): Correction | undefined {
  return source.corrections
    .filter((correction) => correction.purchaseId === purchaseId)
    .sort(compareCorrections)
    .at(-1);
}
