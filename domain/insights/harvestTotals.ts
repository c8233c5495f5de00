import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayNumber,
  type LocalDate,
} from "@/domain/dates/localDate";
import type { WeekRange } from "@/domain/insights/period";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Planting } from "@/domain/plantings/planting";

const MAX_BUCKET_COUNT = 52;

interface HarvestBucket {
  startDate: LocalDate;
  grams: number;
  /** A tray that is cut twice counts twice. */
  trayCount: number;
}

export interface HarvestTotals {
  /** Oldest first. The last one contains today. */
  buckets: HarvestBucket[];
  /** Above 1 only when the range has more than MAX_BUCKET_COUNT weeks. */
  weeksPerBucket: number;
  grams: number;
  trayCount: number;
  /** The plantings with a cut, weighed or not. */
  plantingCount: number;
  weighedPlantingCount: number;
}

/** `plantings` must be restricted to `range`. Second cuts count. */
export function calculateHarvestTotals(plantings: readonly Planting[], range: WeekRange): HarvestTotals {
  const weekCount = (countDaysBetween(range.startDate, range.endDate) + 1) / DAYS_PER_WEEK;
  const weeksPerBucket = Math.ceil(weekCount / MAX_BUCKET_COUNT);
  const bucketCount = Math.ceil(weekCount / weeksPerBucket);
  const daysPerBucket = weeksPerBucket * DAYS_PER_WEEK;
  const startDate = addDays(range.endDate, 1 - bucketCount * daysPerBucket);
  const startDayNumber = getDayNumber(startDate);
  const buckets = Array.from({ length: bucketCount }, (_, index) => ({
    startDate: addDays(startDate, index * daysPerBucket),
    grams: 0,
    trayCount: 0,
  }));

  let plantingCount = 0;
  let weighedPlantingCount = 0;
  for (const { harvests } of plantings) {
    let isWeighed = false;
    for (const { date, grams, trayCount } of harvests) {
      const bucket = buckets[Math.floor((getDayNumber(date) - startDayNumber) / daysPerBucket)];
      if (bucket === undefined) throw new RangeError(`A harvest date must be within range, received ${date}`);
      bucket.grams += grams ?? 0;
      bucket.trayCount += trayCount;
      isWeighed ||= grams !== undefined;
    }
    if (harvests.length > 0) plantingCount += 1;
    if (isWeighed) weighedPlantingCount += 1;
  }

  return {
    buckets,
    weeksPerBucket,
    grams: sumBy(buckets, (bucket) => bucket.grams),
    trayCount: sumBy(buckets, (bucket) => bucket.trayCount),
    plantingCount,
    weighedPlantingCount,
  };
}
