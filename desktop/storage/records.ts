import type { Companion } from "@/desktop/companion";
import type { DataStore } from "@/desktop/storage/dataStore";
import { memoize } from "@/domain/collections/memoize";
import { toLocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getNextUpdatedAt } from "@/domain/records/record";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { type TrackedWrite, trackDesktopEntries, type WriteSource } from "@/domain/sync/desktopEntries";
import { acceptChanges, type DesktopRecords } from "@/domain/sync/desktopMerge";
import { getChangeKey, getSyncKey, type LocalChange, type ReplacedVersion } from "@/domain/sync/syncState";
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
const convertPlanting = memoize(
  (record: WirePlanting) => convertPlantingFromWire(record, undefined, VARIETY_LOOKUP),
  new WeakMap<WirePlanting, Planting>(),
);

function convertChange({ kind, record }: WireChange): LocalChange {
  return kind === "planting"
    ? { kind, record: convertPlanting(record) }
    : { kind, record: convertSeedSourceFromWire(record, undefined) };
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

export interface ReplacedPlanting {
  version: ReplacedVersion;
  replaced: Planting;
  current: Planting;
}

/** The page enters no purchases or corrections, so each replaced version is a planting's. */
export function listReplacedPlantings(store: DataStore): ReplacedPlanting[] {
  const { replacedVersions = [] } = store.getConfiguration();
  return replacedVersions.flatMap((version) => {
    const { kind, record } = version.change;
    if (kind !== "planting") return [];
    return { version, replaced: record, current: findPlanting(store, record.id) ?? record };
  });
}

/** Returns the update that commits `accepted` together with the versions that it replaces. */
export function prepareWrite(store: DataStore, accepted: DesktopRecords, source: WriteSource): TrackedWrite {
  const { replacedVersions = [] } = store.getConfiguration();
  return trackDesktopEntries({ records: store.records, accepted, replacedVersions, source, convertChange });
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
  store.commit(prepareWrite(store, acceptChanges(store.records, [edit], now), "desktop"));
}
