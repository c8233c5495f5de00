import { memoize } from "@/domain/collections/memoize";
import { getDayNumber, type LocalDate, MS_PER_DAY, toLocalDate, toLocalTime } from "@/domain/dates/localDate";
import {
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
  type WeightUnit,
} from "@/domain/numbers/weight";

export interface FormatOptions {
  languageTag: string;
  uses24HourClock: boolean;
  currencyCode: string | null;
  weightUnit: WeightUnit;
  firstWeekday: number;
}

/** The examples are for en-US. */
export interface Formatters {
  weightUnit: WeightUnit;
  firstWeekday: number;
  /** "Tue, Sep 1" */
  formatDate: (date: LocalDate) => string;
  /** "Sep 1" */
  formatShortDate: (date: LocalDate) => string;
  /** "Tuesday, Sep 1" */
  formatLongDate: (date: LocalDate) => string;
  /** "Sep 1, 2026" */
  formatDateWithYear: (date: LocalDate) => string;
  /** "Sep 9 – Sep 13", or one date when both are equal. */
  formatDateRange: (startDate: LocalDate, endDate: LocalDate) => string;
  /** "September 2026" */
  formatMonth: (date: LocalDate) => string;
  /** "Sep 2026" */
  formatShortMonth: (date: LocalDate) => string;
  /** "Tuesday", "Tue" or "T" */
  formatWeekday: (date: LocalDate, width: "long" | "short" | "narrow") => string;
  /** "18:00" gives "6:00 PM". */
  formatTime: (time: string) => string;
  /** An ISO 8601 instant in the device's time zone: "Tue, Sep 1, 6:00 PM". */
  formatDateTime: (instant: string) => string;
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** "25 g", "1.2 kg", "0.88 oz" or "2.6 lb" */
  formatWeight: (grams: number) => string;
  formatPrice: (amount: number) => string;
}

/** The app's text is English, so only the region of `languageTag` applies: it sets order and separators. */
function getEnglishLocale(languageTag: string): string {
  const region = /-([A-Z]{2})(?:-|$)/.exec(languageTag)?.[1];
  return region === undefined ? "en" : `en-${region}`;
}

/** Intl calls cross into the platform on Hermes, so each distinct date and time is formatted once. */
export function createFormatters(options: FormatOptions): Formatters {
  const { weightUnit, firstWeekday, currencyCode, uses24HourClock } = options;
  const locale = getEnglishLocale(options.languageTag);

  function createUtcFormatter(
    format: Intl.DateTimeFormatOptions,
    getTimestamp: (text: string) => number,
  ): (text: string) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return memoize((text: string) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...format, timeZone: "UTC" });
      return formatter.format(getTimestamp(text));
    });
  }

  function createDateFormatter(format: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
    return createUtcFormatter(format, (date) => getDayNumber(date) * MS_PER_DAY);
  }

  const formatDate = createDateFormatter({ weekday: "short", month: "short", day: "numeric" });
  const formatShortDate = createDateFormatter({ month: "short", day: "numeric" });
  const weekdayFormatters = {
    long: createDateFormatter({ weekday: "long" }),
    short: createDateFormatter({ weekday: "short" }),
    narrow: createDateFormatter({ weekday: "narrow" }),
  };
  const formatTime = createUtcFormatter(
    { hour: "numeric", minute: "2-digit", hourCycle: uses24HourClock ? "h23" : "h12" },
    (time) => Date.parse(`1970-01-01T${time}:00Z`),
  );
  const getNumberFormatter = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const getPriceFormatter = memoize(
    (currency: string | null) =>
      new Intl.NumberFormat(
        locale,
        currency === null
          ? { minimumFractionDigits: 2, maximumFractionDigits: 2 }
          : { style: "currency", currency },
      ),
  );

  function formatNumber(value: number, maxDecimalCount = 0): string {
    return getNumberFormatter(maxDecimalCount).format(value);
  }

  function formatWeight(grams: number): string {
    const magnitude = Math.abs(grams);
    if (weightUnit === "g") {
      return magnitude < GRAMS_PER_KILOGRAM
        ? `${formatNumber(grams, magnitude < 100 ? 1 : 0)} g`
        : `${formatNumber(grams / GRAMS_PER_KILOGRAM, 2)} kg`;
    }
    return magnitude < GRAMS_PER_POUND
      ? `${formatNumber(grams / GRAMS_PER_OUNCE, magnitude < GRAMS_PER_OUNCE / 10 ? 3 : 2)} oz`
      : `${formatNumber(grams / GRAMS_PER_POUND, 2)} lb`;
  }

  function formatDateTime(instant: string): string {
    const localInstant = new Date(instant);

    return `${formatDate(toLocalDate(localInstant))}, ${formatTime(toLocalTime(localInstant))}`;
  }

  return {
    weightUnit,
    firstWeekday,
    formatDate,
    formatShortDate,
    formatLongDate: createDateFormatter({ weekday: "long", month: "short", day: "numeric" }),
    formatDateWithYear: createDateFormatter({ year: "numeric", month: "short", day: "numeric" }),
    formatDateRange: (startDate, endDate) =>
      startDate === endDate
        ? formatShortDate(startDate)
        : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
    formatMonth: createDateFormatter({ year: "numeric", month: "long" }),
    formatShortMonth: createDateFormatter({ year: "numeric", month: "short" }),
    formatWeekday: (date, width) => weekdayFormatters[width](date),
    formatTime,
    formatDateTime,
    formatNumber,
    formatWeight,
    formatPrice: (amount) => getPriceFormatter(currencyCode).format(amount),
  };
}
