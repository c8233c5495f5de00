import { countDaysBetween, type LocalDate } from "@/domain/dates/localDate";
import { isFinished } from "@/domain/plantings/harvests";
import { canRecordHarvest, getFinishDate } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { canStartPresoak, getSowingDate } from "@/domain/plantings/presoak";
import {
  findPendingEvent,
  getSchedule,
  listOverdueEvents,
  type ScheduleEvent,
} from "@/domain/plantings/schedule";
import { getGrowthDay, isAwaitingSowing } from "@/domain/plantings/status";

export type Headline =
  | { type: "finished"; date: LocalDate }
  | { type: "plantIn" | "readyIn" | "overdue"; dayCount: number }
  | { type: "cutBy"; date: LocalDate }
  | { type: "plantToday" | "lastDay" };

/** Returns the one fact that says where the planting stands on `today`. */
export function getHeadline(planting: Planting, today: LocalDate): Headline {
  if (isFinished(planting)) return { type: "finished", date: getFinishDate(planting) };
  if (today < planting.plantDate || isAwaitingSowing(planting, today)) {
    const dayCount = countDaysBetween(today, getSowingDate(planting));
    return dayCount > 0 ? { type: "plantIn", dayCount } : { type: "plantToday" };
  }

  const { harvestStart, harvestEnd } = getSchedule(planting).dates;
  if (today < harvestStart) return { type: "readyIn", dayCount: countDaysBetween(today, harvestStart) };
  if (today > harvestEnd) return { type: "overdue", dayCount: countDaysBetween(harvestEnd, today) };
  return today === harvestEnd ? { type: "lastDay" } : { type: "cutBy", date: harvestEnd };
}

export type MainAction =
  { type: "startPresoak" | "markHarvested" | "plantAgain" } | { type: "markPlanted"; event: ScheduleEvent };

/** An open harvest window takes precedence over unchecked steps, because checking steps is optional. */
export function getMainAction(planting: Planting, today: LocalDate): MainAction {
  if (isFinished(planting)) return { type: "plantAgain" };
  if (today >= getSchedule(planting).dates.harvestStart) return { type: "markHarvested" };
  if (today <= planting.plantDate && canStartPresoak(planting)) return { type: "startPresoak" };
  const event = findPendingEvent(planting, "plant");
  if (event) return { type: "markPlanted", event };
  return { type: canRecordHarvest(planting, today) ? "markHarvested" : "plantAgain" };
}

/** Skipping deletes without a confirmation, so it is offered only until the trays are planted. */
export function canSkipPlanting(planting: Planting, today: LocalDate): boolean {
  return (
    planting.seriesId !== undefined &&
    planting.plantDate >= today &&
    findPendingEvent(planting, "plant") !== undefined
  );
}

/** Returns the elapsed fraction of the days between lights-on and the start of the harvest. */
export function getLightProgress(planting: Planting, today: LocalDate): number {
  const { lightsOn, harvestStart } = getSchedule(planting).dates;
  return countDaysBetween(lightsOn, today) / Math.max(countDaysBetween(lightsOn, harvestStart), 1);
}

/** Returns a different one of `tips` on each day. */
export function getDailyTip(
  tips: readonly string[],
  planting: Planting,
  today: LocalDate,
): string | undefined {
  return isFinished(planting) ? undefined : tips[Math.max(getGrowthDay(planting, today), 0) % tips.length];
}

export type TimelineEntry =
  { type: "event"; event: ScheduleEvent; isLate: boolean } | { type: "germination"; date: LocalDate };

/** Returns the events, with the germination marker before the first step that is not earlier than it. */
export function listTimelineEntries(planting: Planting, today: LocalDate): TimelineEntry[] {
  const { events, germinationDate } = getSchedule(planting);
  const overdueEvents = listOverdueEvents(planting, today).filter(
    (event) => event.type !== "plant" || !isAwaitingSowing(planting, today),
  );
  const entries = events.map((event): TimelineEntry => ({
    type: "event",
    event,
    isLate: overdueEvents.includes(event),
  }));
  const markerIndex = events.findIndex(
    ({ type, date }) => type !== "presoak" && type !== "plant" && date >= germinationDate,
  );
  if (markerIndex > 0) entries.splice(markerIndex, 0, { type: "germination", date: germinationDate });
  return entries;
}

/** Returns the harvest event that "One more day" and "One day less" move first. */
export function getNextHarvestEvent(planting: Planting): ScheduleEvent | undefined {
  return getSchedule(planting).events.find(
    ({ type, done }) => !done && (type === "harvestStart" || type === "harvestEnd"),
  );
}
