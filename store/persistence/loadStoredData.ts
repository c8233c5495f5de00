import { sumBy } from "@/domain/numbers/arithmetic";
import { logError } from "@/store/errors/logError";
import { quarantineDamagedEntries } from "@/store/persistence/quarantine";
import { NewerFormatError, readStorage, type StorageContents } from "@/store/persistence/readStorage";
import { loadFailed, type LoadProblem, loadSucceeded } from "@/store/persistence/storageStatusSlice";
import { dataLoaded } from "@/store/records/recordActions";
import type { AppThunk } from "@/store/storeTypes";

function describeDamage({ damagedEntries, data }: StorageContents): LoadProblem {
  return {
    kind: "damaged",
    invalidRecordCount: sumBy(damagedEntries, (entry) => entry.invalidRecordCount ?? 0),
    unreadableKeyCount: damagedEntries.filter((entry) => entry.invalidRecordCount === null).length,
    readablePlantingCount: data.records.plantings?.filter((planting) => !planting.deleted).length ?? 0,
  };
}

/** Loads the stored data, or reports a `LoadProblem` and leaves the storage as it is. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, persistence }) => {
    let contents: StorageContents;
    try {
      contents = await readStorage(storage);
    } catch (error) {
      dispatch(logError(error, "Reading storage"));
      dispatch(loadFailed({ kind: error instanceof NewerFormatError ? "newerFormat" : "unreadable" }));
      return;
    }
    // An overlapping call has already loaded, and the state may hold edits made since.
    if (getState().storageStatus.isLoaded) return;
    if (contents.damagedEntries.length > 0) {
      dispatch(loadFailed(describeDamage(contents)));
      return;
    }
    persistence.open(contents);
    dispatch(dataLoaded(contents.data));
    dispatch(loadSucceeded());
  };
}

/** Sets the damaged values aside and loads the rest. Resolves to false when they cannot be set aside. */
export function loadReadableData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { storage, createId }) => {
    let damagedKeys: string[];
    try {
      damagedKeys = await quarantineDamagedEntries(storage, createId());
    } catch (error) {
      dispatch(logError(error, "Quarantining damaged storage keys"));
      return false;
    }
    await dispatch(loadStoredData());
    dispatch(logError(`Quarantined keys: ${damagedKeys.join(", ")}`, "Reading storage", "warn"));
    return true;
  };
}
