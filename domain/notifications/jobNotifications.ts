import { addDays, compareDates, type LocalDate, toLocalInstant } from "@/domain/dates/localDate";
import {
  createPlannedNotification,
  type NotifiedJob,
  type NotifiedJobs,
  type PlannedNotification,
} from "@/domain/notifications/plannedNotification";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { EventType, Planting } from "@/domain/plantings/planting";
import { getSchedule, listOverdueEvents } from "@/domain/plantings/schedule";

export const PRESOAK_REMINDER_TIME = "18:00";
export const HARVEST_SOON_TIME = "08:00";

type JobsByDate = Map<LocalDate, NotifiedJobs>;

/** Groups the pending events from `startDate` on, of every type unless `type` is given. */
function groupJobsByDate(plantings: readonly Planting[], startDate: LocalDate, type?: EventType): JobsByDate {
  const jobsByDate: JobsByDate = new Map();
  for (const planting of plantings) {
    for (const event of getSchedule(planting).events) {
      if (!event.isPending || event.date < startDate || (type !== undefined && event.type !== type)) continue;
      const job: NotifiedJob = {
        eventId: event.id,
        plantingId: planting.id,
        action: event.action,
        varietyName: planting.varietySnapshot.name,
        trayCount: countRemainingTrays(planting),
        trayLabel: planting.trayLabel,
        presoakHours: planting.varietySnapshot.presoakHours,
      };
      const jobs = jobsByDate.get(event.date);
      if (jobs === undefined) jobsByDate.set(event.date, [job]);
      else jobs.push(job);
    }
  }
  return jobsByDate;
}

function listPlantingIds(jobs: NotifiedJobs): string[] {
  return jobs.map((job) => job.plantingId);
}

/** A digest mentions the jobs that are overdue on its day unless the grower checks them before then. */
export function planDigests(
  plantings: readonly Planting[],
  startDate: LocalDate,
  digestTime: string,
): PlannedNotification[] {
  const days = [...groupJobsByDate(plantings, startDate)].sort(([first], [second]) =>
    compareDates(first, second),
  );
  let hasOverdueJobs = false;
  return days.map(([date, jobs]) => {
    // Nothing stops being overdue on a later day, so the search ends at the first match.
    hasOverdueJobs ||= plantings.some((planting) => listOverdueEvents(planting, date).length > 0);
    return createPlannedNotification(
      toLocalInstant(date, digestTime),
      { kind: "digest", jobs, hasOverdueJobs },
      { date, plantingIds: [] },
    );
  });
}

export function planPresoakReminders(
  plantings: readonly Planting[],
  startDate: LocalDate,
): PlannedNotification[] {
  return [...groupJobsByDate(plantings, startDate, "presoak")].map(([date, jobs]) =>
    createPlannedNotification(
      toLocalInstant(date, PRESOAK_REMINDER_TIME),
      { kind: "presoakReminder", jobs },
      { date, plantingIds: listPlantingIds(jobs) },
    ),
  );
}

export function planHarvestNotices(
  plantings: readonly Planting[],
  startDate: LocalDate,
): PlannedNotification[] {
  return [...groupJobsByDate(plantings, startDate, "harvestStart")].map(([date, jobs]) =>
    createPlannedNotification(
      toLocalInstant(addDays(date, -1), HARVEST_SOON_TIME),
      { kind: "harvestSoon", jobs },
      { date, plantingIds: listPlantingIds(jobs) },
    ),
  );
}
