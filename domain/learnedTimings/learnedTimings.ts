import { addDays, compareDates, type LocalDate } from "@/domain/dates/localDate";
import { countDaysToHarvest, getUpperMedian } from "@/domain/learnedTimings/daysToHarvest";
import { getFirstHarvestDate } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { staysDarkUntilHarvest } from "@/domain/plantings/schedule";
import { MAX_DAY_COUNT, pickTimings, type Timings } from "@/domain/varieties/variety";

const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 5;
const MAX_SAMPLE_AGE_DAYS = 120;

export interface TimingSuggestion {
  /** The harvests that the median is taken from. */
  sampleCount: number;
  /** `harvestMinDays` is the median. */
  timings: Timings;
}

/** Returns the days from planting to the first cut for the latest harvests, newest first. */
export function listRecentDaysToHarvest(plantings: readonly Planting[], today: LocalDate): number[] {
  const minimumDate = addDays(today, -MAX_SAMPLE_AGE_DAYS);
  const samples: { date: LocalDate; dayCount: number }[] = [];
  for (const planting of plantings) {
    const date = getFirstHarvestDate(planting);
    if (date === undefined || date < minimumDate) continue;
    const dayCount = countDaysToHarvest(planting, date);
    if (dayCount !== undefined) samples.push({ date, dayCount });
  }
  return samples
    .sort((first, second) => compareDates(second.date, first.date))
    .slice(0, MAX_SAMPLE_COUNT)
    .map((sample) => sample.dayCount);
}

/** Keeps the window's length. The covered days change only to end by `harvestMinDays`, or to stay dark until it. */
function moveHarvestWindow(timings: Timings, harvestMinDays: number): Timings {
  const stackDays = Math.min(timings.stackDays, harvestMinDays);
  const maxBlackoutDays = harvestMinDays - stackDays;
  return {
    ...pickTimings(timings),
    stackDays,
    blackoutDays: staysDarkUntilHarvest(timings)
      ? maxBlackoutDays
      : Math.min(timings.blackoutDays, maxBlackoutDays),
    harvestMinDays,
    harvestMaxDays: Math.min(harvestMinDays + timings.harvestMaxDays - timings.harvestMinDays, MAX_DAY_COUNT),
  };
}

/** Undefined unless at least three of `daysToHarvest` differ from `harvestMinDays` in the median's direction. */
export function suggestTimings(
  daysToHarvest: readonly number[],
  timings: Timings,
): TimingSuggestion | undefined {
  const medianDays = getUpperMedian(daysToHarvest);
  if (medianDays === undefined || medianDays === timings.harvestMinDays) return undefined;

  const getDirection = (dayCount: number): number => Math.sign(dayCount - timings.harvestMinDays);
  const agreeingDays = daysToHarvest.filter(
    (dayCount) => getDirection(dayCount) === getDirection(medianDays),
  );
  if (agreeingDays.length < MIN_SAMPLE_COUNT) return undefined;
  return { sampleCount: daysToHarvest.length, timings: moveHarvestWindow(timings, medianDays) };
}
