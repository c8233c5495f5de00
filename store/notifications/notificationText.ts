import type { NotificationRecord } from "@/domain/notifications/notificationRecord";
import type {
  NotificationContent,
  NotifiedJob,
  NotifiedJobs,
  PlannedNotification,
} from "@/domain/notifications/plannedNotification";
import { i18n } from "@/i18n/i18n";
import { joinDetails } from "@/i18n/joinDetails";
import { describeTrays } from "@/i18n/trayText";

const MAX_NAME_COUNT = 3;

const t = i18n.getFixedT(null, ["notifications", "steps"]);

type NotificationText = Pick<NotificationRecord, "title" | "body">;

function formatVarietyNames(jobs: readonly NotifiedJob[]): string {
  const distinctNames = [...new Set(jobs.map((job) => job.varietyName))].sort();
  // Variety names contain commas, as in "Pea, speckled".
  const names = joinDetails(distinctNames.slice(0, MAX_NAME_COUNT));
  const remainingCount = distinctNames.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? t("text.moreNames", { names, remainingCount }) : names;
}

function describeDigest(jobs: NotifiedJobs): NotificationText {
  const [job] = jobs;
  if (jobs.length === 1)
    return { title: `${t(`steps:action.${job.action}`)}: ${job.varietyName}`, body: describeTrays(job) };

  const lines = [...new Set(jobs.map(({ action }) => action))].map(
    (action) =>
      `${t(`steps:action.${action}`)}: ${formatVarietyNames(jobs.filter((other) => other.action === action))}`,
  );
  return { title: t("text.digestTitle", { jobCount: jobs.length }), body: lines.sort().join("\n") };
}

function describeReminder(
  kind: "presoakReminder" | "drainReminder" | "harvestSoon",
  jobs: NotifiedJobs,
): NotificationText {
  if (jobs.length > 1)
    return {
      title: t(`text.${kind}.mergedTitle`, { jobCount: jobs.length }),
      body: formatVarietyNames(jobs),
    };

  const [job] = jobs;
  const values = { varietyName: job.varietyName, trays: describeTrays(job), hours: job.presoakHours };
  return { title: t(`text.${kind}.title`, values), body: t(`text.${kind}.body`, values) };
}

/** Names the crops and the job, without the notes that depend on when the notification is delivered. */
export function describeNotification(content: NotificationContent): NotificationText {
  switch (content.kind) {
    case "digest":
      return describeDigest(content.jobs);
    case "presoakReminder":
    case "drainReminder":
    case "harvestSoon":
      return describeReminder(content.kind, content.jobs);
    case "tip":
      return { title: t("text.tipTitle", { varietyName: content.varietyName }), body: content.tip };
  }
}

export function createNotificationRecord(notification: PlannedNotification): NotificationRecord {
  const { id, fireAt, content, target, asksToOpenApp } = notification;
  const { title, body } = describeNotification(content);
  const lines = [body];
  if (content.kind === "digest" && content.hasOverdueJobs) lines.push(t("text.overdue"));
  // A collapsed notification shows only its first lines.
  if (asksToOpenApp) lines.unshift(t("text.openApp"));
  const eventId = content.kind !== "tip" && content.jobs.length === 1 ? content.jobs[0].eventId : undefined;
  return { id, eventId, kind: content.kind, fireAt, title, body: lines.join("\n"), target };
}
