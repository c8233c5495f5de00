import { ICalCalendar } from "ical-generator";

import { addDays, type LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { compareJobs, type Job, listJobs } from "@/domain/workSheet/jobs";

/** Sequence numbers count seconds from here, which keeps them within the format's 32 bits. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** Returns each open step from `today` on. A harvest window gives its first and last day only. */
export function listUpcomingJobs(openPlantings: readonly Planting[], today: LocalDate): Job[] {
  return openPlantings
    .flatMap(listJobs)
    .filter((job) => job.id === job.event.id && !job.event.done && job.date >= today)
    .sort(compareJobs);
}

interface CalendarOptions {
  name: string;
  now: Date;
  describeJob: (job: Job) => { summary: string; description: string };
}

/** An event keeps its UID when its date moves, and a later export has a higher SEQUENCE, so it replaces the event. */
export function serializeJobCalendar(
  jobs: readonly Job[],
  { name, now, describeJob }: CalendarOptions,
): string {
  const sequence = Math.max(Math.floor((now.getTime() - SEQUENCE_EPOCH_MS) / 1000), 0);
  const events = jobs.map((job) => ({
    ...describeJob(job),
    id: `${job.id}@traylight`,
    allDay: true,
    // The library parses and prints a date string in UTC, so the day is the same in every time zone.
    start: job.date,
    end: addDays(job.date, 1),
    stamp: now,
    sequence,
  }));
  return `${new ICalCalendar({ name, prodId: { company: name, product: name }, events }).toString()}\r\n`;
}
