import { logError } from "@/store/errors/logError";
import { selectPermissionStatus } from "@/store/notifications/notificationSelectors";
import {
  explanationClosed,
  explanationOpened,
  permissionsRead,
  promptDenied,
} from "@/store/notifications/notificationsSlice";
import { flushStorage } from "@/store/persistence/flushStorage";
import { settingsChanged } from "@/store/settings/settingsSlice";
import type { AppThunk } from "@/store/storeTypes";

/** Reads the permissions without a prompt, which also rebuilds the notifications. Never rejects. */
export function refreshNotificationPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    try {
      const [permission, exactAlarmStatus] = await Promise.all([
        notifier.permission(),
        notifier.getExactAlarmStatus(),
      ]);
      dispatch(permissionsRead({ ...permission, exactAlarmStatus }));
    } catch (error) {
      dispatch(logError(error, "Reading the notification permission"));
    }
  };
}

/** Once every change is stored, opens the explanation unless it was answered. */
export function offerNotificationsAfterSave(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(flushStorage()))) return;
    if (getState().settings.hasAnsweredNotificationPrompt) return;
    await dispatch(refreshNotificationPermissions());
    if (selectPermissionStatus(getState()) === "notRequested") dispatch(explanationOpened());
  };
}

export function closeNotificationExplanation(): AppThunk {
  return (dispatch) => {
    dispatch(explanationClosed());
    dispatch(settingsChanged({ hasAnsweredNotificationPrompt: true }));
  };
}

/** Shows the system prompt. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    dispatch(closeNotificationExplanation());
    const { isGranted } = await notifier.requestPermission();
    if (!isGranted) dispatch(promptDenied());
    await dispatch(refreshNotificationPermissions());
  };
}

export function requestExactAlarms(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    await notifier.requestExactAlarms();
    await dispatch(refreshNotificationPermissions());
  };
}
