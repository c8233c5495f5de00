import { logError } from "@/store/errors/logError";
import { permissionsRead } from "@/store/notifications/notificationsSlice";
import { offerNotificationsAfterSave } from "@/store/notifications/permissionThunks";
import { rebuildNotifications } from "@/store/notifications/rebuildNotifications";
import { selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { dataChanged } from "@/store/records/recordActions";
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

/** Offers notifications when a save, an import, a restore or a sync adds plantings and some are open. */
export function addNotificationOfferListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      dataChanged.match(action) &&
      !state.settings.hasAnsweredNotificationPrompt &&
      state.plantings.size > previousState.plantings.size &&
      selectOpenPlantings(state).length > 0,
    effect: (_action, { dispatch }) => dispatch(offerNotificationsAfterSave()),
  });
}
