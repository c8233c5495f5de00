import {
  addDays,
  compareDates,
  type LocalDate,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
} from "@/domain/dates/localDate";
import {
  createPlannedNotification,
  type NotifiedJob,
  type NotifiedJobs,
  type PlannedNotification,
} from "@/domain/notifications/plannedNotification";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { EventType, Planting } from "@/domain/plantings/planting";
import {
  findPendingEvent,
  getSchedule,
  listOverdueEvents,
  type ScheduleEvent,
} from "@/domain/plantings/schedule";

export const PRESOAK_REMINDER_TIME = "18:00";
export const HARVEST_SOON_TIME = "08:00";

const QUIET_START_TIME = "22:00";
const QUIET_END_TIME = "07:00";

type JobsByDate = Map<LocalDate, NotifiedJobs>;

function createNotifiedJob(planting: Planting, event: ScheduleEvent): NotifiedJob {
  return {
    eventId: event.id,
    plantingId: planting.id,
    action: event.action,
    varietyName: planting.varietySnapshot.name,
    trayCount: countRemainingTrays(planting),
    trayLabel: planting.trayLabel,
    presoakHours: planting.varietySnapshot.presoakHours,
  };
}

/** Groups the pending events from `startDate` on, of every type unless `type` is given. */
function groupJobsByDate(plantings: readonly Planting[], startDate: LocalDate, type?: EventType): JobsByDate {
  const jobsByDate: JobsByDate = new Map();
  for (const planting of plantings) {
    for (const event of getSchedule(planting).events) {
      if (!event.isPending || event.date < startDate || (type !== undefined && event.type !== type)) continue;
      const job = createNotifiedJob(planting, event);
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

/** Moves an instant from QUIET_START_TIME up to QUIET_END_TIME to the following QUIET_END_TIME. */
function deferPastQuietHours(instant: Date): Date {
  const date = toLocalDate(instant);
  const time = toLocalTime(instant);
  if (time >= QUIET_START_TIME) return toLocalInstant(addDays(date, 1), QUIET_END_TIME);
  return time < QUIET_END_TIME ? toLocalInstant(date, QUIET_END_TIME) : instant;
}

/** A logged presoak can move the plant event to a day whose digest has passed, so its end is announced. */
export function planDrainReminders(plantings: readonly Planting[]): PlannedNotification[] {
  const jobsByFireTimeMs = new Map<number, NotifiedJobs>();
  for (const planting of plantings) {
    if (planting.presoakEndsAt === undefined) continue;
    const event = findPendingEvent(planting, "plant");
    if (event === undefined) continue;
    const fireTime = deferPastQuietHours(new Date(planting.presoakEndsAt));
    // The plant event has since been moved to a later day, whose digest lists it.
    if (event.date > toLocalDate(fireTime)) continue;
    const otherJobs = jobsByFireTimeMs.get(fireTime.getTime()) ?? [];
    jobsByFireTimeMs.set(fireTime.getTime(), [createNotifiedJob(planting, event), ...otherJobs]);
  }
  return [...jobsByFireTimeMs].map(([fireTimeMs, jobs]) => {
    const fireTime = new Date(fireTimeMs);
    return createPlannedNotification(
      fireTime,
      { kind: "drainReminder", jobs },
      { date: toLocalDate(fireTime), plantingIds: listPlantingIds(jobs) },
    );
  });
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
