import * as fc from "fast-check";

import { addDays } from "@/domain/dates/localDate";
import { isPlantDateInRange } from "@/domain/plantings/planting";
import {
  DEFAULT_REPEAT_RULE,
  findRepeatError,
  listSeriesDates,
  REPEAT_ENDS,
  REPEAT_UNITS,
  type RepeatRule,
} from "@/domain/series/repeatRule";
import { runInTimeZone } from "@/test/support/runInTimeZone";

const TODAY = "2026-09-01";

const buildRule = (overrides: Partial<RepeatRule>) => ({ ...DEFAULT_REPEAT_RULE, ...overrides });

test("counts the first planting", () => {
  expect(listSeriesDates(TODAY, buildRule({ interval: 2, count: 3 }))).toEqual([
    "2026-09-01",
    "2026-09-15",
    "2026-09-29",
  ]);
});

test.each([
  ["2026-09-06", "2026-09-04"],
  ["2026-09-07", "2026-09-07"],
])("with untilDate %s, ends on %s", (untilDate, expectedDate) => {
  const rule = buildRule({ interval: 3, unit: "days", end: "untilDate", untilDate });

  expect(listSeriesDates(TODAY, rule).at(-1)).toBe(expectedDate);
});

test.each(["America/New_York", "Pacific/Auckland"])(
  "keeps its weekday across daylight saving in %s",
  (timeZone) => {
    expect(runInTimeZone(timeZone, require.resolve("./printSeriesWeekdays.ts"))).toEqual({
      weekdays: [0],
      utcOffsetCount: 2,
    });
  },
);

test.each<[Partial<RepeatRule>, string | undefined]>([
  [{ count: 53 }, undefined],
  [{ count: 54 }, "seriesTooLong"],
  [{ count: 1 }, "countRange"],
  [{ interval: 0 }, "intervalRange"],
  [{ end: "untilDate" }, "untilDateRequired"],
  [{ end: "untilDate", untilDate: "2026-09-07" }, "untilDateTooSoon"],
  [{ end: "untilDate", untilDate: "2026-08-01" }, "untilDateTooSoon"],
  [{ end: "untilDate", untilDate: "2027-09-01" }, undefined],
])("the error of %j is %s", (overrides, expectedCode) => {
  expect(findRepeatError(TODAY, buildRule(overrides), TODAY)?.code).toBe(expectedCode);
});

test("a valid rule gives distinct dates within one year, starting with the first", () => {
  const dateArbitrary = fc.integer({ min: -365, max: 365 }).map((dayCount) => addDays(TODAY, dayCount));
  const ruleArbitrary = fc.record({
    interval: fc.integer({ min: 0, max: 20 }),
    unit: fc.constantFrom(...REPEAT_UNITS),
    end: fc.constantFrom(...REPEAT_ENDS),
    count: fc.integer({ min: 0, max: 60 }),
    untilDate: dateArbitrary,
  });
  fc.assert(
    fc.property(dateArbitrary, ruleArbitrary, (firstDate, rule) => {
      fc.pre(findRepeatError(firstDate, rule, TODAY) === undefined);
      const dates = listSeriesDates(firstDate, rule);

      expect(dates[0]).toBe(firstDate);
      expect(new Set(dates).size).toBe(dates.length);
      expect(dates.filter((date) => !isPlantDateInRange(date, TODAY))).toEqual([]);
    }),
  );
});
