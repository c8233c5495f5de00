import * as fc from "fast-check";

import { getScaleMaximum, getWeightScaleMaximum, listLabeledIndexes } from "@/components/charts/chartLayout";
import { GRAMS_PER_OUNCE, GRAMS_PER_POUND } from "@/domain/numbers/weight";

describe("the scale", () => {
  test.each([
    [0, 2],
    [3, 4],
    [160, 160],
    [161, 200],
    [68_400, 80_000],
  ])("for %i ends at %i", (maxValue, expected) => {
    expect(getScaleMaximum(maxValue)).toBe(expected);
  });

  test("has a whole midpoint, which the tallest bar reaches", () => {
    const property = fc.property(fc.integer({ min: 1, max: 1e9 }), (maxValue) => {
      const midpoint = getScaleMaximum(maxValue) / 2;
      return Number.isInteger(midpoint) && midpoint <= maxValue && maxValue <= 2 * midpoint;
    });
    fc.assert(property);
  });

  test("is in whole ounces up to a pound", () => {
    expect(getWeightScaleMaximum(180, "oz") / GRAMS_PER_OUNCE).toBeCloseTo(8);
  });

  test("is in whole pounds above a pound", () => {
    expect(getWeightScaleMaximum(4000, "oz") / GRAMS_PER_POUND).toBeCloseTo(10);
  });
});

describe("the axis", () => {
  const labels = Array<string>(52).fill("Sep 14, 2025");

  test("labels the first, middle and last bars", () => {
    expect(listLabeledIndexes(labels, 280, 1)).toEqual([0, 26, 51]);
  });

  test("omits the middle label when large text leaves no room", () => {
    expect(listLabeledIndexes(labels, 280, 1.2)).toEqual([0, 51]);
  });
});
