import type { WeekRange } from "@/domain/insights/period";
import { countDaysToHarvest, getUpperMedian } from "@/domain/learnedTimings/daysToHarvest";
import { getFirstHarvestDate } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import type { Timings } from "@/domain/varieties/variety";

export interface HarvestTiming {
  /** From the planting date to the first cut. */
  medianDays: number;
  plantingCount: number;
}

/** Counts the plantings that were first cut in `range`, so `plantings` must still have all their harvests. */
export function calculateHarvestTiming(
  plantings: readonly Planting[],
  range: WeekRange,
): HarvestTiming | undefined {
  const dayCounts: number[] = [];
  for (const planting of plantings) {
    const date = getFirstHarvestDate(planting);
    if (date === undefined || date < range.startDate || date > range.endDate) continue;
    const dayCount = countDaysToHarvest(planting, date);
    if (dayCount !== undefined) dayCounts.push(dayCount);
  }
  const medianDays = getUpperMedian(dayCounts);
  return medianDays === undefined ? undefined : { medianDays, plantingCount: dayCounts.length };
}

/** Negative before the harvest window, 0 inside it, and positive after it. */
export function countDaysOutsideWindow(
  dayCount: number,
  { harvestMinDays, harvestMaxDays }: Timings,
): number {
  return Math.min(dayCount - harvestMinDays, 0) + Math.max(dayCount - harvestMaxDays, 0);
}
