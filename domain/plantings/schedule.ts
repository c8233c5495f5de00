import { memoize } from "@/domain/collections/memoize";
import { addDays, getEarlierDate, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { getFirstHarvestDate, isFinished } from "@/domain/plantings/harvests";
import {
  type CheckableEventType,
  EVENT_TYPES,
  type EventType,
  type Planting,
} from "@/domain/plantings/planting";
import type { Timings } from "@/domain/varieties/variety";

/** What the grower does at an event. It selects the event's wording, icon and color. */
export type StepAction =
  | "presoak"
  | "plantAndStack"
  | "plantAndCover"
  | "plantUnderLight"
  | "unstack"
  | "unstackAndLight"
  | "lightsOn"
  | "harvestStart"
  | "harvestEnd";

export interface ScheduleEvent {
  id: string;
  plantingId: string;
  type: EventType;
  action: StepAction;
  date: LocalDate;
  done: boolean;
  /** Whether the event is still a job: it is not done, and no later event is done. */
  isPending: boolean;
}

export type EventDates = Record<EventType, LocalDate>;

export interface Schedule {
  /** Has a date for every type, including those without an event. */
  dates: EventDates;
  germinationDate: LocalDate;
  /** In order. Omits steps with nothing to do, and the open events of a finished planting. */
  events: ScheduleEvent[];
}

/** The schedule formula, before checks and day offsets. */
export function calculateBaseDates(plantDate: LocalDate, timings: Timings): EventDates {
  return {
    presoak: addDays(plantDate, -1),
    plant: plantDate,
    unstack: addDays(plantDate, timings.stackDays),
    lightsOn: addDays(plantDate, timings.stackDays + timings.blackoutDays),
    harvestStart: addDays(plantDate, timings.harvestMinDays),
    harvestEnd: addDays(plantDate, timings.harvestMaxDays),
  };
}

export function staysDarkUntilHarvest(timings: Timings): boolean {
  const coveredDays = timings.stackDays + timings.blackoutDays;
  return coveredDays > 0 && coveredDays >= timings.harvestMinDays;
}

export function isCheckableEventType(type: EventType): type is CheckableEventType {
  return type !== "harvestStart" && type !== "harvestEnd";
}

/** Returns null when there is nothing to do at `type`. */
function getStepAction(type: EventType, planting: Planting, dates: EventDates): StepAction | null {
  const timings = planting.varietySnapshot;
  const { presoakHours, stackDays, blackoutDays } = timings;
  switch (type) {
    case "presoak":
      return presoakHours > 0 ? "presoak" : null;
    case "plant":
      if (stackDays > 0) return "plantAndStack";
      return blackoutDays > 0 ? "plantAndCover" : "plantUnderLight";
    case "unstack":
      return stackDays > 0 && (blackoutDays > 0 || staysDarkUntilHarvest(timings)) ? "unstack" : null;
    case "lightsOn":
      if (stackDays + blackoutDays === 0 || staysDarkUntilHarvest(timings)) return null;
      return blackoutDays > 0 ? "lightsOn" : "unstackAndLight";
    case "harvestStart":
      return "harvestStart";
    case "harvestEnd":
      return dates.harvestEnd > dates.harvestStart || planting.harvests.length > 0 ? "harvestEnd" : null;
  }
}

const REVERSED_EVENT_TYPES = [...EVENT_TYPES].reverse();

/** A done event keeps its date. An open one stays between the done events around it. */
function calculateDates(planting: Planting, doneDates: Partial<EventDates>): EventDates {
  const dates = calculateBaseDates(planting.plantDate, planting.varietySnapshot);
  const offsetDays: Partial<Record<EventType, number>> = planting.eventOffsetDays ?? {};

  let precedingDate = doneDates.presoak ?? dates.presoak;
  for (const type of EVENT_TYPES) {
    dates[type] = doneDates[type] ?? getLaterDate(addDays(dates[type], offsetDays[type] ?? 0), precedingDate);
    precedingDate = dates[type];
  }

  let followingDate = dates.harvestEnd;
  for (const type of REVERSED_EVENT_TYPES) {
    dates[type] = doneDates[type] ?? getEarlierDate(dates[type], followingDate);
    followingDate = dates[type];
  }
  return dates;
}

function buildSchedule(planting: Planting): Schedule {
  const doneDates: Partial<EventDates> = {
    ...planting.completedEvents,
    harvestStart: getFirstHarvestDate(planting),
  };
  const dates = calculateDates(planting, doneDates);
  const lastDoneIndex = EVENT_TYPES.findLastIndex((type) => doneDates[type] !== undefined);
  const hidesOpenEvents = isFinished(planting);

  const events: ScheduleEvent[] = [];
  EVENT_TYPES.forEach((type, index) => {
    const action = getStepAction(type, planting, dates);
    const done = doneDates[type] !== undefined;
    if (action === null || (hidesOpenEvents && !done)) return;
    const id = `${planting.id}:${type}`;
    events.push({
      id,
      plantingId: planting.id,
      type,
      action,
      date: dates[type],
      done,
      isPending: index > lastDoneIndex,
    });
  });

  const germinationDate = addDays(planting.plantDate, planting.varietySnapshot.germinationDays);
  return { dates, germinationDate, events };
}

/** Memoized by the identity of `planting`, so an unchanged planting keeps its event objects. */
export const getSchedule = memoize(buildSchedule, new WeakMap<Planting, Schedule>());

export function findPendingEvent(planting: Planting, type: EventType): ScheduleEvent | undefined {
  return getSchedule(planting).events.find((event) => event.type === type && event.isPending);
}

/** An open harvest window is not overdue. After it closes, only its last event is. */
export function listOverdueEvents(planting: Planting, today: LocalDate): ScheduleEvent[] {
  const { events } = getSchedule(planting);
  return events.filter(
    (event) =>
      event.isPending && event.date < today && (event.type !== "harvestStart" || event === events.at(-1)),
  );
}
