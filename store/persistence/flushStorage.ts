import type { Unsubscribe } from "@/services/AppServices";
import { logError } from "@/store/errors/logError";
import { writeFailed, writeSucceeded } from "@/store/persistence/storageStatusSlice";
import type { AppThunk } from "@/store/storeTypes";

export const WRITE_RETRY_INTERVAL_MS = 10_000;

/** Resolves to whether every change so far is stored. After a failure the changes stay queued. */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    try {
      await persistence.flush();
    } catch (error) {
      // Logging queues another write, so only the first failure of a run is logged.
      if (!getState().storageStatus.hasWriteFailed) {
        dispatch(writeFailed());
        dispatch(logError(error, "Writing storage"));
      }
      return false;
    }
    if (getState().storageStatus.hasWriteFailed) dispatch(writeSucceeded());
    return true;
  };
}

export function startWriteRetries(): AppThunk<Unsubscribe> {
  return (dispatch) => {
    const timer = setInterval(() => void dispatch(flushStorage()), WRITE_RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  };
}
