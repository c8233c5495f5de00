import { getSchedule } from "@/domain/plantings/schedule";
import { saveSeriesEdit } from "@/store/plantings/savePlantingEdit";
import { toggleScheduleEvent } from "@/store/plantings/toggleScheduleEvent";
import { undoChange } from "@/store/records/recordThunks";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

test.each([
  ["plant", {}, "checked"],
  ["plant", { completedEvents: { plant: "2026-09-01" } }, "unchecked"],
  ["plant", { plantDate: "2026-08-30" }, "plantDateRequired"],
  ["plant", { plantDate: "2026-08-28", completedEvents: { unstack: "2026-08-31" } }, "checked"],
  ["harvestStart", {}, "harvestRequired"],
  ["harvestStart", { plantDate: "2026-09-02" }, "notPlanted"],
  ["unstack", { deleted: true }, "plantingMissing"],
])("toggling %s of a planting with %j returns %s", async (eventType, overrides, expectedType) => {
  const planting = buildPlanting(overrides);
  const { store } = await createTestStore({ records: { plantings: [planting] } });
  const event = getSchedule(planting).events.find(({ type }) => type === eventType);

  expect(store.dispatch(toggleScheduleEvent(event)).type).toBe(expectedType);
});

test("a series edit changes the later plantings' trays and seed, and one undo reverts both", async () => {
  const anchor = buildPlanting({ seriesId: "series-1", seedGramsPerTray: 30 });
  const later = { ...anchor, id: "planting-2", plantDate: "2026-09-08" };
  const { store } = await createTestStore({ records: { plantings: [anchor, later] } });
  const edit = { plantDate: anchor.plantDate, trayLabel: "", notes: "", trayCount: 4, seedGramsPerTray: 45 };

  const receipt = store.dispatch(saveSeriesEdit(anchor.id, edit));
  expect(store.getState().plantings.get(later.id)).toMatchObject({ trayCount: 4, seedGramsPerTray: 45 });

  store.dispatch(undoChange(receipt));
  expect(store.getState().plantings.get(later.id)).toMatchObject({ trayCount: 1, seedGramsPerTray: 30 });
});
