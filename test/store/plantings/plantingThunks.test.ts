import { getSchedule } from "@/domain/plantings/schedule";
import { toggleScheduleEvent } from "@/store/plantings/toggleScheduleEvent";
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
