import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from "@/domain/dates/localDate";
import { getPlantDateRange } from "@/domain/plantings/planting";

export const MAX_REPEAT_INTERVAL = 60;
export const MIN_SERIES_COUNT = 2;
export const MAX_SERIES_COUNT = 365;

export const REPEAT_UNITS = ["days", "weeks"] as const;
export const REPEAT_ENDS = ["count", "untilDate"] as const;

export interface RepeatRule {
  interval: number;
  unit: (typeof REPEAT_UNITS)[number];
  /** Selects which of `count` and `untilDate` applies. */
  end: (typeof REPEAT_ENDS)[number];
  /** Includes the first planting. */
  count: number;
  /** Inclusive. */
  untilDate: LocalDate | null;
}

export const DEFAULT_REPEAT_RULE: RepeatRule = {
  interval: 1,
  unit: "weeks",
  end: "count",
  count: 4,
  untilDate: null,
};

export interface RepeatError {
  field: "interval" | "count" | "untilDate";
  /** A key of `errors` in i18n/en/newPlanting.json. */
  code: "intervalRange" | "countRange" | "untilDateRequired" | "untilDateTooSoon" | "seriesTooLong";
}

function getIntervalDays({ interval, unit }: RepeatRule): number {
  return unit === "weeks" ? interval * DAYS_PER_WEEK : interval;
}

function countSeriesDates(firstDate: LocalDate, rule: RepeatRule): number {
  if (rule.end === "count") return rule.count;
  return Math.floor(countDaysBetween(firstDate, rule.untilDate ?? firstDate) / getIntervalDays(rule)) + 1;
}

export function findRepeatError(
  firstDate: LocalDate,
  rule: RepeatRule,
  today: LocalDate,
): RepeatError | undefined {
  if (rule.interval < 1 || rule.interval > MAX_REPEAT_INTERVAL)
    return { field: "interval", code: "intervalRange" };

  const field = rule.end;
  const dateCount = countSeriesDates(firstDate, rule);
  if (field === "count") {
    if (dateCount < MIN_SERIES_COUNT || dateCount > MAX_SERIES_COUNT) return { field, code: "countRange" };
  } else if (dateCount < MIN_SERIES_COUNT) {
    return { field, code: rule.untilDate === null ? "untilDateRequired" : "untilDateTooSoon" };
  }

  const maxSpanDays = countDaysBetween(firstDate, getPlantDateRange(today).maximumDate);
  return (dateCount - 1) * getIntervalDays(rule) > maxSpanDays ? { field, code: "seriesTooLong" } : undefined;
}

/** Starts with `firstDate`. `rule` must pass `findRepeatError`. */
export function listSeriesDates(firstDate: LocalDate, rule: RepeatRule): LocalDate[] {
  return Array.from({ length: countSeriesDates(firstDate, rule) }, (_, index) =>
    addDays(firstDate, index * getIntervalDays(rule)),
  );
}
