import * as fc from "fast-check";

import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  isLocalDate,
} from "@/domain/dates/localDate";
import { localDateArbitrary } from "@/test/support/arbitraries";

test.each([
  ["a year end", "2026-12-31", 1, "2027-01-01"],
  ["a leap day", "2028-02-28", 1, "2028-02-29"],
  ["February of a common year", "2027-02-28", 1, "2027-03-01"],
  ["a month start, backward", "2026-09-01", -1, "2026-08-31"],
])("adds days across %s", (_name, date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test("clamps a leap day when adding a year", () => {
  expect(addMonths("2028-02-29", 12)).toBe("2029-02-28");
});

test.each(["2027-02-29", "2026-13-01", "2026-9-1", "0026-09-01", "2026-09-01T00:00", ""])(
  "rejects %j",
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test("returns 2 for a Tuesday", () => {
  expect(getWeekday("2026-09-01")).toBe(2);
});

test("countDaysBetween inverts addDays", () => {
  fc.assert(
    fc.property(localDateArbitrary, fc.integer({ min: -1000, max: 1000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test("a week starts on firstWeekday, at most six days earlier", () => {
  fc.assert(
    fc.property(localDateArbitrary, fc.nat(6), (date, firstWeekday) => {
      const weekStart = getWeekStart(date, firstWeekday);
      expect(getWeekday(weekStart)).toBe(firstWeekday);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDaysBetween(weekStart, date));
    }),
  );
});
