import { createAction } from "@reduxjs/toolkit";

import type { ErrorLogEntry } from "@/domain/errors/errorLog";
import type { CollectionName, RecordLists } from "@/domain/records/collections";
import type { Settings } from "@/domain/settings/settings";
import type { SyncState } from "@/domain/sync/syncState";

export interface DataChange {
  /** Records to add or replace, exactly as given. */
  put?: RecordLists;
  /** Applied before `put`. */
  removeIds?: Partial<Record<CollectionName, readonly string[]>>;
  settings?: Partial<Settings>;
  sync?: Partial<SyncState>;
  /** Entries to merge into the error log. */
  errorLog?: ErrorLogEntry[];
}

/**
 * The only action that changes a collection. One action is stored in one transaction. An edit by the
 * grower goes through `saveRecords`, which also sets `updatedAt` and marks the record for sync.
 */
export const dataChanged = createAction<DataChange>("data/changed");

export interface StoredData {
  records: RecordLists;
  settings?: Partial<Settings>;
  sync?: SyncState;
  errorLog?: ErrorLogEntry[];
}

export const dataLoaded = createAction<StoredData>("data/loaded");
