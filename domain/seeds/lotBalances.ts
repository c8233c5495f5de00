import { compareInstants } from "@/domain/dates/compareInstants";
import { compareDates } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { SeedLot } from "@/domain/plantings/planting";
import type { Correction, Purchase, SeedSource } from "@/domain/seeds/seedSource";
import { compareSeedUses, type SeedUse } from "@/domain/seeds/seedUse";

/** Amounts below this are floating-point error. */
export const NEGLIGIBLE_GRAMS = 0.001;

export interface LotBalance {
  source: SeedSource;
  purchase: Purchase;
  /** Never negative. */
  remainingGrams: number;
  /** The plantings that drew on this lot without naming it. */
  inferredPlantingIds: string[];
}

export function toSeedLot({ source, purchase }: Pick<LotBalance, "source" | "purchase">): SeedLot {
  return { seedSourceId: source.id, purchaseId: purchase.id, lotNumber: purchase.lotNumber };
}

export function sumRemainingGrams(lots: readonly LotBalance[]): number {
  return sumBy(lots, (lot) => lot.remainingGrams);
}

/** `lots` is oldest first. The stocked lots keep that order, in which they are used; the empty ones reverse it. */
export function partitionLots(lots: readonly LotBalance[]): {
  stockedLots: LotBalance[];
  emptyLots: LotBalance[];
} {
  return {
    stockedLots: lots.filter((lot) => lot.remainingGrams > 0),
    emptyLots: lots.filter((lot) => lot.remainingGrams === 0).reverse(),
  };
}

/** Returns the part of `grams` that `lot` could not supply. */
function drawSeed(lot: LotBalance, grams: number): number {
  const balance = lot.remainingGrams - grams;
  lot.remainingGrams = balance > NEGLIGIBLE_GRAMS ? balance : 0;
  return balance < -NEGLIGIBLE_GRAMS ? -balance : 0;
}

function drawFromOldestLots(lots: readonly LotBalance[], use: SeedUse, grams: number): void {
  let missingGrams = grams;
  for (const lot of lots) {
    if (missingGrams === 0 || lot.purchase.date > use.date) return;
    if (lot.remainingGrams === 0) continue;
    missingGrams = drawSeed(lot, missingGrams);
    lot.inferredPlantingIds.push(use.plantingId);
  }
}

function isRecordedBefore(correction: Correction, use: SeedUse): boolean {
  if (correction.date !== use.date) return correction.date < use.date;
  return compareInstants(correction.recordedAt, use.createdAt) < 0;
}

export function compareCorrections(first: Correction, second: Correction): number {
  return compareDates(first.date, second.date) || compareInstants(first.recordedAt, second.recordedAt);
}

/**
 * Replays one variety's purchases, corrections and sowings, and returns its lots, oldest first.
 *
 * A sowing draws on the lot that it names. What that lot lacks, or all of it when it names none, comes from
 * the oldest lots bought by its date. A lot's weight is that of its purchase date, so it supplies no earlier
 * sowing. A sowing that names a deleted lot draws on no other.
 */
export function calculateLotBalances(sources: readonly SeedSource[], uses: readonly SeedUse[]): LotBalance[] {
  const lots = sources
    .flatMap((source) =>
      source.purchases.map((purchase): LotBalance => ({
        source,
        purchase,
        remainingGrams: purchase.grams,
        inferredPlantingIds: [],
      })),
    )
    .sort((first, second) => compareDates(first.purchase.date, second.purchase.date));
  if (lots.length === 0) return lots;

  const lotsById = new Map(lots.map((lot) => [lot.purchase.id, lot]));
  const corrections = sources.flatMap((source) => source.corrections).sort(compareCorrections);
  let correctionIndex = 0;

  function applyCorrectionsBefore(use: SeedUse | undefined): void {
    let correction = corrections[correctionIndex];
    while (correction !== undefined && (use === undefined || isRecordedBefore(correction, use))) {
      const lot = lotsById.get(correction.purchaseId);
      if (lot !== undefined) lot.remainingGrams = correction.remainingGrams;
      correctionIndex += 1;
      correction = corrections[correctionIndex];
    }
  }

  for (const use of [...uses].sort(compareSeedUses)) {
    applyCorrectionsBefore(use);
    const namedLot = use.purchaseId === undefined ? undefined : lotsById.get(use.purchaseId);
    const isNamedLotDeleted = use.purchaseId !== undefined && namedLot === undefined;
    if (isNamedLotDeleted) continue;
    const isNamedLotAvailable = namedLot !== undefined && namedLot.purchase.date <= use.date;
    drawFromOldestLots(lots, use, isNamedLotAvailable ? drawSeed(namedLot, use.grams) : use.grams);
  }
  applyCorrectionsBefore(undefined);
  return lots;
}
