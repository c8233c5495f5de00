import * as fc from "fast-check";

import { getDateParts, getDayNumber, isLocalDate } from "@/domain/dates/localDate";
import { detectSheetKind, matchColumns } from "@/domain/spreadsheets/columns";
import { listValidOrders, parseDateCell } from "@/domain/spreadsheets/dateCell";
import { detectDecimalSeparator, parseQuantity } from "@/domain/spreadsheets/quantityCell";
import { localDateArbitrary } from "@/test/support/arbitraries";

const FUZZ_OPTIONS = { numRuns: 2000 };

function createTokenArbitrary(tokens) {
  return fc
    .array(
      fc.oneof(
        fc.constantFrom(...tokens),
        fc.nat(2100).map(String),
        fc.nat(31).map(String),
        fc.string({ maxLength: 1 }),
      ),
      { maxLength: 6 },
    )
    .map((parts) => parts.join(""));
}

function listDistinctDates(cell) {
  const readings = parseDateCell(cell, 2026);
  return [...new Set(listValidOrders(readings).map((order) => readings.datesByOrder[order]))];
}

describe("parseDateCell", () => {
  test.each([
    "2026-09-14",
    "2026/9/14",
    "20260914",
    "14.09.2026",
    "9/14/2026",
    "9/14/26",
    "14-Sep-26",
    "Sept. 14, 2026",
    "14th of September 2026",
    "Monday, September 14, 2026",
    "Mon 14/09/2026",
    "2026-09-14T23:30:00-07:00",
    "2026-09-14T23:30:00.000Z",
    "9/14/2026 11:30 PM",
    "14\u00a0Sep\u00a02026",
    "46279",
    "46279.75",
    "Sep 14",
  ])("reads %j as 2026-09-14 only", (cell) => {
    expect(listDistinctDates(cell)).toEqual(["2026-09-14"]);
  });

  test.each([
    "2026-02-30",
    "13/13/2026",
    "next week",
    "12",
    "Sep 2026",
    "2026-09",
    "1/2/3/4",
    "1/2/202",
    "14-16 Sep 2026",
  ])("finds no date in %j", (cell) => {
    expect(listDistinctDates(cell)).toEqual([]);
  });

  test("keeps both readings of 03/04/2026", () => {
    expect(listDistinctDates("03/04/2026")).toEqual(["2026-04-03", "2026-03-04"]);
  });

  test("keeps the year-first reading of 26-09-14", () => {
    expect(listDistinctDates("26-09-14")).toContain("2026-09-14");
  });

  test("reads any date in the order that it was written in", () => {
    fc.assert(
      fc.property(
        localDateArbitrary,
        fc.constantFrom("/", "-", ".", ". "),
        fc.constantFrom("", " 7:05", " 11:59:59 pm"),
        (date, separator, time) => {
          const { year, month, day } = getDateParts(date);
          const parseParts = (parts) => parseDateCell(parts.join(separator) + time, 2026).datesByOrder;
          expect(parseParts([day, month, year]).dayFirst).toBe(date);
          expect(parseParts([month, day, year % 100]).monthFirst).toBe(date);
          expect(listDistinctDates(String(getDayNumber(date) + 25569))).toEqual([date]);
        },
      ),
    );
  });

  test("returns only valid dates for arbitrary text", () => {
    fc.assert(
      fc.property(createTokenArbitrary(["/", "-", ".", " ", ":", "Sep", "mon", "T", "th"]), (cell) =>
        listDistinctDates(cell).every(isLocalDate),
      ),
      FUZZ_OPTIONS,
    );
  });
});

describe("parseQuantity", () => {
  test.each([
    ["20,5", 20.5, 20.5, undefined],
    ["1.250,5 g", 1250.5, 1250.5, "g"],
    ["1\u00a0250", 1250, 1250, undefined],
    ["8 oz.", 8, 8, "oz"],
    ["1/4 lb", 0.25, 0.25, "lb"],
    ["1½ lbs", 1.5, 1.5, "lb"],
    ["1 lb 4 oz", 20, 20, "oz"],
    ["Yes (6-8 hrs)", 6, 8, "hour"],
    ["10+ days", 10, 10, "day"],
    ["8-12", 8, 12, undefined],
    ["8–12 D", 8, 12, "day"],
    ["8 to 12 hrs", 8, 12, "hour"],
    ["~25g/tray", 25, 25, "g"],
    ["1.125E+02", 112.5, 112.5, undefined],
    ["１２", 12, 12, undefined],
  ])("reads %j", (cell, minimum, maximum, unit) => {
    expect(parseQuantity(cell)).toMatchObject({ minimum, maximum, unit });
  });

  test.each(["-5", "12-8", "2 tbsp", "12-Aug", "1/0", "8 oz - 1 lb", "1-2-3", "10²", "#REF!"])(
    "rejects %j",
    (cell) => {
      expect(parseQuantity(cell)).toEqual({ error: "numberInvalid" });
    },
  );

  test("needs the decimal separator for 1,250", () => {
    expect(parseQuantity("1,250")).toEqual({ error: "numberAmbiguous" });
    expect(parseQuantity("1,250", ".").minimum).toBe(1250);
    expect(parseQuantity("1,250", ",").minimum).toBe(1.25);
  });

  test("reads any number as five locales print it", () => {
    const localeArbitrary = fc.constantFrom(
      ["en-US", "."],
      ["de-DE", ","],
      ["fr-FR", ","],
      ["de-CH", "."],
      ["sv-SE", ","],
    );
    fc.assert(
      fc.property(fc.nat(2_000_000_000), localeArbitrary, (thousandths, [locale, separator]) => {
        const value = thousandths / 1000;
        expect(parseQuantity(`${value.toLocaleString(locale)} g`, separator).minimum).toBe(value);
        expect([separator, undefined]).toContain(detectDecimalSeparator([value.toLocaleString(locale)]));
      }),
    );
  });

  test("returns an error or an ordered, finite range for arbitrary text", () => {
    fc.assert(
      fc.property(createTokenArbitrary([",", ".", "/", "-", " to ", " ", "oz", "lb", "½", "e"]), (cell) => {
        const result = parseQuantity(cell);
        return (
          "error" in result ||
          (result.minimum >= 0 && result.minimum <= result.maximum && Number.isFinite(result.maximum))
        );
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe("headings", () => {
  test.each([
    ["plantings", "DATE SOWN", "plantDate"],
    ["plantings", "plantDate", "plantDate"],
    ["plantings", "Sown (dd/mm)", "plantDate"],
    ["plantings", "# of trays", "trayCount"],
    ["plantings", "tray_count", "trayCount"],
    ["plantings", "Tray #", "trayLabel"],
    ["plantings", "Yield/tray (oz)", "yieldGramsPerTray"],
    ["plantings", "Harvest weight", "yieldGrams"],
    ["plantings", "Harvest (g)", "yieldGrams"],
    ["plantings", "yieldGrams", "yieldGrams"],
    ["plantings", "varietyId", "name"],
    ["plantings", "Seed Weight (gm)", "seedGrams"],
    ["plantings", "Seeding rate (g)", "seedGramsPerTray"],
    ["varieties", "seedingRateGPer1020", "seedingRateGPer1020"],
    ["varieties", "Soaking Time", "presoakHours"],
    ["varieties", "harvestMaxDays", "harvestMaxDays"],
    ["varieties", "Days to Maturity", "harvestMinDays"],
    ["varieties", "Latin name", "scientificName"],
  ])("in %s, %j is %s", (kind, heading, field) => {
    expect(matchColumns([heading], kind)).toEqual({ [field]: 0 });
  });

  test.each([
    ["plantings", "Expected harvest date"],
    ["plantings", "Expected yield"],
    ["plantings", "Seed lot"],
    ["plantings", "Customer name"],
    ["varieties", "Germination rate"],
    ["varieties", "Seed per 10x10 tray"],
  ])("in %s, %j is not matched", (kind, heading) => {
    expect(matchColumns([heading], kind)).toEqual({});
  });

  test.each([
    [["Crop", "Sow date", "Soak", "Blackout", "Germination"], "plantings"],
    [["Crop", "Seed Weight (gm)", "Soaking Time"], "varieties"],
    [["Crop", "Days to harvest"], "varieties"],
    [["Crop", "Flats"], "plantings"],
  ])("%j holds %s", (headings, kind) => {
    expect(detectSheetKind(headings)).toBe(kind);
  });
});
