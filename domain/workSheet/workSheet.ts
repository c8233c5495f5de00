import type { DateRange } from "@/domain/calendar/periods";
import { listDates, type LocalDate } from "@/domain/dates/localDate";
import { compareJobs, type Job, listOverdueJobs, listOvernightSoakJobs } from "@/domain/workSheet/jobs";
import { addMissingLists, buildPackingLists, type PackingList } from "@/domain/workSheet/packingLists";
import type { WorkIndex } from "@/domain/workSheet/workIndex";

export interface WorkDay {
  date: LocalDate;
  /** Sorted, ready for `groupJobs`. */
  jobs: Job[];
  packingLists: PackingList[];
  germinatingVarietyNames: string[];
}

export interface WorkSheet {
  /** The overdue jobs that precede `days`. Empty unless `days` includes today. */
  overdueJobs: Job[];
  days: WorkDay[];
}

export function buildWorkDay(index: WorkIndex, date: LocalDate, includesReadyToCut: boolean): WorkDay {
  const { jobs, packingEntries, germinatingVarietyNames } = index.getEntries(date);
  return {
    date,
    jobs: jobs.filter((job) => includesReadyToCut || job.action !== "readyToCut").sort(compareJobs),
    packingLists: addMissingLists(
      buildPackingLists(packingEntries),
      index.customerNamesByDate.get(date) ?? [],
      date,
    ),
    germinatingVarietyNames: [...new Set(germinatingVarietyNames)].sort(),
  };
}

/**
 * Returns every day of `range`, empty ones included. Trays inside their harvest window are listed on one
 * day only: today, or the first day when `range` excludes today.
 */
export function buildWorkSheet(index: WorkIndex, range: DateRange, today: LocalDate): WorkSheet {
  const dates = listDates(range.startDate, range.dayCount);
  const includesToday = dates.includes(today);
  const readyToCutDate = includesToday ? today : range.startDate;
  const days = dates.map((date) => buildWorkDay(index, date, date === readyToCutDate));
  if (!includesToday) return { overdueJobs: [], days };

  const precedesRange = (job: Job): boolean => job.date < range.startDate;
  const soakJobs = listOvernightSoakJobs(index.openPlantings, today).filter(precedesRange);
  return {
    overdueJobs: listOverdueJobs(index.openPlantings, today).filter(precedesRange),
    days: days.map((day) =>
      day.date === today ? { ...day, jobs: day.jobs.concat(soakJobs).sort(compareJobs) } : day,
    ),
  };
}

export function hasWork(day: WorkDay): boolean {
  return day.jobs.length > 0 || day.packingLists.length > 0;
}

export function isWorkSheetEmpty({ overdueJobs, days }: WorkSheet): boolean {
  return overdueJobs.length === 0 && !days.some(hasWork);
}
