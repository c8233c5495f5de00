import { countDaysBetween, getLaterDate, listDates, type LocalDate } from "@/domain/dates/localDate";
import { roundUp } from "@/domain/numbers/roundUp";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule, staysDarkUntilHarvest } from "@/domain/plantings/schedule";

const RACK_FORECAST_DAY_COUNT = 28;

export interface RackContext {
  today: LocalDate;
  /** One slot holds one tray of this size. */
  trayAreaRatio: number;
}

export interface RackDay {
  date: LocalDate;
  usedSlotCount: number;
}

/**
 * Returns the days under light: from lights-on through the first harvest day, or through the last delivery
 * in the harvest window. Uncut trays keep their slots today. Empty for a crop that stays dark.
 */
function listLitDates(planting: Planting, today: LocalDate): LocalDate[] {
  if (staysDarkUntilHarvest(planting.varietySnapshot)) return [];
  const { lightsOn, harvestStart, harvestEnd } = getSchedule(planting).dates;
  const isLit = planting.completedEvents.lightsOn !== undefined;
  const startDate = isLit ? today : getLaterDate(lightsOn, today);
  const endDate = planting.allocations
    .map((allocation) => allocation.deliveryDate)
    .filter((date) => date <= harvestEnd)
    .reduce(getLaterDate, getLaterDate(harvestStart, today));
  return listDates(startDate, countDaysBetween(startDate, endDate) + 1);
}

function sumSlotsByDate(plantings: readonly Planting[], context: RackContext): Map<LocalDate, number> {
  const slotsByDate = new Map<LocalDate, number>();
  for (const planting of plantings) {
    const slotCount = (countRemainingTrays(planting) * planting.trayAreaRatio) / context.trayAreaRatio;
    for (const date of listLitDates(planting, context.today)) {
      slotsByDate.set(date, (slotsByDate.get(date) ?? 0) + slotCount);
    }
  }
  return slotsByDate;
}

/** Returns RACK_FORECAST_DAY_COUNT days, starting today. */
export function forecastRackUsage(plantings: readonly Planting[], context: RackContext): RackDay[] {
  const slotsByDate = sumSlotsByDate(plantings, context);
  return listDates(context.today, RACK_FORECAST_DAY_COUNT).map((date) => ({
    date,
    usedSlotCount: roundUp(slotsByDate.get(date) ?? 0),
  }));
}

export function findPeakDay(days: readonly RackDay[]): RackDay {
  return days.reduce((peak, day) => (day.usedSlotCount > peak.usedSlotCount ? day : peak));
}

export function isOverCapacity(day: RackDay, slotCount: number | null): boolean {
  return slotCount !== null && day.usedSlotCount > slotCount;
}

/**
 * Returns the first day on which a draft is under light and the total exceeds `slotCount`. A draft replaces
 * the stored planting that has its id.
 */
export function findFirstDayOverCapacity(
  drafts: readonly Planting[],
  storedPlantings: readonly Planting[],
  slotCount: number,
  context: RackContext,
): RackDay | undefined {
  const draftIds = new Set(drafts.map((draft) => draft.id));
  const otherPlantings = storedPlantings.filter((planting) => !draftIds.has(planting.id));
  const slotsByDate = sumSlotsByDate([...otherPlantings, ...drafts], context);
  return [...sumSlotsByDate(drafts, context).keys()]
    .sort()
    .map((date) => ({ date, usedSlotCount: roundUp(slotsByDate.get(date) ?? 0) }))
    .find((day) => isOverCapacity(day, slotCount));
}
