import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";

export const INSIGHT_PERIODS = ["eightWeeks", "halfYear", "year", "allTime"] as const;
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];

/** "allTime" has a minimum, so that a short history does not make a chart of one bar. */
const WEEK_COUNTS: Record<InsightPeriod, number> = { eightWeeks: 8, halfYear: 26, year: 52, allTime: 8 };

/** Whole weeks, of which the last contains today. Both dates are inclusive. */
export interface WeekRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function hasOutcome(planting: Planting): boolean {
  return planting.harvests.length > 0 || planting.losses.length > 0;
}

function findEarliestOutcomeDate(plantings: readonly Planting[], latestDate: LocalDate): LocalDate {
  let earliestDate = latestDate;
  for (const { harvests, losses } of plantings) {
    for (const { date } of harvests) if (date < earliestDate) earliestDate = date;
    if (losses.length === 0) continue;
    for (const { date } of losses) if (date < earliestDate) earliestDate = date;
  }
  return earliestDate;
}

export function getWeekRange(
  period: InsightPeriod,
  plantings: readonly Planting[],
  today: LocalDate,
  firstWeekday: number,
): WeekRange {
  const endDate = addDays(getWeekStart(today, firstWeekday), DAYS_PER_WEEK - 1);
  const startDate = addDays(endDate, 1 - WEEK_COUNTS[period] * DAYS_PER_WEEK);
  return period === "allTime"
    ? { startDate: getWeekStart(findEarliestOutcomeDate(plantings, startDate), firstWeekday), endDate }
    : { startDate, endDate };
}

/** Returns the plantings with a harvest or a loss in `range`, without their other harvests and losses. */
export function restrictToRange(
  plantings: readonly Planting[],
  { startDate, endDate }: WeekRange,
): Planting[] {
  const isInRange = ({ date }: { date: LocalDate }): boolean => date >= startDate && date <= endDate;
  const restrictedPlantings: Planting[] = [];
  for (const planting of plantings) {
    const { harvests, losses } = planting;
    if (!harvests.some(isInRange) && !losses.some(isInRange)) continue;
    // Most plantings have one outcome, and copying them all would cost more than the statistics.
    restrictedPlantings.push(
      harvests.length + losses.length === 1
        ? planting
        : { ...planting, harvests: harvests.filter(isInRange), losses: losses.filter(isInRange) },
    );
  }
  return restrictedPlantings;
}
