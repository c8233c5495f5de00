import type { Companion } from "@/desktop/companion";
import type { DataStore } from "@/desktop/storage/dataStore";
import { toLocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getNextUpdatedAt } from "@/domain/records/record";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { acceptChanges } from "@/domain/sync/desktopMerge";
import { getChangeKey, getSyncKey, type LocalChange } from "@/domain/sync/syncState";
import {
  convertChangeToWire,
  convertPlantingFromWire,
  convertSeedSourceFromWire,
} from "@/domain/sync/wireConversion";
import { type WireChange, wireChangeSchema, type WirePlanting } from "@/domain/sync/wireFormat";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import { i18n } from "@/i18n/i18n";

export const VARIETIES_BY_ID = new Map(BUNDLED_VARIETIES.map((variety) => [variety.id, variety]));

const VARIETY_LOOKUP = { varietiesById: VARIETIES_BY_ID, placeholderName: i18n.t("sync:unknownVariety") };

/** Keeps each planting's identity, by which the domain memoizes schedules and jobs. */
const plantingsByWireRecord = new WeakMap<WirePlanting, Planting>();

function convertPlanting(record: WirePlanting): Planting {
  let planting = plantingsByWireRecord.get(record);
  if (planting === undefined) {
    planting = convertPlantingFromWire(record, undefined, VARIETY_LOOKUP);
    plantingsByWireRecord.set(record, planting);
  }
  return planting;
}

/** Also finds a deleted planting. */
export function findPlanting({ records }: DataStore, id: string): Planting | undefined {
  const change = records.get(getSyncKey("planting", id))?.change;
  return change?.kind === "planting" ? convertPlanting(change.record) : undefined;
}

/** Also finds a deleted seed source. */
export function findSeedSource({ records }: DataStore, id: string): SeedSource | undefined {
  const change = records.get(getSyncKey("seedSource", id))?.change;
  return change?.kind === "seedSource" ? convertSeedSourceFromWire(change.record, undefined) : undefined;
}

export function listPlantings({ records }: DataStore): Planting[] {
  const plantings: Planting[] = [];
  for (const { change } of records.values()) {
    if (change.kind === "planting" && !change.record.deleted) plantings.push(convertPlanting(change.record));
  }
  return plantings;
}

export function listSeedSources({ records }: DataStore): SeedSource[] {
  const sources: SeedSource[] = [];
  for (const { change } of records.values()) {
    if (change.kind !== "seedSource" || change.record.deleted) continue;
    sources.push(convertSeedSourceFromWire(change.record, undefined));
  }
  return sources;
}

/** Stores an edit made on the page. The stored record's unknown fields are kept. */
export function saveChange({ store, getNow }: Companion, change: LocalChange): void {
  const now = getNow();
  const storedRecord = store.records.get(getChangeKey(change))?.change.record;
  const { kind, record } = convertChangeToWire(change, toLocalDate(now));
  const updatedAt = getNextUpdatedAt(storedRecord?.updatedAt, now);
  const edit = { kind, record: { ...storedRecord, ...record, updatedAt } } as WireChange;
  // One invalid record would make every phone reject its replies, and would stop the next start-up.
  wireChangeSchema.parse(edit);
  store.commit({ accepted: acceptChanges(store.records, [edit], now) });
}
