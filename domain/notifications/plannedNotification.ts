import type { NotificationTarget } from "@/domain/notifications/notificationRecord";
import type { StepAction } from "@/domain/plantings/schedule";

/** One planting's step, as a notification describes it. */
export interface NotifiedJob {
  eventId: string;
  plantingId: string;
  action: StepAction;
  varietyName: string;
  trayCount: number;
  trayLabel: string;
  presoakHours: number;
}

export type NotifiedJobs = [NotifiedJob, ...NotifiedJob[]];

export type NotificationContent =
  | { kind: "digest"; jobs: NotifiedJobs; hasOverdueJobs: boolean }
  | { kind: "presoakReminder" | "drainReminder" | "harvestSoon"; jobs: NotifiedJobs }
  | { kind: "tip"; varietyName: string; tip: string };

/** Holds values only, so that an unchanged notification compares as deeply equal. */
export interface PlannedNotification {
  /** The kind and the instant, because the notifications of one kind at one instant are merged. */
  id: string;
  /** ISO 8601 instant. */
  fireAt: string;
  content: NotificationContent;
  target: NotificationTarget;
  /** True for the last notification of a plan that was cut at the limit. */
  asksToOpenApp: boolean;
}

export function createPlannedNotification(
  fireTime: Date,
  content: NotificationContent,
  target: NotificationTarget,
): PlannedNotification {
  const fireAt = fireTime.toISOString();
  return { id: `${content.kind}:${fireAt}`, fireAt, content, target, asksToOpenApp: false };
}
