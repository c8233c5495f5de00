import { getDefaultPaper, layOutSheets } from "@/domain/labels/labelStock";
import { listLabels, listSowingsOfWeek, sortForLabeling } from "@/domain/labels/trayLabels";
import { buildHarvest } from "@/test/support/outcomeBuilders";
import { buildSowing } from "@/test/support/seedBuilders";

test.each([
  ["tray", [], [1, 2, 3]],
  ["planting", [], [undefined]],
  ["tray", [buildHarvest("2026-09-09", 1)], [1, 2]],
  ["tray", [buildHarvest("2026-09-09", 3)], [1, 2, 3]],
] as const)("numbers the labels of 3 trays in mode %s after the cuts %j", (mode, harvests, expected) => {
  const planting = buildSowing("2026-09-01", 3, undefined, { harvests: [...harvests] });
  expect(listLabels([planting], mode).map((label) => label.trayNumber)).toEqual(expected);
});

test.each([
  [280, 280],
  [281, 0],
])("%i trays give %i labels", (trayCount, expected) => {
  expect(listLabels([buildSowing("2026-09-01", trayCount)], "tray")).toHaveLength(expected);
});

describe("in the week from Monday 2026-08-31", () => {
  const plantings = ["2026-09-07", "2026-08-30", "2026-09-06", "2026-08-31"].map((date) =>
    buildSowing(date, 1),
  );

  test("the week's sowings run from Monday to Sunday", () => {
    const ids = listSowingsOfWeek(plantings, "2026-09-01", 1).map((planting) => planting.id);
    expect(ids).toEqual(["2026-09-06", "2026-08-31"]);
  });

  test("earlier sowings are listed last", () => {
    const ids = sortForLabeling(plantings, "2026-09-01", 1).map((planting) => planting.id);
    expect(ids).toEqual(["2026-08-31", "2026-09-06", "2026-09-07", "2026-08-30"]);
  });
});

test("skips positions on the first sheet only", () => {
  expect(layOutSheets(["a", "b", "c"], 12)).toEqual([[...Array(12).fill(null), "a", "b"], ["c"]]);
});

test.each([
  ["en-US", "letter"],
  ["fr-CA", "letter"],
  ["en-GB", "a4"],
  ["ca", "a4"],
])("the default paper for %s is %s", (languageTag, expected) => {
  expect(getDefaultPaper(languageTag)).toBe(expected);
});
