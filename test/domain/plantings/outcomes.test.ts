import { createOutcomeFormSchema, getOutcomeFormValues } from "@/domain/plantings/outcomeForm";
import {
  canRemoveOutcome,
  canReopenPlanting,
  getOutcomeLimits,
  putOutcome,
} from "@/domain/plantings/outcomes";
import { buildPlanting } from "@/test/support/builders";

const TODAY = "2026-09-20";
const firstCut = { id: "first", date: "2026-09-09", trayCount: 4, grams: 1000.4, isSecondCut: false };
const secondCut = { id: "second", date: "2026-09-16", trayCount: 3, isSecondCut: true };
const loss = { id: "loss", date: "2026-09-05", trayCount: 1, reason: "mold" };
const planting = buildPlanting({ trayCount: 10, harvests: [firstCut, secondCut], losses: [loss] });

function parseForm(outcome, values, unit = "g") {
  const schema = createOutcomeFormSchema(outcome, getOutcomeLimits(planting, outcome, TODAY), unit);
  return schema.safeParse({ ...getOutcomeFormValues(outcome, unit), ...values });
}

test("putOutcome records an outcome once when it is saved twice", () => {
  const savedOnce = putOutcome(buildPlanting({ trayCount: 10 }), firstCut);
  expect(putOutcome(savedOnce, firstCut).harvests).toEqual([firstCut]);
});

test("a corrected first cut covers the second cut and excludes lost trays", () => {
  expect(getOutcomeLimits(planting, firstCut, TODAY)).toMatchObject({
    minimumTrayCount: 3,
    maximumTrayCount: 9,
  });
});

test("a second cut is limited by the trays and the date of the first cuts", () => {
  expect(getOutcomeLimits(planting, secondCut, TODAY)).toMatchObject({
    minimumDate: "2026-09-09",
    maximumTrayCount: 4,
  });
});

test("only the first cut that a second cut depends on cannot be removed", () => {
  expect(["first", "second", "loss"].map((id) => canRemoveOutcome(planting, id))).toEqual([
    false,
    true,
    true,
  ]);
});

test("reopening is unavailable when it would orphan a second cut", () => {
  expect(canReopenPlanting(buildPlanting({ trayCount: 4, harvests: [firstCut, secondCut] }))).toBe(false);
});

test("an unchanged form in ounces keeps the exact grams", () => {
  expect(parseForm(firstCut, {}, "oz").data).toEqual(firstCut);
});

test("a cleared weight makes the cut unweighed", () => {
  expect(parseForm(firstCut, { weight: "" }).data).toEqual({ ...firstCut, grams: undefined });
});

test.each([
  [{ date: "2026-08-31" }, "plantings:outcome.dateRange"],
  [{ date: "2026-09-21" }, "plantings:outcome.dateRange"],
  [{ trayCount: 10 }, "plantings:outcome.trayCountRange"],
  [{ weight: "-5" }, "weightRange"],
  [{ weight: "1,250" }, "numberAmbiguous"],
])("the form rejects %j with %s", (values, expectedMessage) => {
  expect(parseForm(firstCut, values).error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
