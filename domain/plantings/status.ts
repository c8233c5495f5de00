import { countDaysBetween, type LocalDate } from "@/domain/dates/localDate";
import { clamp } from "@/domain/numbers/arithmetic";
import { isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getSowingDate } from "@/domain/plantings/presoak";
import { findPendingEvent, getSchedule, staysDarkUntilHarvest } from "@/domain/plantings/schedule";
import type { Stage } from "@/domain/plantings/stage";

export const PLANTING_STATUSES = [
  "planned",
  "presoaking",
  "growing",
  "harvestReady",
  "harvested",
  "discarded",
] as const;

export type PlantingStatus = (typeof PLANTING_STATUSES)[number];

export function getStatus(planting: Planting, today: LocalDate): PlantingStatus {
  if (isFinished(planting)) return planting.harvests.length > 0 ? "harvested" : "discarded";

  const { dates } = getSchedule(planting);
  if (today >= dates.harvestStart) return "harvestReady";
  if (planting.completedEvents.plant !== undefined) return "growing";
  if (planting.presoakStartedAt !== undefined && today <= dates.plant) return "presoaking";
  return today >= dates.plant ? "growing" : "planned";
}

/** Whether trays are still uncut after the last day of the harvest window. */
export function isOverdue(planting: Planting, today: LocalDate): boolean {
  return !isFinished(planting) && today > getSchedule(planting).dates.harvestEnd;
}

/** After its sowing date an unchecked tray counts as sown, because checking steps is optional. */
export function isAwaitingSowing(planting: Planting, today: LocalDate): boolean {
  return findPendingEvent(planting, "plant") !== undefined && today <= getSowingDate(planting);
}

function getGrowingStage(planting: Planting, today: LocalDate): Stage {
  if (isAwaitingSowing(planting, today))
    return planting.presoakStartedAt === undefined ? "planned" : "presoak";

  const { dates } = getSchedule(planting);
  const { completedEvents, varietySnapshot } = planting;
  const isLit = completedEvents.lightsOn !== undefined || today >= dates.lightsOn;
  if (isLit && !staysDarkUntilHarvest(varietySnapshot)) return "light";

  const isUnstacked = completedEvents.unstack !== undefined || today >= dates.unstack;
  if (varietySnapshot.stackDays > 0 && !isUnstacked) return "stack";
  return varietySnapshot.stackDays + varietySnapshot.blackoutDays > 0 ? "blackout" : "light";
}

export function getStage(planting: Planting, today: LocalDate): Stage {
  const status = getStatus(planting, today);
  switch (status) {
    case "presoaking":
      return "presoak";
    case "growing":
      return getGrowingStage(planting, today);
    case "harvestReady":
      return "harvest";
    default:
      return status;
  }
}

/** Returns the days since the planting date, which is day 0. Negative before it. */
export function getGrowthDay(planting: Planting, today: LocalDate): number {
  return countDaysBetween(planting.plantDate, today);
}

/** Returns the elapsed fraction, 0 to 1, of the days from planting to the start of the harvest. */
export function getGrowthProgress(planting: Planting, today: LocalDate): number {
  const totalDays = countDaysBetween(planting.plantDate, getSchedule(planting).dates.harvestStart);
  return clamp(getGrowthDay(planting, today) / Math.max(totalDays, 1), 0, 1);
}

/** Whether no seed has been soaked or sown. A past `plantDate` counts as sown, because checking steps is optional. */
export function isUnsown(planting: Planting, today: LocalDate): boolean {
  return (
    planting.plantDate >= today &&
    planting.presoakStartedAt === undefined &&
    Object.values<LocalDate | undefined>(planting.completedEvents).every((date) => date === undefined) &&
    planting.harvests.length + planting.losses.length === 0
  );
}
