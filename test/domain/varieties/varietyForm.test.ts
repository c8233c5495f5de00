import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { getSchedule } from "@/domain/plantings/schedule";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import {
  createCopyDraft,
  createVarietyFormSchema,
  toVarietyFormValues,
} from "@/domain/varieties/varietyForm";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";

function parseForm(changes, { draft = buildCustomVariety(), weightUnit = "g" } = {}) {
  const schema = createVarietyFormSchema({ draft, varieties: BUNDLED_VARIETIES, weightUnit });
  return schema.safeParse({ ...toVarietyFormValues(draft, weightUnit), ...changes });
}

function getErrors(changes, options?) {
  const issues = parseForm(changes, options).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}

describe.each(BUNDLED_VARIETIES)("bundled $id", (variety) => {
  test.each(["g", "oz"])("passes the form unchanged in %s", (weightUnit) => {
    expect(parseForm({}, { draft: variety, weightUnit }).data).toEqual(variety);
  });

  test("gives an ordered schedule", () => {
    const { dates } = getSchedule(buildPlanting({ varietyId: variety.id }));
    const { presoak, plant, unstack, lightsOn, harvestStart, harvestEnd } = dates;
    const stepDates = [presoak, plant, unstack, lightsOn, harvestStart, harvestEnd];
    expect(stepDates).toEqual([...stepDates].sort());
  });
});

test.each([
  ["name", "  ", "nameRequired"],
  ["name", "x".repeat(61), "nameTooLong"],
  ["name", " rADISH ", "nameTaken"],
  ["presoakHours", "25", "presoakHoursRange"],
  ["germinationDays", "0", "germinationDaysRange"],
  ["stackDays", "", "dayCountRange"],
  ["stackDays", "61", "dayCountRange"],
  ["blackoutDays", "-1", "dayCountRange"],
  ["blackoutDays", "1,5", "dayCountRange"],
  ["harvestMinDays", "soon", "numberInvalid"],
  ["harvestMinDays", "4", "harvestBeforeLight"],
  ["harvestMaxDays", "7", "harvestWindowReversed"],
  ["seedingRateGPer1020", "", "seedingRateRange"],
  ["seedingRateGPer1020", "0", "seedingRateRange"],
  ["seedingRateGPer1020", "200.1", "seedingRateTooHigh"],
  ["seedingRateGPer1020", "1,250", "numberAmbiguous"],
  ["typicalYieldGPer1020", "0", "yieldRange"],
  ["flavorNotes", "x".repeat(301), "textTooLong"],
  ["otherNames", `a, ${"x".repeat(61)}`, "handbook:editor.otherNameTooLong"],
])("reports only %s for invalid value %#", (field, text, expectedMessage) => {
  expect(getErrors({ [field]: text })).toEqual({ [field]: expectedMessage });
});

test("reports the timing order and a taken name while other fields are invalid", () => {
  const changes = { name: "Radish", germinationDays: "1.5", harvestMinDays: "4", harvestMaxDays: "" };
  expect(getErrors(changes)).toEqual({
    name: "nameTaken",
    germinationDays: "germinationDaysRange",
    harvestMinDays: "harvestBeforeLight",
    harvestMaxDays: "dayCountRange",
  });
});

test("reports a long tip at its own index, counting blank tips", () => {
  expect(getErrors({ tips: [{ text: "" }, { text: "x".repeat(301) }] })).toEqual({
    "tips.1.text": "textTooLong",
  });
});

test("applies the 200 g limit to a rate in ounces", () => {
  expect(getErrors({ seedingRateGPer1020: "7.1" }, { weightUnit: "oz" })).toEqual({
    seedingRateGPer1020: "seedingRateTooHigh",
  });
});

test("accepts a decimal comma", () => {
  expect(parseForm({ seedingRateGPer1020: "20,5" }).data.seedingRateGPer1020).toBe(20.5);
});

test("drops blank tips and blank other names", () => {
  const { data } = parseForm({ tips: [{ text: " " }, { text: " Mist " }], otherNames: " One ,, Two," });
  expect(data).toMatchObject({ tips: ["Mist"], otherNames: ["One", "Two"] });
});

test("removes an edited field from estimatedFields", () => {
  const draft = buildCustomVariety({ estimatedFields: ["stackDays", "blackoutDays"] });
  expect(parseForm({ stackDays: "2" }, { draft }).data.estimatedFields).toEqual(["blackoutDays"]);
});

test("a copy of a bundled variety is a valid custom variety with the same figures", () => {
  const sunflower = getBundledVariety("sunflower");
  const identity = { id: "copy", updatedAt: "2026-09-01T00:00:00.000Z" };
  const draft = createCopyDraft(sunflower, BUNDLED_VARIETIES, identity);
  expect(parseForm({}, { draft }).data).toEqual({
    ...sunflower,
    ...identity,
    name: "Sunflower (copy)",
    otherNames: [],
    isCustom: true,
  });
});
