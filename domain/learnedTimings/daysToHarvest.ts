import { countDaysBetween, type LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { MAX_DAY_COUNT } from "@/domain/varieties/variety";

export function isHarvestDateAssumed({ harvests }: Planting, harvestDate: LocalDate): boolean {
  return harvests.some(({ date, assumedDate }) => date === harvestDate && assumedDate === date);
}

/**
 * Undefined when an import assumed `harvestDate`, and outside 1 to MAX_DAY_COUNT days, which means that one of
 * the dates was mistyped.
 */
export function countDaysToHarvest(planting: Planting, harvestDate: LocalDate): number | undefined {
  if (isHarvestDateAssumed(planting, harvestDate)) return undefined;
  const dayCount = countDaysBetween(planting.plantDate, harvestDate);
  return dayCount >= 1 && dayCount <= MAX_DAY_COUNT ? dayCount : undefined;
}

/** For an even count, returns the higher of the two middle values, so that the result is a whole day. */
export function getUpperMedian(values: readonly number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
