import { getAdjacentDate, getPeriodRange, listWeeks, type Period } from "@/domain/calendar/periods";

const SUNDAY = 0;
const MONDAY = 1;

test("a month's range includes the leap day", () => {
  expect(getPeriodRange("2028-02-10", "month", SUNDAY)).toEqual({ startDate: "2028-02-01", dayCount: 29 });
});

test("pads a month to whole weeks from firstWeekday", () => {
  const weeks = listWeeks(getPeriodRange("2026-08-15", "month", MONDAY), MONDAY);
  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, "2026-08-01", "2026-08-02"]);
  expect(weeks[5]).toEqual(["2026-08-31", null, null, null, null, null, null]);
});

test("a week crosses the end of the year without padding", () => {
  const weeks = listWeeks(getPeriodRange("2026-12-31", "week", SUNDAY), SUNDAY);
  expect(weeks.map((week) => [week[0], week[6]])).toEqual([["2026-12-27", "2027-01-02"]]);
});

test.each<[string, Period, -1 | 1, string]>([
  ["2026-01-31", "month", 1, "2026-02-01"],
  ["2026-01-15", "month", -1, "2025-12-01"],
  ["2026-10-20", "month", -1, "2026-09-09"],
  ["2026-09-09", "week", 1, "2026-09-13"],
  ["2026-09-13", "week", -1, "2026-09-09"],
  ["2026-09-09", "day", -1, "2026-09-08"],
])("from %s, one %s in direction %i selects %s on 2026-09-09", (date, period, direction, expectedDate) => {
  expect(getAdjacentDate(getPeriodRange(date, period, SUNDAY), direction, "2026-09-09")).toBe(expectedDate);
});
