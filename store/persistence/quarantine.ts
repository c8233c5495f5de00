import type { KeyValueStorage } from "@/services/AppServices";
import { readStorage } from "@/store/persistence/readStorage";
import { DOCUMENT_KEYS, QUARANTINE_KEY_PREFIX } from "@/store/persistence/storageKeys";
import { readEntries, type StorageEntry, writeTransaction } from "@/store/persistence/transaction";
import type { AppThunk } from "@/store/storeTypes";

/**
 * Copies each damaged value to a quarantine key, which is never written again, and leaves only the valid
 * records or settings under the original key. Resolves to the damaged keys.
 */
export async function quarantineDamagedEntries(
  storage: KeyValueStorage,
  quarantineId: string,
): Promise<string[]> {
  const { damagedEntries, buckets, data } = await readStorage(storage);
  const damagedKeys = damagedEntries.map((entry) => entry.key);
  if (damagedKeys.length === 0) return [];

  const entries = damagedEntries.map(({ key, value }): StorageEntry => [
    `${QUARANTINE_KEY_PREFIX}${quarantineId}/${key}`,
    value,
  ]);
  const validParts = new Map<string, unknown>([...buckets, [DOCUMENT_KEYS.settings, data.settings]]);
  for (const key of damagedKeys) {
    if (validParts.has(key)) entries.push([key, JSON.stringify(validParts.get(key))]);
  }
  // A full sync brings back the desktop's copy of each lost record.
  if (data.sync !== undefined)
    entries.push([DOCUMENT_KEYS.sync, JSON.stringify({ ...data.sync, since: null })]);
  await writeTransaction(storage, entries);

  const unreadableKeys = damagedKeys.filter((key) => !validParts.has(key));
  if (unreadableKeys.length > 0) await storage.multiRemove(unreadableKeys);
  return damagedKeys;
}

export function hasQuarantinedData(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { storage }) =>
    (await storage.getAllKeys()).some((key) => key.startsWith(QUARANTINE_KEY_PREFIX));
}

/** Shares every stored key as it is, readable or not, so that the data can be repaired elsewhere. */
export function shareRawStorage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { storage, files }) => {
    const entries = await readEntries(storage, await storage.getAllKeys());
    const text = JSON.stringify(Object.fromEntries(entries));
    await files.shareFile({ name: "traylight-raw-data.json", mimeType: "application/json", text });
  };
}
