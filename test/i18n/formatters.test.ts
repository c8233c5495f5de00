import { createFormatters } from "@/i18n/formatters";

const buildFormatters = (overrides) =>
  createFormatters({
    languageTag: "en-US",
    uses24HourClock: false,
    currencyCode: "USD",
    weightUnit: "g",
    firstWeekday: 0,
    ...overrides,
  });

test.each([
  [25, "g", "25 g"],
  [1200, "g", "1.2 kg"],
  [0.5, "oz", "0.018 oz"],
  [25, "oz", "0.88 oz"],
  [1200, "oz", "2.65 lb"],
])("formats %d grams in unit %s as %s", (grams, weightUnit, expected) => {
  expect(buildFormatters({ weightUnit }).formatWeight(grams)).toBe(expected);
});

test("uses the region's date order with English names", () => {
  expect(buildFormatters({ languageTag: "de-DE" }).formatShortDate("2026-10-01")).toMatch(/^1\.? Oct$/);
});

test("follows the 24-hour clock setting", () => {
  expect(buildFormatters({ uses24HourClock: true }).formatTime("18:00")).toBe("18:00");
});
