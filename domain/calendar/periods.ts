import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from "@/domain/dates/localDate";

export type Period = "day" | "week" | "month";

export interface DateRange {
  startDate: LocalDate;
  dayCount: number;
}

/** Returns the day, week or month that contains `date`. */
export function getPeriodRange(date: LocalDate, period: Period, firstWeekday: number): DateRange {
  if (period === "day") return { startDate: date, dayCount: 1 };
  if (period === "week") return { startDate: getWeekStart(date, firstWeekday), dayCount: DAYS_PER_WEEK };
  const startDate = getMonthStart(date);
  return { startDate, dayCount: countDaysBetween(startDate, addMonths(startDate, 1)) };
}

export function getEndDate({ startDate, dayCount }: DateRange): LocalDate {
  return addDays(startDate, dayCount - 1);
}

/** Returns the date to select in the period before or after `range`: today if it is there, else its first day. */
export function getAdjacentDate(range: DateRange, direction: -1 | 1, today: LocalDate): LocalDate {
  const isMonth = range.dayCount > DAYS_PER_WEEK;
  const shiftDate = (date: LocalDate, periodCount: number): LocalDate =>
    isMonth ? addMonths(date, periodCount) : addDays(date, periodCount * range.dayCount);
  const startDate = shiftDate(range.startDate, direction);
  return today >= startDate && today < shiftDate(startDate, 1) ? today : startDate;
}

/** Returns the whole weeks that cover `range`, with null for each date outside it. */
export function listWeeks(range: DateRange, firstWeekday: number): (LocalDate | null)[][] {
  const endDate = getEndDate(range);
  const weeks: (LocalDate | null)[][] = [];
  let weekStart = getWeekStart(range.startDate, firstWeekday);
  while (weekStart <= endDate) {
    const dates = listDates(weekStart, DAYS_PER_WEEK);
    weeks.push(dates.map((date) => (date >= range.startDate && date <= endDate ? date : null)));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
