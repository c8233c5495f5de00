import { compareDates } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { isNewerRecord } from "@/domain/records/record";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { type Entry, findReplacedVersion, isSameValue, listEntries } from "@/domain/sync/replacedVersions";
import {
  getChangeKey,
  getSyncKey,
  type LocalChange,
  type ReplacedVersion,
  type SyncState,
  type UnsentChange,
} from "@/domain/sync/syncState";
import {
  convertPlantingFromWire,
  convertSeedSourceFromWire,
  type VarietyLookup,
} from "@/domain/sync/wireConversion";
import type { WireChange } from "@/domain/sync/wireFormat";

/** An older entry counts as this phone's own, so the limit can cause a needless notice but no silent loss. */
const MAX_RECEIVED_ENTRY_COUNT = 500;

export interface PhoneData {
  plantings: ReadonlyMap<string, Planting>;
  seedSources: ReadonlyMap<string, SeedSource>;
  unsentChanges: ReadonlyMap<string, UnsentChange>;
  sync: SyncState;
}

/** The outcome of all requests of one sync. Both maps are indexed by sync key. */
export interface Exchange {
  isFullSync: boolean;
  /** `sent`, and the records that were skipped because a reply showed that the desktop has them. */
  outgoing: readonly LocalChange[];
  sent: ReadonlyMap<string, LocalChange>;
  received: ReadonlyMap<string, WireChange>;
  serverTime: string;
}

export interface PhoneMerge {
  /** The received versions that change the phone's data. */
  appliedChanges: LocalChange[];
  replacedVersions: ReplacedVersion[];
  receivedEntryIds: string[];
  /** Whether a received record was not applied because the local one is newer. */
  hasSkippedRecord: boolean;
  /** The marks to add or update. */
  unsentChanges: UnsentChange[];
  /** The ids of the marks to remove. */
  syncedKeys: string[];
}

function findLocalChange({ plantings, seedSources }: PhoneData, key: string): LocalChange | undefined {
  const id = key.slice(key.indexOf(":") + 1);
  if (key === getSyncKey("planting", id)) {
    const record = plantings.get(id);
    return record && { kind: "planting", record };
  }
  const record = seedSources.get(id);
  return record && { kind: "seedSource", record };
}

function listAllChanges({ plantings, seedSources }: PhoneData): LocalChange[] {
  return [
    ...[...plantings.values()].map((record) => ({ kind: "planting", record }) as const),
    ...[...seedSources.values()].map((record) => ({ kind: "seedSource", record }) as const),
  ];
}

export function listOutgoingChanges(data: PhoneData): LocalChange[] {
  if (data.sync.since === null) return listAllChanges(data);
  return [...data.unsentChanges.keys()].flatMap((key) => findLocalChange(data, key) ?? []);
}

export function countOutgoingChanges({ plantings, seedSources, unsentChanges, sync }: PhoneData): number {
  return sync.since === null ? plantings.size + seedSources.size : unsentChanges.size;
}

function convertChange({ kind, record }: WireChange, data: PhoneData, lookup: VarietyLookup): LocalChange {
  return kind === "planting"
    ? { kind, record: convertPlantingFromWire(record, data.plantings.get(record.id), lookup) }
    : { kind, record: convertSeedSourceFromWire(record, data.seedSources.get(record.id)) };
}

function listNewEntries(incoming: LocalChange, local: LocalChange | undefined): Entry[] {
  const entries = listEntries(incoming.record);
  if (local === undefined) return entries;
  const localIds = new Set(listEntries(local.record).map((entry) => entry.id));
  return entries.filter((entry) => !localIds.has(entry.id));
}

function mergeRecords(
  data: PhoneData,
  { received }: Exchange,
  lookup: VarietyLookup,
): Pick<PhoneMerge, "appliedChanges" | "replacedVersions" | "receivedEntryIds" | "hasSkippedRecord"> {
  const knownEntryIds = new Set(data.sync.receivedEntryIds);
  const appliedChanges: LocalChange[] = [];
  const replacedVersions: ReplacedVersion[] = [];
  const newEntries: Entry[] = [];
  let hasSkippedRecord = false;
  for (const [key, wireChange] of received) {
    const local = findLocalChange(data, key);
    if (local && isNewerRecord(local.record, wireChange.record)) {
      hasSkippedRecord = true;
      continue;
    }
    const incoming = convertChange(wireChange, data, lookup);
    if (local && isSameValue(local.record, incoming.record)) continue;

    appliedChanges.push(incoming);
    newEntries.push(...listNewEntries(incoming, local));
    const replaced =
      local && findReplacedVersion(local, incoming.record, data.unsentChanges.get(key), knownEntryIds);
    if (replaced) replacedVersions.push(replaced);
  }
  const newEntryIds = newEntries
    .sort((first, second) => compareDates(first.date, second.date))
    .map((entry) => entry.id);
  const receivedEntryIds = [...knownEntryIds, ...newEntryIds].slice(-MAX_RECEIVED_ENTRY_COUNT);
  return { appliedChanges, replacedVersions, receivedEntryIds, hasSkippedRecord };
}

/** A record stays or becomes marked when the desktop has neither its current version nor a later one. */
function updateMarks(
  data: PhoneData,
  { isFullSync, sent, received }: Exchange,
): Pick<PhoneMerge, "unsentChanges" | "syncedKeys"> {
  // A restore during a full sync adds records without marks, and cannot be detected from `since`.
  const candidates = isFullSync
    ? listAllChanges(data)
    : [...new Set([...data.unsentChanges.keys(), ...received.keys()])].flatMap(
        (key) => findLocalChange(data, key) ?? [],
      );
  const marks = new Map<string, UnsentChange>();
  for (const change of candidates) {
    const key = getChangeKey(change);
    const sentRecord = sent.get(key)?.record;
    const desktopRecord = received.get(key)?.record ?? sentRecord;
    if (desktopRecord && !isNewerRecord(change.record, desktopRecord)) continue;
    const acceptedRecord = received.has(key) ? undefined : sentRecord;
    const base = acceptedRecord ?? data.unsentChanges.get(key)?.base;
    marks.set(key, { id: key, updatedAt: change.record.updatedAt, base });
  }
  return {
    unsentChanges: [...marks.values()],
    syncedKeys: [...data.unsentChanges.keys()].filter((key) => !marks.has(key)),
  };
}

/** `data` is the phone's data after the last reply, so it includes the edits made during the requests. */
export function mergeExchange(data: PhoneData, exchange: Exchange, lookup: VarietyLookup): PhoneMerge {
  return { ...mergeRecords(data, exchange, lookup), ...updateMarks(data, exchange) };
}
