import type { LocalDate } from "@/domain/dates/localDate";
import { getHarvestedOn, getYieldGrams } from "@/domain/plantings/harvests";
import { MAX_SEED_GRAMS_PER_TRAY, type Planting, type VarietySnapshot } from "@/domain/plantings/planting";
import { getStatus } from "@/domain/plantings/status";
import type { SeedSource } from "@/domain/seeds/seedSource";
import type { LocalChange } from "@/domain/sync/syncState";
import type { WireChange, WirePlanting, WireSeedSource } from "@/domain/sync/wireFormat";
import { applyWireOutcome } from "@/domain/sync/wireOutcome";
import { pickTimings, type Variety } from "@/domain/varieties/variety";

/** What a planting without a `varietySnapshot` is completed from. */
export interface VarietyLookup {
  varietiesById: ReadonlyMap<string, Variety>;
  /** The name shown for a `varietyId` that is not in `varietiesById`. */
  placeholderName: string;
}

/** The schedule of a typical brassica. */
const PLACEHOLDER_VALUES = {
  presoakHours: 0,
  germinationDays: 3,
  stackDays: 3,
  blackoutDays: 2,
  harvestMinDays: 8,
  harvestMaxDays: 12,
  seedingRateGPer1020: 25,
};

export function convertPlantingToWire(planting: Planting, today: LocalDate): WirePlanting {
  return {
    ...planting,
    status: getStatus(planting, today),
    harvestedOn: getHarvestedOn(planting),
    yieldGrams: getYieldGrams(planting),
  };
}

export function convertChangeToWire(change: LocalChange, today: LocalDate): WireChange {
  if (change.kind === "seedSource") return change;
  return { kind: "planting", record: convertPlantingToWire(change.record, today) };
}

function createSnapshot(varietyId: string, lookup: VarietyLookup): VarietySnapshot {
  const variety = lookup.varietiesById.get(varietyId);
  if (variety === undefined) return { name: lookup.placeholderName, ...PLACEHOLDER_VALUES };
  return { name: variety.name, ...pickTimings(variety), seedingRateGPer1020: variety.seedingRateGPer1020 };
}

/** `local` is the receiver's current version. It supplies the extension fields that `wire` omits. */
export function convertPlantingFromWire(
  wire: WirePlanting,
  local: Planting | undefined,
  lookup: VarietyLookup,
): Planting {
  const sameVariety = local?.varietyId === wire.varietyId ? local : undefined;
  const varietySnapshot =
    wire.varietySnapshot ?? sameVariety?.varietySnapshot ?? createSnapshot(wire.varietyId, lookup);
  // A sender that includes `harvests` knows the extension fields, so it has removed those that it omits.
  const inherited = wire.harvests ? undefined : local;
  const planting: Planting = {
    id: wire.id,
    varietyId: wire.varietyId,
    varietySnapshot,
    plantDate: wire.plantDate,
    trayCount: wire.trayCount,
    trayLabel: wire.trayLabel,
    notes: wire.notes,
    trayAreaRatio: wire.trayAreaRatio ?? local?.trayAreaRatio ?? 1,
    seedGramsPerTray:
      wire.seedGramsPerTray ??
      sameVariety?.seedGramsPerTray ??
      Math.min(varietySnapshot.seedingRateGPer1020, MAX_SEED_GRAMS_PER_TRAY),
    presoakStartedAt: wire.presoakStartedAt ?? undefined,
    presoakEndsAt: wire.presoakEndsAt ?? inherited?.presoakEndsAt,
    completedEvents: wire.completedEvents ?? local?.completedEvents ?? {},
    eventOffsetDays: wire.eventOffsetDays ?? inherited?.eventOffsetDays,
    harvests: wire.harvests ?? local?.harvests ?? [],
    losses: wire.losses ?? local?.losses ?? [],
    allocations: wire.allocations ?? local?.allocations ?? [],
    seriesId: wire.seriesId ?? inherited?.seriesId,
    seedLot: wire.seedLot ?? inherited?.seedLot,
    createdAt: wire.createdAt,
    updatedAt: wire.updatedAt,
    deleted: wire.deleted,
  };
  return applyWireOutcome(planting, wire);
}

export function convertSeedSourceFromWire(wire: WireSeedSource, local: SeedSource | undefined): SeedSource {
  return {
    ...wire,
    varietyId: wire.varietyId ?? undefined,
    pricePerUnit: wire.pricePerUnit ?? undefined,
    unit: wire.unit ?? undefined,
    purchases: wire.purchases ?? local?.purchases ?? [],
    corrections: wire.corrections ?? local?.corrections ?? [],
  };
}
