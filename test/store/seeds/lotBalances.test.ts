import * as fc from "fast-check";

import { addDays } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { calculateLotBalances, sumRemainingGrams } from "@/domain/seeds/lotBalances";
import { getSeedUse } from "@/domain/seeds/seedUse";
import { saveRecords, undoChange } from "@/store/records/recordThunks";
import { selectLotTrace } from "@/store/seeds/lotTraceSelectors";
import { selectDefaultSeedLot, selectVarietyLots } from "@/store/seeds/seedLotSelectors";
import { deleteSeedSource, recordCorrection, savePurchase } from "@/store/seeds/seedThunks";
import { createTestStore } from "@/test/support/createTestStore";
import { buildPurchase, buildSeedSource, buildSowing } from "@/test/support/seedBuilders";

// Today is 2026-09-01. Lot A is 1,000 g from 08-01, and lot B is 500 g from 08-20.
const source = buildSeedSource({
  purchases: [buildPurchase("B", { date: "2026-08-20", grams: 500 }), buildPurchase("A")],
});

async function createStock(plantings: Planting[]) {
  const { store } = await createTestStore({ records: { seedSources: [source], plantings } });
  const getBalances = () => selectVarietyLots(store.getState(), "radish").map((lot) => lot.remainingGrams);
  return { store, getBalances };
}

function buildLoss(date: string, trayCount: number) {
  return { losses: [{ id: "loss", date, trayCount, reason: "other" as const }] };
}

test.each<[string, Planting[], number[]]>([
  ["no plantings", [], [1000, 500]],
  [
    "a sowing from each lot",
    [buildSowing("2026-08-10", 3, "A"), buildSowing("2026-09-01", 1, "B")],
    [700, 400],
  ],
  ["a planned planting", [buildSowing("2026-09-02", 3, "A")], [1000, 500]],
  ["a soaking planting", [buildSowing("2026-09-02", 3, "A", { presoakStartedAt: "2026-09-01" })], [700, 500]],
  ["a deleted planting", [buildSowing("2026-08-10", 3, "A", { deleted: true })], [1000, 500]],
  ["trays lost after sowing", [buildSowing("2026-08-10", 3, "A", buildLoss("2026-08-14", 3))], [700, 500]],
  [
    "trays discarded before sowing",
    [buildSowing("2026-08-10", 3, "A", buildLoss("2026-08-08", 2))],
    [900, 500],
  ],
  ["a sowing without a lot", [buildSowing("2026-08-25", 2)], [800, 500]],
  ["a sowing without a lot before any purchase", [buildSowing("2026-07-25", 2)], [1000, 500]],
  ["a sowing dated before any purchase", [buildSowing("2026-07-25", 2, "A")], [1000, 500]],
  ["a sowing dated before the purchase of its lot", [buildSowing("2026-08-10", 2, "B")], [800, 500]],
  ["a sowing that overdraws its lot", [buildSowing("2026-08-25", 12, "A")], [0, 300]],
  ["an overdraft before the next purchase", [buildSowing("2026-08-10", 12, "A")], [0, 500]],
  ["a sowing from a deleted lot", [buildSowing("2026-08-25", 2, "deleted")], [1000, 500]],
  ["another variety", [buildSowing("2026-08-25", 2, undefined, { varietyId: "pea" })], [1000, 500]],
])("calculates the balances with %s", async (_name, plantings, expectedBalances) => {
  const { getBalances } = await createStock(plantings);
  expect(getBalances()).toEqual(expectedBalances);
});

test("subtracts exactly what was sown while the stock lasts, whichever lots are named", () => {
  const sowing = fc.tuple(fc.nat(10), fc.integer({ min: 1, max: 3 }), fc.constantFrom("A", "B", undefined));
  fc.assert(
    fc.property(fc.array(sowing, { maxLength: 10 }), (sowings) => {
      const uses = sowings.map(([day, trayCount, lotId]) =>
        getSeedUse(buildSowing(addDays("2026-08-20", day), trayCount, lotId)),
      );
      const sownGrams = sowings.reduce((total, [, trayCount]) => total + trayCount * 100, 0);
      expect(sumRemainingGrams(calculateLotBalances([source], uses))).toBe(Math.max(1500 - sownGrams, 0));
    }),
  );
});

describe("a correction", () => {
  test("replaces the balance, including the sowings already entered for today", async () => {
    const { store, getBalances } = await createStock([buildSowing("2026-09-01", 3, "A")]);
    store.dispatch(recordCorrection(source, "A", 640));
    expect(getBalances()).toEqual([640, 500]);
  });

  test("is not changed by an earlier sowing that is entered later", async () => {
    const { store, getBalances } = await createStock([]);
    store.dispatch(recordCorrection(source, "A", 640));
    store.dispatch(saveRecords({ plantings: [buildSowing("2026-08-30", 3, "A")] }));
    expect(getBalances()).toEqual([640, 500]);
  });

  test("is reduced by a sowing entered later the same day", async () => {
    const { store, getBalances } = await createStock([]);
    store.dispatch(recordCorrection(source, "A", 640));
    const createdAt = new Date(2026, 8, 1, 10).toISOString();
    store.dispatch(saveRecords({ plantings: [buildSowing("2026-09-01", 3, "A", { createdAt })] }));
    expect(getBalances()).toEqual([340, 500]);
  });
});

test.each([
  [9, "A"],
  [10, "B"],
  [15, undefined],
])("after %d trays the default lot is %s", async (trayCount, expectedId) => {
  const { store } = await createStock([buildSowing("2026-08-25", trayCount, "A")]);
  expect(selectDefaultSeedLot(store.getState(), "radish")?.purchaseId).toBe(expectedId);
});

test("keeps the computed lots when an edit changes no seed use", async () => {
  const planting = buildSowing("2026-08-28", 1, "A");
  const { store } = await createStock([planting]);
  const lots = selectVarietyLots(store.getState(), "radish");
  store.dispatch(saveRecords({ plantings: [{ ...planting, notes: "Fan on low" }] }));
  expect(selectVarietyLots(store.getState(), "radish")).toBe(lots);
});

test("a corrected lot number reaches the lot's plantings, and Undo restores it", async () => {
  const { store } = await createStock([buildSowing("2026-08-25", 1, "A")]);
  const getLotNumber = () => store.getState().plantings.get("2026-08-25")?.seedLot?.lotNumber;
  const receipt = store.dispatch(savePurchase(source, buildPurchase("A", { lotNumber: "A-17" })));
  expect(getLotNumber()).toBe("A-17");
  store.dispatch(undoChange(receipt));
  expect(getLotNumber()).toBe("A");
});

describe("a lot's trace", () => {
  const buildAllocation = (customerName: string, deliveryDate: string) => ({
    allocations: [{ orderId: "order", customerName, deliveryDate, grams: 100 }],
  });
  const plantings = [
    buildSowing("2026-08-10", 9, "A", buildAllocation("Deli", "2026-08-19")),
    buildSowing("2026-08-21", 2, "A", buildAllocation("Cafe", "2026-08-30")),
    buildSowing("2026-08-25", 1, "B", buildAllocation("Cafe", "2026-09-03")),
  ];

  test("includes a planting that overdrew another lot, and its customer", async () => {
    const { store } = await createStock(plantings);
    expect(selectLotTrace(store.getState(), source.id, "B")).toMatchObject({
      namedPlantings: [{ id: "2026-08-25" }],
      inferredPlantings: [{ id: "2026-08-21" }],
      trayCount: 3,
      customers: [{ name: "Cafe", deliveryCount: 2, firstDate: "2026-08-30", lastDate: "2026-09-03" }],
    });
  });

  test("survives the deletion of its source", async () => {
    const { store } = await createStock(plantings);
    store.dispatch(deleteSeedSource(source));
    const { customers } = selectLotTrace(store.getState(), source.id, "A");
    expect(customers.map(({ name }) => name)).toEqual(["Cafe", "Deli"]);
  });
});
