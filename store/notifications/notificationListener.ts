import { logError } from "@/store/errors/logError";
import { permissionsRead } from "@/store/notifications/notificationsSlice";
import { rebuildNotifications } from "@/store/notifications/rebuildNotifications";
import type { StartListening } from "@/store/storeTypes";

const PLAN_INPUT_NAMES = ["plantings", "customVarieties", "settings", "today", "storageStatus"] as const;

/** Rebuilds the notifications one run at a time, and once more if an input changed during the run. */
export function addNotificationListener(startListening: StartListening): void {
  let isRunning = false;
  let isStale = false;

  startListening({
    // A plan made before the load would be empty, and would cancel every pending notification.
    predicate: (action, state, previousState) =>
      state.storageStatus.isLoaded &&
      state.notifications.permissions !== null &&
      (permissionsRead.match(action) || PLAN_INPUT_NAMES.some((name) => state[name] !== previousState[name])),
    effect: async (_action, { dispatch }) => {
      isStale = true;
      if (isRunning) return;
      isRunning = true;
      while (isStale) {
        isStale = false;
        await dispatch(rebuildNotifications()).catch((error: unknown) => {
          dispatch(logError(error, "Rebuilding notifications"));
        });
      }
      isRunning = false;
    },
  });
}
