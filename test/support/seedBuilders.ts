import type { Planting } from "@/domain/plantings/planting";
import type { Purchase, SeedSource } from "@/domain/seeds/seedSource";
import { buildPlanting } from "@/test/support/builders";

/** 1,000 g bought on 2026-08-01. The lot number is `id`. */
export function buildPurchase(id: string, overrides: Partial<Purchase> = {}): Purchase {
  return { id, date: "2026-08-01", grams: 1000, lotNumber: id, ...overrides };
}

/** A radish source without purchases. */
export function buildSeedSource(overrides: Partial<SeedSource> = {}): SeedSource {
  return {
    id: "source-1",
    varietyId: "radish",
    supplierName: "Valley Seeds",
    url: "",
    isAffiliate: false,
    purchases: [],
    corrections: [],
    updatedAt: "2026-08-01T00:00:00.000Z",
    deleted: false,
    ...overrides,
  };
}

/** A radish planting at 100 g a tray, from the lot `purchaseId` of "source-1". Its id is its date. */
export function buildSowing(
  plantDate: string,
  trayCount: number,
  purchaseId?: string,
  overrides: Partial<Planting> = {},
) {
  const seedLot =
    purchaseId === undefined ? undefined : { seedSourceId: "source-1", purchaseId, lotNumber: purchaseId };
  return buildPlanting({ id: plantDate, plantDate, trayCount, seedGramsPerTray: 100, seedLot, ...overrides });
}
