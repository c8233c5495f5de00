import { getSchedule } from "@/domain/plantings/schedule";
import { pickTimings } from "@/domain/varieties/variety";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import { undoChange } from "@/store/records/recordThunks";
import { deleteCustomVariety, saveCustomVariety } from "@/store/varieties/customVarietyThunks";
import { selectVarietyById, selectVarietyPreference } from "@/store/varieties/varietySelectors";
import { selectDeletionBlocker } from "@/store/varieties/varietyUsageSelectors";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const variety = buildCustomVariety();
const version = { updatedAt: variety.updatedAt, deleted: false };
const planting = { ...buildPlanting(), varietyId: variety.id };
const preference = {
  ...version,
  id: variety.id,
  timings: { ...pickTimings(variety), stackDays: 2 },
  seedGramsPer1020: 40,
};
const seedSource = {
  ...version,
  id: "source-1",
  varietyId: variety.id,
  supplierName: "Supplier",
  url: "",
  isAffiliate: false,
  purchases: [],
  corrections: [],
};
const order = {
  ...version,
  id: "order-1",
  customerName: "Cafe",
  lines: [{ productKind: "variety", productId: variety.id, unit: "trays", amount: 1 }],
  firstDeliveryDate: "2026-09-20",
  frequency: "weekly",
  isPaused: false,
  skippedDates: [],
  notes: "",
};
const blend = { ...version, id: "blend-1", name: "Mix", parts: [{ varietyId: variety.id, percent: 100 }] };

async function createStore(records) {
  const { store } = await createTestStore({ records: { customVarieties: [variety], ...records } });
  return store;
}

describe("saveCustomVariety", () => {
  test("moves no existing planting", async () => {
    const store = await createStore({ plantings: [planting] });
    store.dispatch(saveCustomVariety({ ...variety, stackDays: 5, harvestMinDays: 20, harvestMaxDays: 25 }));
    expect(selectVarietyById(store.getState(), variety.id).harvestMinDays).toBe(20);
    expect(getSchedule(selectPlantingById(store.getState(), planting.id))).toEqual(getSchedule(planting));
  });

  test.each([
    [{ harvestMaxDays: 14 }, { timings: undefined, seedGramsPer1020: 40 }],
    [{ seedingRateGPer1020: 30 }, { timings: preference.timings, seedGramsPer1020: undefined }],
    [{ name: "Renamed" }, { timings: preference.timings, seedGramsPer1020: 40 }],
  ])("clears only the preference fields that %j makes stale", async (changes, expectedFields) => {
    const store = await createStore({ varietyPreferences: [preference] });
    store.dispatch(saveCustomVariety({ ...variety, ...changes }));
    const { timings, seedGramsPer1020 } = selectVarietyPreference(store.getState(), variety.id);
    expect({ timings, seedGramsPer1020 }).toEqual(expectedFields);
  });
});

describe("deleteCustomVariety", () => {
  test("deletes the variety and its preference, and unlinks its seed sources", async () => {
    const store = await createStore({ seedSources: [seedSource], varietyPreferences: [preference] });
    store.dispatch(deleteCustomVariety(variety.id));
    const state = store.getState();
    expect(selectVarietyById(state, variety.id)).toBeUndefined();
    expect(selectVarietyPreference(state, variety.id)).toBeUndefined();
    expect(state.seedSources.get(seedSource.id)).toMatchObject({ varietyId: undefined, deleted: false });
  });

  test("undo restores the variety and its seed source links", async () => {
    const store = await createStore({ seedSources: [seedSource] });
    store.dispatch(undoChange(store.dispatch(deleteCustomVariety(variety.id))));
    expect(selectVarietyById(store.getState(), variety.id).name).toBe(variety.name);
    expect(store.getState().seedSources.get(seedSource.id).varietyId).toBe(variety.id);
  });

  describe.each([
    ["plantings", planting],
    ["orders", order],
    ["blends", blend],
  ])("with %s", (kind, record) => {
    test("is blocked by a live record", async () => {
      const store = await createStore({ [kind]: [record] });
      expect(selectDeletionBlocker(store.getState(), variety.id)).toEqual({ kind, count: 1 });
      expect(store.dispatch(deleteCustomVariety(variety.id))).toBeNull();
      expect(selectVarietyById(store.getState(), variety.id)).toBeDefined();
    });

    test("is not blocked by a tombstone", async () => {
      const store = await createStore({ [kind]: [{ ...record, deleted: true }] });
      expect(selectDeletionBlocker(store.getState(), variety.id)).toBeNull();
    });
  });

  test("does not delete a bundled variety", async () => {
    const store = await createStore({});
    expect(store.dispatch(deleteCustomVariety("radish"))).toBeNull();
  });
});
