import isDeepEqual from "fast-deep-equal";

import { buildNotificationPlan, type NotificationPlan } from "@/domain/notifications/notificationPlan";
import type { PlannedNotification } from "@/domain/notifications/plannedNotification";
import { logError } from "@/store/errors/logError";
import { selectExactAlarmStatus, selectPermissionStatus } from "@/store/notifications/notificationSelectors";
import { scheduleUpdated } from "@/store/notifications/notificationsSlice";
import { createNotificationRecord } from "@/store/notifications/notificationText";
import { selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import type { AppThunk, RootState } from "@/store/storeTypes";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

export function selectNotificationPlan(state: RootState, now: Date): NotificationPlan {
  return buildNotificationPlan({
    openPlantings: selectOpenPlantings(state),
    varietiesById: selectVarietiesById(state),
    settings: state.settings,
    now,
  });
}

/** Returns the pending notifications whose content and alarm precision are known, by id. */
function selectKnownNotifications(
  state: RootState,
  pendingIds: readonly string[],
): Map<string, PlannedNotification> {
  const { schedule } = state.notifications;
  if (schedule?.exactAlarmStatus !== selectExactAlarmStatus(state)) return new Map();
  const pending = schedule.notifications.filter(({ id }) => pendingIds.includes(id));
  return new Map(pending.map((notification) => [notification.id, notification]));
}

/**
 * Cancels and schedules only what differs from the plan. A call that fails does not stop the others, and
 * the next rebuild repeats it. Two rebuilds must not overlap.
 */
export function rebuildNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier, clock }) => {
    const pendingIds = await notifier.getPendingIds();
    const state = getState();
    const { upcoming, dueIds } = selectNotificationPlan(state, clock.getNow());
    const errors: unknown[] = [];

    const plannedIds = new Set([...dueIds, ...upcoming.map(({ id }) => id)]);
    for (const id of pendingIds) {
      if (!plannedIds.has(id)) await notifier.cancel(id).catch((error: unknown) => errors.push(error));
    }

    const knownNotifications = selectKnownNotifications(state, pendingIds);
    const notifications: PlannedNotification[] = [];
    // iOS may refuse to schedule without the permission. Granting it starts another rebuild.
    for (const notification of selectPermissionStatus(state) === "granted" ? upcoming : []) {
      try {
        if (!isDeepEqual(knownNotifications.get(notification.id), notification))
          await notifier.schedule(createNotificationRecord(notification));
        notifications.push(notification);
      } catch (error) {
        errors.push(error);
      }
    }

    dispatch(scheduleUpdated({ notifications, exactAlarmStatus: selectExactAlarmStatus(state) }));
    if (errors.length > 0)
      dispatch(logError(errors[0], `Updating notifications (${errors.length} failed)`, "warn"));
  };
}
