import type { KeyValueStorage } from "@/services/AppServices";
import { JOURNAL_KEY, STAGED_KEY_PREFIX } from "@/store/persistence/storageKeys";

export type StorageEntry = [key: string, value: string];

/** Android returns one `multiGet` through a cursor window of limited size. */
const READ_BATCH_SIZE = 16;

/** Omits the keys that have no value. */
export async function readEntries(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<StorageEntry[]> {
  const entries: StorageEntry[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    for (const [key, value] of await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))) {
      if (value !== null) entries.push([key, value]);
    }
  }
  return entries;
}

/**
 * Writes all of `entries` or, after an interruption, none. The storage is atomic only per key, so several
 * entries are first staged under other keys. Writing the journal key commits them: from then on,
 * `recoverTransaction` can finish the job.
 */
export async function writeTransaction(storage: KeyValueStorage, entries: StorageEntry[]): Promise<void> {
  if (entries.length === 1) return storage.multiSet(entries);

  const stagedEntries = entries.map(([key, value]): StorageEntry => [STAGED_KEY_PREFIX + key, value]);
  await storage.multiSet(stagedEntries);
  await storage.multiSet([[JOURNAL_KEY, "committed"]]);
  await storage.multiSet(entries);
  await storage.multiRemove([JOURNAL_KEY]);
  await storage.multiRemove(stagedEntries.map(([key]) => key));
}

/** Finishes an interrupted transaction that was committed, and discards one that was not. */
export async function recoverTransaction(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  const stagedKeys = keys.filter((key) => key.startsWith(STAGED_KEY_PREFIX));
  if (keys.includes(JOURNAL_KEY)) {
    for (const [stagedKey, value] of await readEntries(storage, stagedKeys)) {
      await storage.multiSet([[stagedKey.slice(STAGED_KEY_PREFIX.length), value]]);
    }
    await storage.multiRemove([JOURNAL_KEY]);
  }
  if (stagedKeys.length > 0) await storage.multiRemove(stagedKeys);
}
