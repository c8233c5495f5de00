import { MAX_UNGROUPED_JOB_COUNT } from "@/domain/calendar/calendarGrid";
import type { LocalDate } from "@/domain/dates/localDate";
import type { ScheduleEvent } from "@/domain/plantings/schedule";
import { groupJobs, type JobGroup } from "@/domain/workSheet/jobGroups";
import { type Job, listCheckableEvents } from "@/domain/workSheet/jobs";
import type { PackingList } from "@/domain/workSheet/packingLists";
import { isWorkSheetEmpty, type WorkDay, type WorkSheet } from "@/domain/workSheet/workSheet";

/** More overdue jobs than this, of several plantings, are collapsed so that today's jobs stay on the screen. */
const MAX_VISIBLE_OVERDUE_COUNT = 2;

/** One row of the virtualized list. The `key` of an expandable row is its entry in `expandedKeys`. */
export type AgendaItem = { key: string } & (
  | {
      kind: "heading";
      /** null for the overdue section. */
      date: LocalDate | null;
      /** What "Mark all done" checks. Empty where it is not offered. */
      checkableEvents: ScheduleEvent[];
    }
  | { kind: "job"; job: Job; isNested: boolean }
  | { kind: "group"; group: JobGroup; isExpanded: boolean }
  | { kind: "overdueToggle" | "packingToggle"; count: number; isExpanded: boolean }
  | { kind: "packingList"; packingList: PackingList }
  | { kind: "germination"; varietyNames: string[] }
  | { kind: "watering"; trayCount: number }
  | { kind: "noJobs" }
);

export interface AgendaOptions {
  today: LocalDate;
  expandedKeys: ReadonlySet<string>;
  /** "workSheet" groups every day, and collapses neither the overdue jobs nor the packing lists. */
  layout: "calendar" | "workSheet";
  /** The trays to check and water today. */
  wateredTrayCount: number;
}

function createHeading(date: LocalDate | null, checkableJobs: readonly Job[]): AgendaItem {
  const events = listCheckableEvents(checkableJobs);
  const checkableEvents = checkableJobs.length > 1 ? events : [];
  return { kind: "heading", key: `${date ?? "overdue"}:heading`, date, checkableEvents };
}

function listJobItems(sectionKey: string, jobs: readonly Job[], options: AgendaOptions): AgendaItem[] {
  const createJobItem = (job: Job, isNested: boolean): AgendaItem => ({
    kind: "job",
    key: `${sectionKey}:${job.id}`,
    job,
    isNested,
  });
  if (options.layout === "calendar" && jobs.length <= MAX_UNGROUPED_JOB_COUNT) {
    return jobs.map((job) => createJobItem(job, false));
  }
  return groupJobs(jobs).flatMap((group): AgendaItem[] => {
    const key = `${sectionKey}:${group.key}`;
    const isExpanded = group.jobs.length > 1 && options.expandedKeys.has(key);
    const jobItems = isExpanded ? group.jobs.map((job) => createJobItem(job, true)) : [];
    return [{ kind: "group", key, group, isExpanded }, ...jobItems];
  });
}

function listOverdueItems(jobs: readonly Job[], options: AgendaOptions): AgendaItem[] {
  if (jobs.length === 0) return [];
  const heading = createHeading(null, jobs);
  const plantingCount = new Set(jobs.map((job) => job.event.plantingId)).size;
  if (options.layout === "workSheet" || plantingCount === 1 || jobs.length <= MAX_VISIBLE_OVERDUE_COUNT) {
    return [heading, ...listJobItems("overdue", jobs, options)];
  }
  const key = "overdue:toggle";
  const isExpanded = options.expandedKeys.has(key);
  const toggle: AgendaItem = { kind: "overdueToggle", key, count: jobs.length, isExpanded };
  return isExpanded ? [toggle, heading, ...listJobItems("overdue", jobs, options)] : [toggle];
}

function listPackingItems({ date, packingLists }: WorkDay, options: AgendaOptions): AgendaItem[] {
  const items = packingLists.map((packingList): AgendaItem => ({
    kind: "packingList",
    key: `${date}:packing:${packingList.deliveryDate}:${packingList.customerName}`,
    packingList,
  }));
  if (items.length === 0 || options.layout === "workSheet") return items;
  const key = `${date}:packing`;
  const isExpanded = options.expandedKeys.has(key);
  const count = new Set(packingLists.map((list) => list.customerName)).size;
  return [{ kind: "packingToggle", key, count, isExpanded }, ...(isExpanded ? items : [])];
}

function listDayItems(day: WorkDay, isFirstDay: boolean, options: AgendaOptions): AgendaItem[] {
  const { date, jobs, germinatingVarietyNames: varietyNames } = day;
  const { today, wateredTrayCount } = options;
  const jobItems = listJobItems(date, jobs, options);
  const packingItems = listPackingItems(day, options);
  const items = [
    createHeading(date, isFirstDay || date <= today ? jobs : []),
    // The calendar's one collapsed packing row would be hard to find below a busy day's jobs.
    ...(options.layout === "calendar" ? packingItems.concat(jobItems) : jobItems.concat(packingItems)),
  ];
  if (varietyNames.length > 0) items.push({ kind: "germination", key: `${date}:germination`, varietyNames });
  if (date === today && wateredTrayCount > 0) {
    items.push({ kind: "watering", key: `${date}:watering`, trayCount: wateredTrayCount });
  }
  return items.length > 1 ? items : [...items, { kind: "noJobs", key: `${date}:noJobs` }];
}

/** Returns no items for a work sheet without any work. */
export function listAgendaItems(workSheet: WorkSheet, options: AgendaOptions): AgendaItem[] {
  if (options.layout === "workSheet" && isWorkSheetEmpty(workSheet)) return [];
  const { overdueJobs, days } = workSheet;
  const dayItems = days.flatMap((day, index) => listDayItems(day, index === 0, options));
  return listOverdueItems(overdueJobs, options).concat(dayItems);
}
