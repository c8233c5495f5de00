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

/** Resolves to whether the data is loaded. Otherwise it reports a `LoadProblem` and changes no storage. */
export function loadStoredData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage, persistence }) => {
    let contents: StorageContents;
    try {
      contents = await readStorage(storage);
    } catch (error) {
      dispatch(logError(error, "Reading storage"));
      dispatch(loadFailed({ kind: error instanceof NewerFormatError ? "newerFormat" : "unreadable" }));
      return false;
    }
    // An overlapping call has already loaded, and the state may hold edits made since.
    if (getState().storageStatus.isLoaded) return true;
    if (contents.damagedEntries.length > 0) {
      dispatch(loadFailed(describeDamage(contents)));
      return false;
    }
    persistence.open(contents);
    dispatch(dataLoaded(contents.data));
    dispatch(loadSucceeded());
    return true;
  };
}

/** Sets the damaged values aside and loads the rest. Rejects when they cannot be set aside. */
export function loadReadableData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, createId }) => {
    const damagedKeys = await quarantineDamagedEntries(storage, createId());
    await dispatch(loadStoredData());
    dispatch(logError(`Quarantined keys: ${damagedKeys.join(", ")}`, "Reading storage", "warn"));
  };
}
