import {
  USER_COLLECTION_NAMES,
  type UserCollectionName,
  type UserCollections,
  type UserRecord,
  type UserRecordLists,
} from "@/domain/records/collections";
import { getNextUpdatedAt, isNewerRecord } from "@/domain/records/record";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import type { CustomVariety } from "@/domain/varieties/variety";
import { createCopyName, getVarietyNameKey } from "@/domain/varieties/varietyName";

/**
 * What restoring does with one record of the backup. "tombstone" stores a deletion that the grower cannot
 * see, and "deletedSince" leaves deleted a record that the grower may choose to bring back.
 */
type RestoreOutcome = "added" | "updated" | "removed" | "tombstone" | "kept" | "deletedSince";

export interface RestoreEntry {
  /** Unique across collections. */
  key: string;
  collectionName: UserCollectionName;
  outcome: RestoreOutcome;
  previous: UserRecord | undefined;
  saved: UserRecord;
}

function getOutcome(record: UserRecord, local: UserRecord | undefined): RestoreOutcome {
  const isLiveLocally = local?.deleted === false;
  if (local !== undefined && !isNewerRecord(record, local)) {
    return local.deleted && !record.deleted ? "deletedSince" : "kept";
  }
  if (record.deleted) return isLiveLocally ? "removed" : "tombstone";
  return isLiveLocally ? "updated" : "added";
}

/** Compares each record of the backup with the local record of the same id. The newer `updatedAt` wins. */
export function planRestore(records: UserRecordLists, local: UserCollections): RestoreEntry[] {
  return USER_COLLECTION_NAMES.flatMap((collectionName) =>
    (records[collectionName] ?? []).map((saved) => {
      const previous = local[collectionName].get(saved.id);
      return {
        key: `${collectionName}:${saved.id}`,
        collectionName,
        outcome: getOutcome(saved, previous),
        previous,
        saved,
      };
    }),
  );
}

/** Counts the records with `outcome` that the grower can see, by collection. Omits the empty collections. */
export function countOutcome(
  entries: readonly RestoreEntry[],
  outcome: RestoreOutcome,
): [UserCollectionName, number][] {
  const counts = new Map<UserCollectionName, number>();
  for (const entry of entries) {
    if (entry.outcome !== outcome || (outcome === "kept" && entry.previous?.deleted === true)) continue;
    counts.set(entry.collectionName, (counts.get(entry.collectionName) ?? 0) + 1);
  }
  return [...counts];
}

function isLiveVariety(record: UserRecord): record is CustomVariety {
  return "isCustom" in record && !record.deleted;
}

/** Renames each restored variety whose name another variety has, because names are unique. */
function renameDuplicateVarieties(entries: RestoreEntry[], local: UserCollections): RestoreEntry[] {
  const restoredIds = new Set(
    entries.filter((entry) => entry.collectionName === "customVarieties").map((entry) => entry.saved.id),
  );
  const keptVarieties = [...local.customVarieties.values()].filter(
    ({ id, deleted }) => !deleted && !restoredIds.has(id),
  );
  const varieties = [...BUNDLED_VARIETIES, ...keptVarieties];
  const nameKeys = new Set(varieties.map((variety) => getVarietyNameKey(variety.name)));

  return entries.map((entry) => {
    if (!isLiveVariety(entry.saved)) return entry;
    const { name } = entry.saved;
    const saved = {
      ...entry.saved,
      name: nameKeys.has(getVarietyNameKey(name)) ? createCopyName(name, varieties) : name,
    };
    varieties.push(saved);
    nameKeys.add(getVarietyNameKey(saved.name));
    return { ...entry, saved };
  });
}

/** Returns the entries to store. Only those in `undeletedKeys` get a new `updatedAt`, which beats their tombstone. */
export function listRestoreWrites(
  records: UserRecordLists,
  local: UserCollections,
  undeletedKeys: ReadonlySet<string>,
  now: Date,
): RestoreEntry[] {
  const writes = planRestore(records, local)
    .filter(({ outcome, key }) => (outcome === "deletedSince" ? undeletedKeys.has(key) : outcome !== "kept"))
    .map((entry) =>
      entry.outcome === "deletedSince"
        ? { ...entry, saved: { ...entry.saved, updatedAt: getNextUpdatedAt(entry.previous?.updatedAt, now) } }
        : entry,
    );
  return renameDuplicateVarieties(writes, local);
}
