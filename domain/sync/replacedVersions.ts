import isDeepEqual from "fast-deep-equal";

import { sumBy } from "@/domain/numbers/arithmetic";
import { listFirstCuts } from "@/domain/plantings/harvests";
import type { Harvest, Loss, Planting } from "@/domain/plantings/planting";
import type { Correction, Purchase, SeedSource } from "@/domain/seeds/seedSource";
import {
  getChangeKey,
  type LocalChange,
  type ReplacedVersion,
  type UnsentChange,
} from "@/domain/sync/syncState";

type SyncedRecord = LocalChange["record"];

/** An item of one of a record's lists. Entries are compared by id, all other fields by value. */
export type Entry = Harvest | Loss | Purchase | Correction;

const NON_VALUE_FIELDS = new Set(["updatedAt", "harvests", "losses", "purchases", "corrections"]);
const EVENT_FIELD_PREFIX = "completedEvents.";

/** Compares as JSON does, where an undefined property equals an absent one. */
export function isSameValue(first: unknown, second: unknown): boolean {
  const normalizeValue = (value: unknown): unknown => JSON.parse(JSON.stringify([value]));
  return first === second || isDeepEqual(normalizeValue(first), normalizeValue(second));
}

export function listEntries(record: SyncedRecord): Entry[] {
  return "harvests" in record
    ? [...record.harvests, ...record.losses]
    : [...record.purchases, ...record.corrections];
}

function indexEntries(record: SyncedRecord): Map<string, Entry> {
  return new Map(listEntries(record).map((entry) => [entry.id, entry]));
}

/** Each checked event is a field of its own, so that checks of different events do not conflict. */
function indexFields(record: SyncedRecord): Map<string, unknown> {
  const fields = new Map<string, unknown>(
    Object.entries(record).filter(([name]) => !NON_VALUE_FIELDS.has(name)),
  );
  if ("completedEvents" in record) {
    fields.delete("completedEvents");
    for (const [type, date] of Object.entries(record.completedEvents)) {
      fields.set(EVENT_FIELD_PREFIX + type, date);
    }
  }
  return fields;
}

/** Returns the keys that `local` changed from `base` to a value that `incoming` does not have. */
function listLostKeys(
  base: ReadonlyMap<string, unknown>,
  local: ReadonlyMap<string, unknown>,
  incoming: ReadonlyMap<string, unknown>,
): string[] {
  return [...new Set([...base.keys(), ...local.keys()])].filter(
    (key) => !isSameValue(local.get(key), base.get(key)) && !isSameValue(local.get(key), incoming.get(key)),
  );
}

function isEntryMissing(entry: Entry, incoming: Entry | undefined): boolean {
  const isWeighed = (item: Entry): boolean => "grams" in item && item.grams !== undefined;
  return incoming === undefined || (isWeighed(entry) && !isWeighed(incoming));
}

/** Returns what the grower would lose when `incoming` replaces `local`, or undefined when that is nothing. */
export function findReplacedVersion(
  local: LocalChange,
  incoming: SyncedRecord,
  unsentChange: UnsentChange | undefined,
  receivedEntryIds: ReadonlySet<string>,
): ReplacedVersion | undefined {
  const { record } = local;
  if (record.deleted && (incoming.deleted || unsentChange === undefined)) return undefined;

  const incomingEntries = indexEntries(incoming);
  const lostEntryIds = new Set(
    listEntries(record)
      .filter((entry) => !receivedEntryIds.has(entry.id))
      .filter((entry) => isEntryMissing(entry, incomingEntries.get(entry.id)))
      .map((entry) => entry.id),
  );
  let lostFields: string[] = [];
  if (unsentChange !== undefined) {
    const isUnedited = "createdAt" in record && record.createdAt === record.updatedAt;
    // Without a base the edit is unknown, so every value that differs counts as part of it.
    const base = isUnedited ? record : unsentChange.base;
    lostFields = listLostKeys(indexFields(base ?? incoming), indexFields(record), indexFields(incoming));
    const baseEntries = base === undefined ? new Map<string, Entry>() : indexEntries(base);
    for (const id of listLostKeys(baseEntries, indexEntries(record), incomingEntries)) lostEntryIds.add(id);
  }
  if (lostFields.length === 0 && lostEntryIds.size === 0) return undefined;
  return {
    id: `${getChangeKey(local)}@${record.updatedAt}`,
    updatedAt: record.updatedAt,
    change: local,
    lostFields,
    lostEntryIds: [...lostEntryIds],
  };
}

function copyProperties<Value extends object>(target: Value, source: Value, names: readonly string[]): Value {
  return Object.fromEntries([
    ...Object.entries(target).filter(([name]) => !names.includes(name)),
    ...Object.entries(source).filter(([name]) => names.includes(name)),
  ]) as Value;
}

function copyEntries<Item extends Entry>(target: Item[], source: Item[], ids: readonly string[]): Item[] {
  return [...target.filter(({ id }) => !ids.includes(id)), ...source.filter(({ id }) => ids.includes(id))];
}

type LostParts = Pick<ReplacedVersion, "lostFields" | "lostEntryIds">;

/** Returns `current` with the lost parts of `replaced`. The other device's unrelated edits stay. */
export function reapplyPlanting(current: Planting, replaced: Planting, lost: LostParts): Planting {
  const eventTypes = lost.lostFields.map((name) => name.replace(EVENT_FIELD_PREFIX, ""));
  const merged = {
    ...copyProperties(current, replaced, [...lost.lostFields, "deleted"]),
    completedEvents: copyProperties(current.completedEvents, replaced.completedEvents, eventTypes),
    harvests: copyEntries(current.harvests, replaced.harvests, lost.lostEntryIds),
    losses: copyEntries(current.losses, replaced.losses, lost.lostEntryIds),
  };
  const closedTrayCount = sumBy([...listFirstCuts(merged), ...merged.losses], (entry) => entry.trayCount);
  // Above `trayCount`, both devices have recorded the same trays, and keeping both would count them twice.
  return closedTrayCount <= merged.trayCount
    ? merged
    : copyProperties(merged, replaced, ["trayCount", "harvests", "losses"]);
}

export function reapplySeedSource(current: SeedSource, replaced: SeedSource, lost: LostParts): SeedSource {
  return {
    ...copyProperties(current, replaced, [...lost.lostFields, "deleted"]),
    purchases: copyEntries(current.purchases, replaced.purchases, lost.lostEntryIds),
    corrections: copyEntries(current.corrections, replaced.corrections, lost.lostEntryIds),
  };
}
