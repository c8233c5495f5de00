import { z } from "zod";

import { errorLogEntrySchema } from "@/domain/errors/errorLog";
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, FORMAT_VERSION } from "@/domain/records/collections";
import type { VersionedRecord } from "@/domain/records/record";
import { pickValidSettings, settingsSchema } from "@/domain/settings/settings";
import { syncStateSchema } from "@/domain/sync/syncState";
import { parseJson } from "@/domain/text/parseJson";
import type { KeyValueStorage } from "@/services/AppServices";
import { DOCUMENT_KEYS, getCollectionKeyPrefix, VERSION_KEY } from "@/store/persistence/storageKeys";
import { readEntries, recoverTransaction } from "@/store/persistence/transaction";
import type { StoredData } from "@/store/records/recordActions";

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`Stored format version must be at most ${FORMAT_VERSION}, received ${storedVersion}`);
  }
}

/** A key that holds something unreadable, with its whole original value. */
interface DamagedEntry {
  key: string;
  value: string;
  /** null unless the value is a list of records. */
  invalidRecordCount: number | null;
}

export interface StorageContents {
  data: StoredData;
  /** The valid records of each bucket key. */
  buckets: Map<string, readonly VersionedRecord[]>;
  damagedEntries: DamagedEntry[];
  hasVersionKey: boolean;
}

function parseBucket(
  schema: z.ZodType<VersionedRecord>,
  [key, value]: [string, string],
  damagedEntries: DamagedEntry[],
): VersionedRecord[] {
  const items = parseJson(value);
  if (!Array.isArray(items)) {
    damagedEntries.push({ key, value, invalidRecordCount: null });
    return [];
  }
  const records: VersionedRecord[] = [];
  for (const item of items) {
    const result = schema.safeParse(item);
    if (result.success) records.push(result.data);
  }
  if (records.length < items.length) {
    damagedEntries.push({ key, value, invalidRecordCount: items.length - records.length });
  }
  return records;
}

/** Rejects with NewerFormatError, or with the storage's own error. Overwrites nothing that is damaged. */
export async function readStorage(storage: KeyValueStorage): Promise<StorageContents> {
  const damagedEntries: DamagedEntry[] = [];

  async function readDocument<Value>(
    key: string,
    schema: z.ZodType<Value>,
    pickValidPart?: (json: unknown) => Value,
  ): Promise<Value | undefined> {
    const [[, value] = []] = await readEntries(storage, [key]);
    if (value === undefined) return undefined;
    const json = parseJson(value);
    const result = schema.safeParse(json);
    if (result.success) return result.data;
    damagedEntries.push({ key, value, invalidRecordCount: null });
    return pickValidPart?.(json);
  }

  const version = await readDocument(VERSION_KEY, z.int().positive());
  if (version !== undefined && version > FORMAT_VERSION) throw new NewerFormatError(version);
  await recoverTransaction(storage);

  const keys = await storage.getAllKeys();
  const buckets: StorageContents["buckets"] = new Map();
  const records: Record<string, VersionedRecord[]> = {};
  for (const name of COLLECTION_NAMES) {
    const prefix = getCollectionKeyPrefix(name);
    const bucketKeys = keys.filter((key) => key.startsWith(prefix));
    records[name] = (await readEntries(storage, bucketKeys)).flatMap((entry) => {
      const bucket = parseBucket(COLLECTION_SCHEMAS[name], entry, damagedEntries);
      buckets.set(entry[0], bucket);
      return bucket;
    });
  }

  const data: StoredData = {
    records,
    settings: await readDocument(DOCUMENT_KEYS.settings, settingsSchema.partial(), pickValidSettings),
    sync: await readDocument(DOCUMENT_KEYS.sync, syncStateSchema),
    errorLog: await readDocument(DOCUMENT_KEYS.errorLog, z.array(errorLogEntrySchema)),
  };
  return { data, buckets, damagedEntries, hasVersionKey: version !== undefined };
}
