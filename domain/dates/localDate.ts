import { z } from "zod";

import { memoize } from "@/domain/collections/memoize";
import { compareText } from "@/domain/text/compareText";

/** A calendar day as YYYY-MM-DD. String comparison orders these chronologically. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Years are bounded so that schedule arithmetic always stays within four digits. */
export const localDateSchema = z.iso
  .date({ error: "dateInvalid" })
  .regex(/^(?:19|2\d)/, { error: "dateInvalid" });

export function isLocalDate(text: string): boolean {
  return localDateSchema.safeParse(text).success;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function getDateParts(date: LocalDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Does not validate: day 31 of month 2 gives a string that `isLocalDate` rejects. */
export function createLocalDate({ year, month, day }: DateParts): LocalDate {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

/**
 * Returns the days since 1970-01-01. UTC serves only as a calendar without daylight saving. Schedules
 * convert the same few thousand days repeatedly, so both directions are memoized.
 */
export const getDayNumber = memoize((date: LocalDate): number => {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
});

const getDateOfDayNumber = memoize((dayNumber: number): LocalDate =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDateOfDayNumber(getDayNumber(date) + dayCount);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const { year, month, day } = getDateParts(date);
  const firstDayNumber = Date.UTC(year, month - 1 + monthCount, 1) / MS_PER_DAY;
  const lastDayNumber = Date.UTC(year, month + monthCount, 0) / MS_PER_DAY;
  return getDateOfDayNumber(Math.min(firstDayNumber + day - 1, lastDayNumber));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  const epochWeekday = 4;
  return (((getDayNumber(date) + epochWeekday) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export const compareDates: (first: LocalDate, second: LocalDate) => number = compareText;

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return createLocalDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** Returns the "HH:MM" of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): string {
  return [instant.getHours(), instant.getMinutes()].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Returns the instant at which the device's clock shows `time` ("HH:MM") on `date`. */
export function toLocalInstant(date: LocalDate, time: string): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, Number(time.slice(0, 2)), Number(time.slice(3, 5)));
}
