import { countDaysBetween, type LocalDate } from "@/domain/dates/localDate";
import { MAX_DAY_COUNT } from "@/domain/varieties/variety";

/** Undefined outside 1 to MAX_DAY_COUNT days, which means that one of the dates was mistyped. */
export function countDaysToHarvest(plantDate: LocalDate, firstHarvestDate: LocalDate): number | undefined {
  const dayCount = countDaysBetween(plantDate, firstHarvestDate);
  return dayCount >= 1 && dayCount <= MAX_DAY_COUNT ? dayCount : undefined;
}

/** For an even count, returns the higher of the two middle values, so that the result is a whole day. */
export function getUpperMedian(values: readonly number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
