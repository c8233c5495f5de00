import { createNewPlantingSchema } from "@/domain/newPlanting/formSchema";
import { buildValues, TODAY, type ValueOverrides } from "@/test/domain/newPlanting/buildValues";

function listErrors(overrides: ValueOverrides) {
  const result = createNewPlantingSchema(TODAY, "g").safeParse(buildValues(overrides));
  return (result.error?.issues ?? []).map(({ path, message }) => `${path.join(".")} ${message}`);
}

test.each<ValueOverrides>([
  {},
  { trayCount: 999 },
  { date: "2025-09-01" },
  { date: "2027-09-01" },
  { seedPerTray: "1000" },
  { dateMode: "readyBy", date: "2026-09-09" },
  { timings: { presoakHours: 12 } },
  { timings: { presoakHours: 13 }, presoakChoice: "done" },
  { repeat: { count: 0 }, isRepeated: false },
])("accepts %j", (overrides) => {
  expect(listErrors(overrides)).toEqual([]);
});

test.each<[ValueOverrides, string]>([
  [{ varietyId: "" }, "varietyId varietyRequired"],
  [{ trayCount: 0 }, "trayCount trayCountRange"],
  [{ trayCount: 1000 }, "trayCount trayCountRange"],
  [{ date: "2025-08-31" }, "date plantDateRange"],
  [{ date: "2027-09-02" }, "date plantDateRange"],
  [{ dateMode: "readyBy", date: "2026-09-08" }, "date newPlanting:errors.readyByTooSoon"],
  [{ trayLabel: "x".repeat(61) }, "trayLabel labelTooLong"],
  [{ notes: "x".repeat(1001) }, "notes notesTooLong"],
  [{ seedPerTray: "" }, "seedPerTray seedGramsRange"],
  [{ seedPerTray: "1001" }, "seedPerTray seedGramsRange"],
  [{ seedPerTray: "1,250" }, "seedPerTray numberAmbiguous"],
  [{ timings: { stackDays: 7 } }, "timings.harvestMinDays harvestBeforeLight"],
  [{ timings: { harvestMaxDays: 61 } }, "timings.harvestMaxDays dayCountRange"],
  [{ timings: { presoakHours: 13 } }, "presoakChoice newPlanting:errors.presoakChoiceRequired"],
  [{ repeat: { count: 54 } }, "repeat.count newPlanting:errors.seriesTooLong"],
])("rejects invalid values, case %#", (overrides, expectedError) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

test("reports every invalid field at once", () => {
  expect(listErrors({ trayCount: 0, seedPerTray: "abc", date: "2020-01-01" })).toHaveLength(3);
});
