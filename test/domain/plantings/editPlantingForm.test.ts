import { createEditPlantingSchema, getEditPlantingValues } from "@/domain/plantings/editPlantingForm";
import { buildPlanting } from "@/test/support/builders";

const harvests = [{ id: "cut-1", date: "2026-09-09", trayCount: 3, isSecondCut: false }];
const planting = buildPlanting({ trayCount: 5, seedGramsPerTray: 33.333, harvests });

function parseForm(values, today = "2026-09-10", unit = "g") {
  const schema = createEditPlantingSchema(planting, today, unit);
  return schema.safeParse({ ...getEditPlantingValues(planting, unit), ...values });
}

test("an unchanged form in ounces changes no field", () => {
  expect({ ...planting, ...parseForm({}, "2026-09-10", "oz").data }).toEqual(planting);
});

test("a planting older than one year stays editable while plantDate is unchanged", () => {
  expect(parseForm({ notes: " Good crop " }, "2029-01-01").data.notes).toBe("Good crop");
});

test.each([
  [{ plantDate: "2025-09-09" }, "plantDateRange"],
  [{ plantDate: "2026-09-10" }, "plantings:edit.plantDateAfterHarvest"],
  [{ trayCount: 2 }, "plantings:edit.trayCountBelowUsed"],
  [{ trayCount: 1000 }, "trayCountRange"],
  [{ seedWeight: "" }, "seedGramsRange"],
  [{ trayLabel: "x".repeat(61) }, "labelTooLong"],
])("rejects %j with %s", (values, expectedMessage) => {
  expect(parseForm(values).error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
