import { createSelector } from "@reduxjs/toolkit";

import type { NotificationTarget } from "@/domain/notifications/notificationRecord";
import type { PlannedNotification } from "@/domain/notifications/plannedNotification";
import type { NotificationPermissions } from "@/store/notifications/notificationsSlice";
import { selectOpenPlantings, selectPlantingById } from "@/store/plantings/plantingSelectors";
import type { RootState } from "@/store/storeTypes";

const NEXT_NOTIFICATION_COUNT = 6;

type PermissionStatus = "unknown" | "granted" | "notRequested" | "denied";

export function selectPermissionStatus({ notifications }: RootState): PermissionStatus {
  const { permissions, wasPromptDenied } = notifications;
  if (permissions === null) return "unknown";
  if (permissions.isGranted) return "granted";
  return permissions.canAskAgain && !wasPromptDenied ? "notRequested" : "denied";
}

export function selectExactAlarmStatus(state: RootState): NotificationPermissions["exactAlarmStatus"] {
  return state.notifications.permissions?.exactAlarmStatus ?? "unsupported";
}

export function selectIsExplanationOpen(state: RootState): boolean {
  return state.notifications.isExplanationOpen;
}

function selectHasEnabledNotificationKind({ settings }: RootState): boolean {
  return settings.notifyDigest || settings.notifyPresoak || settings.notifyHarvest || settings.notifyTips;
}

export function selectAreRemindersOn(state: RootState): boolean {
  return selectPermissionStatus(state) === "granted" && selectHasEnabledNotificationKind(state);
}

/** Whether the grower has declined or denied the permission while there are trays to be reminded of. */
export function selectIsMissingReminders(state: RootState): boolean {
  const status = selectPermissionStatus(state);
  const isRefused =
    status === "denied" || (status === "notRequested" && state.settings.hasAnsweredNotificationPrompt);
  return isRefused && selectHasEnabledNotificationKind(state) && selectOpenPlantings(state).length > 0;
}

export const selectNextNotifications = createSelector(
  [(state: RootState) => state.notifications.schedule],
  (schedule): PlannedNotification[] => schedule?.notifications.slice(0, NEXT_NOTIFICATION_COUNT) ?? [],
);

/** Undefined when a tap opens the calendar: the target is not exactly one planting, or it was deleted. */
export function selectTargetPlantingId(state: RootState, target: NotificationTarget): string | undefined {
  const [plantingId, ...otherIds] = target.plantingIds;
  if (plantingId === undefined || otherIds.length > 0) return undefined;
  return selectPlantingById(state, plantingId)?.id;
}
