import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from "@/domain/dates/localDate";
import type { CheckableEventType, Planting } from "@/domain/plantings/planting";
import { calculateBaseDates, getSchedule, isCheckableEventType } from "@/domain/plantings/schedule";

function checkEventOnDate(
  planting: Planting,
  type: CheckableEventType,
  date: LocalDate,
  today: LocalDate,
): Planting {
  const checked = { ...planting, completedEvents: { ...planting.completedEvents, [type]: date } };
  if (type !== "presoak") return checked;
  return { ...checked, presoakStartedAt: planting.presoakStartedAt ?? getEarlierDate(date, today) };
}

/** Checking the presoak event also records the soak. No date moves. */
export function checkEvent(planting: Planting, type: CheckableEventType, today: LocalDate): Planting {
  return checkEventOnDate(planting, type, getSchedule(planting).dates[type], today);
}

export function uncheckEvent(planting: Planting, type: CheckableEventType): Planting {
  const unchecked = { ...planting, completedEvents: { ...planting.completedEvents, [type]: undefined } };
  return type === "presoak"
    ? { ...unchecked, presoakStartedAt: undefined, presoakEndsAt: undefined }
    : unchecked;
}

/** Checks each open event dated before `today`, except the harvest events. */
export function checkPastEvents(planting: Planting, today: LocalDate): Planting {
  let checked = planting;
  for (const { type, date, done } of getSchedule(planting).events) {
    if (!done && date < today && isCheckableEventType(type))
      checked = checkEventOnDate(checked, type, date, today);
  }
  return checked;
}

/** Moves the schedule so that the tray is planted on `today`, and checks the plant event. */
export function recordPlantedToday(planting: Planting, today: LocalDate): Planting {
  const { presoak } = planting.completedEvents;
  const completedEvents = {
    ...planting.completedEvents,
    presoak: presoak === undefined ? undefined : getEarlierDate(presoak, today),
    plant: today,
  };
  return { ...planting, plantDate: today, completedEvents };
}

const SHIFTABLE_EVENT_TYPES = ["unstack", "lightsOn", "harvestStart", "harvestEnd"] as const;

/** Moves each open event after planting by `dayCount` days, but never before the step that precedes it. */
export function shiftOpenEvents(planting: Planting, dayCount: number): Planting {
  const { dates, events } = getSchedule(planting);
  const baseDates = calculateBaseDates(planting.plantDate, planting.varietySnapshot);
  const lastDoneType = events.findLast((event) => event.done)?.type;
  const firstOpenIndex = SHIFTABLE_EVENT_TYPES.findIndex((type) => type === lastDoneType) + 1;

  const eventOffsetDays = { ...planting.eventOffsetDays };
  let precedingDate = dates[SHIFTABLE_EVENT_TYPES[firstOpenIndex - 1] ?? "plant"];
  for (const type of SHIFTABLE_EVENT_TYPES.slice(firstOpenIndex)) {
    precedingDate = getLaterDate(addDays(dates[type], dayCount), precedingDate);
    eventOffsetDays[type] = countDaysBetween(baseDates[type], precedingDate);
  }
  return { ...planting, eventOffsetDays };
}

/** Whether `shiftOpenEvents` would move the next harvest event. */
export function canShiftOpenEvents(planting: Planting, dayCount: number): boolean {
  const type = planting.harvests.length > 0 ? "harvestEnd" : "harvestStart";
  return getSchedule(shiftOpenEvents(planting, dayCount)).dates[type] !== getSchedule(planting).dates[type];
}
