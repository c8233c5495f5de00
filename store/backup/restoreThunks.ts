import { type Backup, type BackupSettings, pickBackupSettings } from "@/domain/backup/backupFile";
import { listRestoreWrites, planRestore, type RestoreEntry } from "@/domain/backup/restorePlan";
import { groupByCollection, USER_COLLECTION_NAMES } from "@/domain/records/collections";
import { dataChanged } from "@/store/records/recordActions";
import { selectUnchangedEntries, undoChange } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

export interface RestorePreview {
  backup: Backup;
  entries: RestoreEntry[];
  /** Whether the phone holds no record yet, so that the backup's settings replace nothing of value. */
  isAppEmpty: boolean;
}

export interface RestoreChoices {
  undeletedKeys: ReadonlySet<string>;
  restoresSettings: boolean;
}

export interface RestoreReceipt {
  writes: RestoreEntry[];
  previousSettings: BackupSettings | undefined;
}

export function previewRestore(backup: Backup): AppThunk<RestorePreview> {
  return (_dispatch, getState) => {
    const state = getState();
    const isAppEmpty = USER_COLLECTION_NAMES.every((name) => state[name].size === 0);
    return { backup, entries: planRestore(backup.records, state), isAppEmpty };
  };
}

/** Merges `backup` in one action. Resetting `since` makes the next sync send everything. */
export function restoreBackup(
  backup: Backup,
  { undeletedKeys, restoresSettings }: RestoreChoices,
): AppThunk<RestoreReceipt> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const writes = listRestoreWrites(backup.records, state, undeletedKeys, clock.getNow());
    dispatch(
      dataChanged({
        put: groupByCollection(writes, (entry) => entry.saved),
        settings: restoresSettings ? backup.settings : undefined,
        errorLog: backup.errorLog,
        sync: { since: null },
      }),
    );
    return { writes, previousSettings: restoresSettings ? pickBackupSettings(state.settings) : undefined };
  };
}

/**
 * Puts the previous versions back exactly. Tombstones for the added records would sync, and delete them on
 * the desktop too. Only the records that the grower brought back are deleted again as an edit.
 */
export function undoRestore({ writes, previousSettings }: RestoreReceipt): AppThunk {
  return (dispatch, getState) => {
    const mergedEntries = selectUnchangedEntries(
      getState(),
      writes.filter((entry) => entry.outcome !== "deletedSince"),
    );
    const removeIds = Object.fromEntries(
      USER_COLLECTION_NAMES.map((name) => [
        name,
        mergedEntries.filter((entry) => entry.collectionName === name).map((entry) => entry.saved.id),
      ]),
    );
    const replacedEntries = mergedEntries.flatMap(({ collectionName, previous }) =>
      previous ? [{ collectionName, previous }] : [],
    );
    const put = groupByCollection(replacedEntries, (entry) => entry.previous);
    dispatch(dataChanged({ removeIds, put, settings: previousSettings, sync: { since: null } }));
    dispatch(undoChange(writes.filter((entry) => entry.outcome === "deletedSince")));
  };
}
