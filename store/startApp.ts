import type { Unsubscribe } from "@/services/AppServices";
import { watchToday } from "@/store/clock/watchToday";
import { logError } from "@/store/errors/logError";
import { watchNotificationPermissions } from "@/store/notifications/watchNotificationPermissions";
import { startWriteRetries } from "@/store/persistence/flushStorage";
import { loadStoredData } from "@/store/persistence/loadStoredData";
import type { AppThunk } from "@/store/storeTypes";

/** Loads the stored data and starts the timers and device listeners. Returns the function that stops them. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { lifecycle }) => {
    const subscriptions = [
      lifecycle.addUncaughtErrorListener((error) => {
        dispatch(logError(error, "Uncaught error"));
      }),
      dispatch(watchToday()),
      dispatch(startWriteRetries()),
      dispatch(watchNotificationPermissions()),
    ];
    void dispatch(loadStoredData());
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  };
}
