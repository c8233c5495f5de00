import * as fc from "fast-check";

import { createWeightInputSchema, formatWeightInput, parseDecimal } from "@/domain/numbers/numberInput";

test.each([
  ["20,5", 20.5],
  ["20.5", 20.5],
  [" 20 ", 20],
  [",5", 0.5],
  ["0.125", 0.125],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["1 250", 1250],
  ["1,000,000", 1_000_000],
])("reads %j as %d", (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each(["1,250", "1.250"])("reports %j as ambiguous", (text) => {
  expect(parseDecimal(text)).toEqual({ error: "numberAmbiguous" });
});

test.each(["", "abc", "1,2,3", "1e3", "0x10", "20 g", "Infinity", "."])("rejects %j", (text) => {
  expect(parseDecimal(text)).toEqual({ error: "numberInvalid" });
});

test("returns a finite number or an error for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,-' e") }), (text) => {
      const result = parseDecimal(text);
      expect("error" in result || Number.isFinite(result.value)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test("an unchanged weight field returns the exact stored grams", () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.001, max: 1e6, noNaN: true }),
      fc.constantFrom("g", "oz"),
      (grams, unit) => {
        expect(createWeightInputSchema(unit, grams).parse(formatWeightInput(grams, unit))).toBe(grams);
      },
    ),
  );
});

test("converts an edited weight from ounces", () => {
  expect(createWeightInputSchema("oz", 25).parse("2")).toBeCloseTo(56.699);
});
