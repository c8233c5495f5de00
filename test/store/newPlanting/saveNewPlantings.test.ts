import { selectInitialValues } from "@/store/newPlanting/formSelectors";
import { saveNewPlantings } from "@/store/newPlanting/saveNewPlantings";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { undoChange } from "@/store/records/recordThunks";
import { saveVarietyPreference } from "@/store/varieties/saveVarietyPreference";
import { selectVarietyPreference } from "@/store/varieties/varietySelectors";
import { buildValues } from "@/test/domain/newPlanting/buildValues";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const RADISH_PARAMS = { varietyId: "radish" };
const ADJUSTED_VALUES = buildValues({ timings: { harvestMinDays: 10 }, seedPerTray: "30" });

test("stores no preference for the handbook's values", async () => {
  const { store } = await createTestStore();

  store.dispatch(saveNewPlantings(buildValues()));

  expect(store.getState().varietyPreferences.size).toBe(0);
});

test("starts the next planting from the adjusted values", async () => {
  const { store } = await createTestStore();

  store.dispatch(saveNewPlantings(ADJUSTED_VALUES));

  expect(selectInitialValues(store.getState(), RADISH_PARAMS)).toMatchObject({
    timings: { harvestMinDays: 10 },
    seedPerTray: "30",
  });
});

test("clears the adjusted values after a reset, and keeps the expected yield", async () => {
  const { store } = await createTestStore();
  store.dispatch(saveVarietyPreference("radish", { expectedYieldGPer1020: 300 }));
  store.dispatch(saveNewPlantings(ADJUSTED_VALUES));

  store.dispatch(saveNewPlantings(buildValues()));

  expect(selectVarietyPreference(store.getState(), "radish")).toMatchObject({
    timings: undefined,
    seedGramsPer1020: undefined,
    expectedYieldGPer1020: 300,
  });
});

test("undoes the plantings and the preference with one receipt", async () => {
  const { store } = await createTestStore();
  const { receipt } = store.dispatch(saveNewPlantings({ ...ADJUSTED_VALUES, isRepeated: true }));

  store.dispatch(undoChange(receipt));

  expect(selectAllPlantings(store.getState())).toEqual([]);
  expect(selectVarietyPreference(store.getState(), "radish")).toBeUndefined();
});

describe("with 1010 trays and ounces", () => {
  const settings = { weightUnit: "oz", traySize: { kind: "1010" } } as const;

  test("saves the scaled seed amount without rounding it", async () => {
    const { store } = await createTestStore({ settings });
    const values = selectInitialValues(store.getState(), RADISH_PARAMS);

    const { plantings } = store.dispatch(saveNewPlantings(values));

    expect(values.seedPerTray).toBe("0.44");
    expect(plantings[0]).toMatchObject({ seedGramsPerTray: 12.5, trayAreaRatio: 0.5 });
  });

  test("remembers an adjusted amount in grams per 1020 tray", async () => {
    const { store } = await createTestStore({ settings });

    store.dispatch(
      saveNewPlantings({ ...selectInitialValues(store.getState(), RADISH_PARAMS), seedPerTray: "1" }),
    );

    expect(selectVarietyPreference(store.getState(), "radish")?.seedGramsPer1020).toBeCloseTo(56.699);
  });
});

test("planting again copies the trays and label, but no offsets, allocations, checks or series", async () => {
  const template = buildPlanting({
    plantDate: "2026-08-01",
    trayCount: 3,
    trayLabel: "Window",
    seriesId: "series-1",
    eventOffsetDays: { harvestStart: 2 },
    completedEvents: { plant: "2026-08-01" },
    allocations: [{ orderId: "order-1", customerName: "Cafe", deliveryDate: "2026-08-10", grams: 100 }],
  });
  const { store } = await createTestStore({ records: { plantings: [template] } });

  const values = selectInitialValues(store.getState(), { templatePlantingId: template.id });
  const [planting] = store.dispatch(saveNewPlantings(values)).plantings;

  expect(planting).toMatchObject({ plantDate: "2026-09-01", trayCount: 3, trayLabel: "Window" });
  expect([
    planting.eventOffsetDays,
    planting.seriesId,
    planting.allocations,
    planting.completedEvents,
  ]).toEqual([undefined, undefined, [], {}]);
});

test("opens without a variety when varietyId is unknown", async () => {
  const { store } = await createTestStore();

  expect(selectInitialValues(store.getState(), { varietyId: "unknown" }).varietyId).toBe("");
});
