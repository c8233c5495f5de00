import { COLLECTION_NAMES, FORMAT_VERSION } from "@/domain/records/collections";
import type { VersionedRecord } from "@/domain/records/record";
import type { KeyValueStorage } from "@/services/AppServices";
import type { StorageContents } from "@/store/persistence/readStorage";
import { getBucketKey, VERSION_KEY } from "@/store/persistence/storageKeys";
import { recoverTransaction, type StorageEntry, writeTransaction } from "@/store/persistence/transaction";
import type { DataChange } from "@/store/records/recordActions";

/** The write queue. It writes only what is queued after `loadContents`. */
export interface Persistence {
  loadContents: (contents: StorageContents) => void;
  queueRecords: (change: DataChange) => void;
  /** Queues `value` to be stored as JSON under `key`. */
  queueValue: (key: string, value: unknown) => void;
  /** Writes all queued values in one transaction. After a rejection they stay queued. */
  flush: () => Promise<void>;
  /** Runs `task` when no write and no other task is running. `task` must not wait for `flush`. */
  runExclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createPersistence(storage: KeyValueStorage): Persistence {
  let buckets: StorageContents["buckets"] = new Map();
  let hasVersionKey = false;
  let needsRecovery = false;
  const queuedValues = new Map<string, unknown>();
  let lastTask: Promise<unknown> = Promise.resolve();

  function loadContents(contents: StorageContents): void {
    ({ buckets, hasVersionKey } = contents);
  }

  function queueRecords({ put, removeIds }: DataChange): void {
    const changedBuckets = new Map<string, Map<string, VersionedRecord>>();

    function getChangedBucket(key: string): Map<string, VersionedRecord> {
      const bucket =
        changedBuckets.get(key) ?? new Map(buckets.get(key)?.map((record) => [record.id, record]));
      changedBuckets.set(key, bucket);
      return bucket;
    }

    for (const name of COLLECTION_NAMES) {
      for (const id of removeIds?.[name] ?? []) getChangedBucket(getBucketKey(name, id)).delete(id);
      for (const record of put?.[name] ?? [])
        getChangedBucket(getBucketKey(name, record.id)).set(record.id, record);
    }
    for (const [key, bucket] of changedBuckets) {
      const records = [...bucket.values()];
      buckets.set(key, records);
      queuedValues.set(key, records);
    }
  }

  function queueValue(key: string, value: unknown): void {
    queuedValues.set(key, value);
  }

  async function writeQueuedValues(): Promise<void> {
    if (queuedValues.size === 0) return;
    if (needsRecovery) await recoverTransaction(storage);
    if (!hasVersionKey) queuedValues.set(VERSION_KEY, FORMAT_VERSION);

    const values = [...queuedValues];
    needsRecovery = true;
    await writeTransaction(
      storage,
      values.map(([key, value]): StorageEntry => [key, JSON.stringify(value)]),
    );
    needsRecovery = false;
    hasVersionKey = true;
    // A key that was queued again during the write stays queued.
    for (const [key, value] of values) if (queuedValues.get(key) === value) queuedValues.delete(key);
  }

  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  return {
    loadContents,
    queueRecords,
    queueValue,
    runExclusively,
    flush: () => runExclusively(writeQueuedValues),
  };
}
