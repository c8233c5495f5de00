import { addDays, countDaysBetween, listDates, type LocalDate } from "@/domain/dates/localDate";
import { countRemainingTrays, countTraysOnDate, isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getSowingDate } from "@/domain/plantings/presoak";
import {
  getSchedule,
  isCheckableEventType,
  listOverdueEvents,
  type ScheduleEvent,
  type StepAction,
} from "@/domain/plantings/schedule";
import { compareText } from "@/domain/text/compareText";

/** "readyToCut" is a later day of an open harvest window, and "harvested" is a recorded cut. */
export type JobAction = StepAction | "readyToCut" | "harvested";

/** One planting's work on one day. It holds values only, so that equal jobs compare as deeply equal. */
export interface Job {
  id: string;
  date: LocalDate;
  action: JobAction;
  /** The event that the job's checkbox toggles. */
  event: ScheduleEvent;
  varietyId: string;
  varietyName: string;
  trayLabel: string;
  trayCount: number;
  /** 0 unless the job uses seed. */
  seedGrams: number;
  /** The last day of the harvest window, for an open harvest job before that day. */
  harvestEndDate?: LocalDate;
  /** The instant to drain the seed, for an open plant job after a timed soak. */
  presoakEndsAt?: string;
}

const ACTION_ORDER: Record<JobAction, number> = {
  harvestEnd: 0,
  harvestStart: 1,
  readyToCut: 1,
  harvested: 2,
  presoak: 3,
  plantAndStack: 4,
  plantAndCover: 5,
  plantUnderLight: 6,
  unstack: 7,
  unstackAndLight: 8,
  lightsOn: 9,
};

/** Orders by action, variety, date and tray label. Checking a job does not change its position. */
export function compareJobs(first: Job, second: Job): number {
  return (
    ACTION_ORDER[first.action] - ACTION_ORDER[second.action] ||
    compareText(first.varietyName, second.varietyName) ||
    compareText(first.date, second.date) ||
    compareText(first.trayLabel, second.trayLabel) ||
    compareText(first.id, second.id)
  );
}

function createJob(planting: Planting, event: ScheduleEvent): Job {
  const trayCount = event.done ? countTraysOnDate(planting, event.date) : countRemainingTrays(planting);
  const usesSeed = event.type === "presoak" || event.type === "plant";
  return {
    id: event.id,
    date: event.date,
    action: event.action,
    event,
    varietyId: planting.varietyId,
    varietyName: planting.varietySnapshot.name,
    trayLabel: planting.trayLabel,
    trayCount,
    seedGrams: usesSeed ? planting.seedGramsPerTray * trayCount : 0,
    presoakEndsAt: event.type === "plant" && !event.done ? planting.presoakEndsAt : undefined,
  };
}

/** Returns one job for each day of the harvest window while trays remain. */
function listOpenHarvestJobs(planting: Planting): Job[] {
  if (isFinished(planting)) return [];
  const { dates, events } = getSchedule(planting);
  const openEvents = events.filter((event) => !isCheckableEventType(event.type) && !event.done);
  const [nextEvent] = openEvents;
  if (nextEvent === undefined) return [];

  const dayCount = countDaysBetween(dates.harvestStart, addDays(dates.harvestEnd, 1));
  return listDates(dates.harvestStart, dayCount).map((date) => {
    const event = openEvents.find((openEvent) => openEvent.date === date);
    const job = createJob(planting, event ?? nextEvent);
    if (date < dates.harvestEnd) job.harvestEndDate = dates.harvestEnd;
    return event ? job : { ...job, id: `${planting.id}:readyToCut:${date}`, date, action: "readyToCut" };
  });
}

function listRecordedHarvestJobs(planting: Planting): Job[] {
  const event = getSchedule(planting).events.find(({ type }) => type === "harvestStart");
  if (event === undefined) return [];
  return planting.harvests.map(({ id, date, trayCount }) => ({
    // The event's date selects the cut that the checkbox opens.
    ...createJob(planting, { ...event, date }),
    id: `${planting.id}:harvested:${id}`,
    action: "harvested",
    trayCount,
  }));
}

/** Returns the done and the open jobs. An open step that precedes a done one is no longer a job. */
export function listJobs(planting: Planting): Job[] {
  const stepJobs = getSchedule(planting)
    .events.filter((event) => isCheckableEventType(event.type) && (event.done || event.isPending))
    .map((event) => createJob(planting, event));
  return stepJobs.concat(listRecordedHarvestJobs(planting), listOpenHarvestJobs(planting));
}

function listPastOpenJobs(openPlantings: readonly Planting[], today: LocalDate): Job[] {
  return openPlantings.flatMap((planting) =>
    listOverdueEvents(planting, today).map((event) => createJob(planting, event)),
  );
}

export function listOverdueJobs(openPlantings: readonly Planting[], today: LocalDate): Job[] {
  return listPastOpenJobs(openPlantings, today)
    .filter((job) => isJobOverdue(job, today))
    .sort(compareJobs);
}

/** Returns the plant jobs that are dated before `today` but due on it, because their soak ran overnight. */
export function listOvernightSoakJobs(openPlantings: readonly Planting[], today: LocalDate): Job[] {
  return listPastOpenJobs(openPlantings, today).filter((job) => !isJobOverdue(job, today));
}

export function isJobOverdue({ event, date, harvestEndDate, presoakEndsAt }: Job, today: LocalDate): boolean {
  return (
    !event.done && harvestEndDate === undefined && getSowingDate({ plantDate: date, presoakEndsAt }) < today
  );
}

/** Returns the events that a bulk check completes: the open ones, except harvests. */
export function listCheckableEvents(jobs: readonly Job[]): ScheduleEvent[] {
  return jobs.map((job) => job.event).filter((event) => !event.done && isCheckableEventType(event.type));
}
