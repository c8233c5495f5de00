import { addDays, createLocalDate, isLocalDate, type LocalDate } from "@/domain/dates/localDate";

const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateReadings {
  /** The date under each order that gives a valid one. A date that needs no order has all three. */
  datesByOrder: Partial<Record<DateOrder, LocalDate>>;
  hasYear: boolean;
}

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES =
  "january february march april may june july august september october november december".split(" ");
const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b/;
const TIME =
  /(?:t|\s|^)(?:at )?\d{1,2}(?::\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?|\s?[ap]m)\s*(?:z|utc|gmt)?(?:[+-]\d\d(?::?\d\d)?)?/;

/** Excel counts days from 1899-12-30. Only serials from 1982 to 2064 are dates rather than stray numbers. */
const EXCEL_EPOCH = "1899-12-30";
const EXCEL_SERIAL = /^([345]\d{4})(?:[.,]\d+)?$/;
const COMPACT_ISO_DATE = /^(\d{4})(\d\d)(\d\d)$/;

/** "26-09-01" is read year-first only near the current year, or nearly every short date would be ambiguous. */
const MAX_YEAR_FIRST_DISTANCE = 3;
const MAX_FUTURE_YEAR_COUNT = 10;

function expandYear(text: string, referenceYear: number): number {
  if (text.length !== 2) return text.length === 4 ? Number(text) : NaN;
  const year = 2000 + Number(text);
  return year > referenceYear + MAX_FUTURE_YEAR_COUNT ? year - 100 : year;
}

function createValidDate(year: number, month: string, day: string): LocalDate | undefined {
  const date = createLocalDate({ year, month: Number(month), day: Number(day) });
  return month.length <= 2 && day.length <= 2 && isLocalDate(date) ? date : undefined;
}

function createSingleReading(date: LocalDate | undefined, hasYear = true): DateReadings {
  return { datesByOrder: { dayFirst: date, monthFirst: date, yearFirst: date }, hasYear };
}

function readNamedMonth(word: string, numbers: string[], referenceYear: number): DateReadings {
  const month = word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
  const [day = "", year, ...excess] = numbers[0]?.length === 4 ? [...numbers].reverse() : numbers;
  if (excess.length > 0) return createSingleReading(undefined);
  const fullYear = year === undefined ? referenceYear : expandYear(year, referenceYear);
  return createSingleReading(createValidDate(fullYear, String(month), day), year !== undefined);
}

function readNumbers([first = "", second = "", third]: string[], referenceYear: number): DateReadings {
  const leadingYear = expandYear(first, referenceYear);
  const yearFirst = createValidDate(leadingYear, second, third ?? "");
  if (first.length === 4) return createSingleReading(yearFirst);
  const year = third === undefined ? referenceYear : expandYear(third, referenceYear);
  return {
    datesByOrder: {
      dayFirst: createValidDate(year, second, first),
      monthFirst: createValidDate(year, first, second),
      yearFirst: Math.abs(leadingYear - referenceYear) <= MAX_YEAR_FIRST_DISTANCE ? yearFirst : undefined,
    },
    hasYear: third !== undefined,
  };
}

/** Returns each valid reading. A time or weekday is dropped, and a missing year is `referenceYear`. */
export function parseDateCell(cell: string, referenceYear: number): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) return createSingleReading(undefined);
  const serial = EXCEL_SERIAL.exec(cell)?.[1];
  if (serial !== undefined) return createSingleReading(addDays(EXCEL_EPOCH, Number(serial)));

  const text = cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(TIME, "")
    .replace(WEEKDAY, "")
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, "$1")
    .replace(COMPACT_ISO_DATE, "$1-$2-$3");
  const numbers = text.match(/\d+/g) ?? [];
  const [word, ...otherWords] = text.match(/[^\d\s.,/'’()–-]+/g) ?? [];
  if (otherWords.length > 0 || numbers.length > 3) return createSingleReading(undefined);
  return word === undefined
    ? readNumbers(numbers, referenceYear)
    : readNamedMonth(word, numbers, referenceYear);
}

export function listValidOrders({ datesByOrder }: DateReadings): DateOrder[] {
  return DATE_ORDERS.filter((order) => datesByOrder[order] !== undefined);
}

/** Returns the orders that fit every date of a file, or all orders when its dates contradict each other. */
export function findCommonOrders(allReadings: Iterable<DateReadings>): readonly DateOrder[] {
  let orders: readonly DateOrder[] = DATE_ORDERS;
  for (const readings of allReadings) {
    const validOrders = listValidOrders(readings);
    if (validOrders.length > 0) orders = orders.filter((order) => validOrders.includes(order));
  }
  return orders.length > 0 ? orders : DATE_ORDERS;
}
