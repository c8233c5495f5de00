import { MS_PER_HOUR, toLocalDate } from "@/domain/dates/localDate";
import {
  planDigests,
  planDrainReminders,
  planHarvestNotices,
  planPresoakReminders,
} from "@/domain/notifications/jobNotifications";
import { MIN_LEAD_TIME_MS } from "@/domain/notifications/notificationRecord";
import type { PlannedNotification } from "@/domain/notifications/plannedNotification";
import { planTips, type TipsByVarietyId } from "@/domain/notifications/tipNotifications";
import type { Planting } from "@/domain/plantings/planting";
import type { Settings } from "@/domain/settings/settings";
import { compareText } from "@/domain/text/compareText";

/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

const MAX_PENDING_TIP_COUNT = 3;

/** Android delivers an inexact alarm about an hour late, and later still while the phone dozes. */
const MAX_DELIVERY_DELAY_MS = 6 * MS_PER_HOUR;

interface NotificationPlanInput {
  openPlantings: readonly Planting[];
  varietiesById: TipsByVarietyId;
  settings: Pick<Settings, "digestTime" | "notifyDigest" | "notifyPresoak" | "notifyHarvest" | "notifyTips">;
  now: Date;
}

export interface NotificationPlan {
  /** The notifications to schedule, nearest first. */
  upcoming: PlannedNotification[];
  /** Notifications that still apply but are too late to schedule. One that is pending must be kept. */
  dueIds: string[];
}

function listCandidates(input: NotificationPlanInput, startTime: Date): PlannedNotification[] {
  const { openPlantings, varietiesById, settings, now } = input;
  const startDate = toLocalDate(startTime);
  return [
    ...(settings.notifyDigest ? planDigests(openPlantings, startDate, settings.digestTime) : []),
    ...(settings.notifyPresoak ? planPresoakReminders(openPlantings, startDate) : []),
    ...(settings.notifyPresoak ? planDrainReminders(openPlantings) : []),
    ...(settings.notifyHarvest ? planHarvestNotices(openPlantings, startDate) : []),
    ...(settings.notifyTips ? planTips(openPlantings, varietiesById, startTime, now) : []),
  ];
}

function limitTips(notifications: readonly PlannedNotification[]): PlannedNotification[] {
  const tips = notifications.filter(({ content }) => content.kind === "tip");
  const excessTips = new Set(tips.slice(MAX_PENDING_TIP_COUNT));
  return notifications.filter((notification) => !excessTips.has(notification));
}

function limitNotifications(notifications: PlannedNotification[]): PlannedNotification[] {
  if (notifications.length <= MAX_NOTIFICATION_COUNT) return notifications;
  return notifications
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((notification, index) =>
      index === MAX_NOTIFICATION_COUNT - 1 ? { ...notification, asksToOpenApp: true } : notification,
    );
}

export function buildNotificationPlan(input: NotificationPlanInput): NotificationPlan {
  const startTime = new Date(input.now.getTime() - MAX_DELIVERY_DELAY_MS);
  // ISO 8601 instants in UTC order chronologically as strings.
  const earliestDueAt = startTime.toISOString();
  const earliestUpcomingAt = new Date(input.now.getTime() + MIN_LEAD_TIME_MS).toISOString();

  const candidates = listCandidates(input, startTime).filter(({ fireAt }) => fireAt >= earliestDueAt);
  const upcoming = candidates
    .filter(({ fireAt }) => fireAt >= earliestUpcomingAt)
    .sort((first, second) => compareText(first.fireAt, second.fireAt));
  return {
    upcoming: limitNotifications(limitTips(upcoming)),
    dueIds: candidates.filter(({ fireAt }) => fireAt < earliestUpcomingAt).map(({ id }) => id),
  };
}
