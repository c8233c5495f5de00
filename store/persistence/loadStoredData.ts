import { sumBy } from "@/domain/numbers/arithmetic";
import { logError } from "@/store/errors/logError";
import { quarantineDamagedEntries } from "@/store/persistence/quarantine";
import { NewerFormatError, readStorage, type StorageContents } from "@/store/persistence/readStorage";
import { DOCUMENT_KEYS } from "@/store/persistence/storageKeys";
import { loadFailed, type LoadProblem, loadSucceeded } from "@/store/persistence/storageStatusSlice";
import { dataLoaded } from "@/store/records/recordActions";
import { settingsChanged } from "@/store/settings/settingsSlice";
import type { AppThunk } from "@/store/storeTypes";

function describeDamage({ damagedEntries, data }: StorageContents): LoadProblem {
  return {
    kind: "damaged",
    invalidRecordCount: sumBy(damagedEntries, (entry) => entry.invalidRecordCount ?? 0),
    unreadableKeyCount: damagedEntries.filter((entry) => entry.invalidRecordCount === null).length,
    readablePlantingCount: data.records.plantings?.filter((planting) => !planting.deleted).length ?? 0,
  };
}

function loadStorageContents(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage, persistence }) => {
    // The state may hold edits that are not stored yet.
    if (getState().storageStatus.isLoaded) return true;

    let contents: StorageContents;
    try {
      contents = await readStorage(storage);
    } catch (error) {
      dispatch(logError(error, "Reading storage"));
      dispatch(loadFailed({ kind: error instanceof NewerFormatError ? "newerFormat" : "unreadable" }));
      return false;
    }
    if (contents.damagedEntries.length > 0) {
      // The recovery screen needs the grower's font, text size and theme.
      dispatch(settingsChanged(contents.data.settings ?? {}));
      dispatch(loadFailed(describeDamage(contents)));
      return false;
    }

    const hasUnstoredErrors = getState().errorLog.length > 0;
    persistence.loadContents(contents);
    dispatch(dataLoaded(contents.data));
    if (hasUnstoredErrors) persistence.queueValue(DOCUMENT_KEYS.errorLog, getState().errorLog);
    dispatch(loadSucceeded());
    return true;
  };
}

/** Resolves to whether the data is loaded. Otherwise it reports a `LoadProblem` and changes no storage. */
export function loadStoredData(): AppThunk<Promise<boolean>> {
  // Reading recovers an interrupted transaction, which would disturb one that is in progress.
  return (dispatch, _getState, { persistence }) =>
    persistence.runExclusively(() => dispatch(loadStorageContents()));
}

/** Sets the damaged values aside and loads the rest. Rejects when they cannot be set aside. */
export function loadReadableData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, persistence, createId }) => {
    const damagedKeys = await persistence.runExclusively(() => quarantineDamagedEntries(storage, createId()));
    await dispatch(loadStoredData());
    dispatch(logError(`Quarantined keys: ${damagedKeys.join(", ")}`, "Reading storage", "warn"));
  };
}
