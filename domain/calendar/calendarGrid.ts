import { type DateRange, listWeeks } from "@/domain/calendar/periods";
import type { LocalDate } from "@/domain/dates/localDate";
import { compareJobs, isJobOverdue, type Job, type JobAction } from "@/domain/workSheet/jobs";
import type { WorkIndex } from "@/domain/workSheet/workIndex";

/** With more jobs than this, a day's jobs are grouped, and its accessible label only counts them. */
export const MAX_UNGROUPED_JOB_COUNT = 5;

export interface GridDay {
  date: LocalDate;
  jobCount: number;
  /** The distinct actions of the day's jobs. */
  actions: JobAction[];
  /** Empty above MAX_UNGROUPED_JOB_COUNT jobs. */
  namedJobs: Pick<Job, "action" | "varietyName">[];
  hasOverdueJob: boolean;
  hasPackingList: boolean;
}

function buildGridDay(index: WorkIndex, date: LocalDate, today: LocalDate): GridDay {
  const { jobs, packingEntries } = index.getEntries(date);
  const namedJobs = jobs.length > MAX_UNGROUPED_JOB_COUNT ? [] : [...jobs].sort(compareJobs);
  return {
    date,
    jobCount: jobs.length,
    actions: [...new Set(jobs.map((job) => job.action))].sort(),
    namedJobs: namedJobs.map(({ action, varietyName }) => ({ action, varietyName })),
    hasOverdueJob: jobs.some((job) => isJobOverdue(job, today)),
    hasPackingList: packingEntries.length > 0 || index.customerNamesByDate.has(date),
  };
}

/** Returns rows of seven days, with null for each cell outside `range`. */
export function buildCalendarGrid(
  index: WorkIndex,
  range: DateRange,
  firstWeekday: number,
  today: LocalDate,
): (GridDay | null)[][] {
  return listWeeks(range, firstWeekday).map((week) =>
    week.map((date) => (date === null ? null : buildGridDay(index, date, today))),
  );
}
