import { pickTimings } from "@/domain/varieties/variety";
import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { undoChange } from "@/store/records/recordThunks";
import {
  selectCropsWithoutYield,
  selectPendingSowings,
  selectSowingPlan,
  selectWeekSowingTrayCount,
} from "@/store/sowingPlan/sowingPlanSelectors";
import { allocateSpareTrays, saveExpectedYield } from "@/store/sowingPlan/sowingPlanThunks";
import { createPlanStore } from "@/test/store/sowingPlan/createPlanStore";
import { buildPlanting } from "@/test/support/builders";
import { buildBlend, buildLine, buildOrder, buildYieldPreference } from "@/test/support/orderBuilders";
import { buildPurchase, buildSeedSource } from "@/test/support/seedBuilders";

function buildTimingPreference(timings) {
  return { ...buildYieldPreference(), timings: { ...pickTimings(getBundledVariety("radish")), ...timings } };
}

function buildHistory(varietyId, plantingCount) {
  const harvests = [{ id: "cut", date: "2026-08-10", trayCount: 1, grams: 400, isSecondCut: false }];
  return Array.from({ length: plantingCount }, (_, index) =>
    buildPlanting({ id: `past-${index}`, varietyId, plantDate: "2026-08-01", harvests }),
  );
}

describe("tray count", () => {
  test("1,000 g at 300 g a tray with a 10% margin is 4 trays", async () => {
    const plan = await createPlanStore();
    expect(plan.getSowings()).toMatchObject([{ missingTrayCount: 4 }]);
  });

  test("an exact quotient is not rounded up by floating-point error", async () => {
    const plan = await createPlanStore({
      orders: [buildOrder({ lines: [buildLine({ amount: 3000 })] })],
      varietyPreferences: [buildYieldPreference("radish", 330)],
    });
    expect(plan.getSowings()).toMatchObject([{ missingTrayCount: 10 }]);
  });

  test("orders for one variety and day are summed before rounding", async () => {
    const lines = [buildLine({ amount: 100 })];
    const plan = await createPlanStore({
      orders: [buildOrder({ lines }), buildOrder({ id: "order-2", lines })],
    });
    expect(plan.getSowings()).toMatchObject([{ missingTrayCount: 1 }]);
  });

  test("whole trays need no margin and no yield", async () => {
    const orders = [buildOrder({ lines: [buildLine({ unit: "trays", amount: 3 })] })];
    const plan = await createPlanStore({ orders, varietyPreferences: [] });
    plan.acceptWeek();
    expect(plan.getPlantings()).toMatchObject([{ trayCount: 3, allocations: [{ trayCount: 3, grams: 0 }] }]);
  });

  test("a blend is split by percentage", async () => {
    const orders = [buildOrder({ lines: [buildLine({ productKind: "blend", productId: "blend-1" })] })];
    const plan = await createPlanStore({ orders, blends: [buildBlend()] });
    expect(plan.getSowings().map(({ crop, demand }) => [crop.variety.id, demand.grams])).toEqual([
      ["kale", 250],
      ["radish", 750],
    ]);
  });

  test("half-size trays double the count", async () => {
    const plan = await createPlanStore({ settings: { traySize: { kind: "1010" } } });
    expect(plan.getSowings()).toMatchObject([{ missingTrayCount: 8 }]);
  });

  test("more than 999 trays become several plantings", async () => {
    const plan = await createPlanStore({ orders: [buildOrder({ lines: [buildLine({ amount: 300_000 })] })] });
    plan.acceptWeek();
    expect(plan.getPlantings().map((planting) => planting.trayCount)).toEqual([999, 101]);
  });
});

describe("sowing date", () => {
  test.each([
    [8, "2026-09-08"],
    [10, "2026-09-06"],
  ])("for Wednesday 2026-09-16, harvestMinDays %i gives %s", async (harvestMinDays, plantDate) => {
    const plan = await createPlanStore({ varietyPreferences: [buildTimingPreference({ harvestMinDays })] });
    expect(plan.getSowings()).toMatchObject([{ plantDate }]);
  });

  test.each([
    [12, 1],
    [13, 0],
  ])("on the sowing day, presoakHours %i leaves %i sowings", async (presoakHours, sowingCount) => {
    const varietyPreferences = [buildTimingPreference({ presoakHours })];
    const plan = await createPlanStore({ today: "2026-09-08", varietyPreferences });
    expect(plan.getSowings()).toHaveLength(sowingCount);
    expect(plan.getShortfalls()).toHaveLength(1 - sowingCount);
  });

  test("a sowing belongs to the week of its presoak", async () => {
    const varietyPreferences = [buildTimingPreference({ presoakHours: 8 })];
    const plan = await createPlanStore({ today: "2026-09-01", varietyPreferences });
    expect(selectWeekSowingTrayCount(plan.store.getState())).toBe(4);
  });
});

describe("yield", () => {
  test.each([
    [2, { source: "handbook", gramsPerTray: 227 }],
    [3, { source: "own", gramsPerTray: 400 }],
  ])("with %i weighed harvests is %j", async (harvestCount, planningYield) => {
    const orders = [buildOrder({ lines: [buildLine({ productId: "kale" })] })];
    const plan = await createPlanStore({ orders, plantings: buildHistory("kale", harvestCount) });
    expect(plan.getSowings()).toMatchObject([{ crop: { planningYield } }]);
  });

  test("is asked for when the handbook has none, and stored per 1020 tray", async () => {
    const plan = await createPlanStore({ varietyPreferences: [], settings: { traySize: { kind: "1010" } } });
    expect(plan.getSowings()).toEqual([]);

    const [crop] = selectCropsWithoutYield(plan.store.getState());
    plan.store.dispatch(saveExpectedYield(crop, 150));

    expect(plan.getSowings()).toMatchObject([
      { crop: { planningYield: { source: "entered", gramsPer1020: 300 } } },
    ]);
  });
});

describe("accepting a week", () => {
  test("allocates the ordered weight without the margin", async () => {
    const plan = await createPlanStore();
    plan.acceptWeek();
    expect(plan.getAllocations()).toEqual([
      { orderId: "order-1", customerName: "Harbor Bistro", deliveryDate: "2026-09-16", grams: 1000 },
    ]);
  });

  test("gives each new planting the variety's oldest seed lot", async () => {
    const purchases = [buildPurchase("newer", { date: "2026-08-20" }), buildPurchase("older")];
    const plan = await createPlanStore({ seedSources: [buildSeedSource({ purchases })] });
    plan.acceptWeek();
    expect(plan.getPlantings()).toMatchObject([
      { seedLot: { seedSourceId: "source-1", lotNumber: "older" } },
    ]);
  });

  test("a second time saves nothing", async () => {
    const plan = await createPlanStore();
    plan.acceptWeek();
    expect(plan.acceptWeek()).toEqual([]);
  });

  test("leaves the later weeks pending", async () => {
    const plan = await createPlanStore({ orders: [buildOrder({ frequency: "weekly" })] });
    plan.acceptWeek();
    const pendingDates = selectPendingSowings(plan.store.getState()).map((sowing) => sowing.plantDate);
    expect(pendingDates).toEqual(["2026-09-15", "2026-09-22", "2026-09-29"]);
  });

  test("can be undone", async () => {
    const plan = await createPlanStore();
    plan.store.dispatch(undoChange(plan.acceptWeek()));
    expect(plan.getSowings()).toMatchObject([{ missingTrayCount: 4 }]);
  });
});

describe("a delivery that is too soon", () => {
  const today = "2026-09-12";

  test("is a shortfall and creates nothing", async () => {
    const plan = await createPlanStore({ today });
    expect(plan.getShortfalls()).toMatchObject([{ canSowInTime: false, shortage: { grams: 1000 } }]);
    expect(plan.acceptWeek()).toEqual([]);
  });

  test("takes spare growing trays on request, and leaves the rest as surplus", async () => {
    const plan = await createPlanStore({
      today,
      plantings: [buildPlanting({ plantDate: "2026-09-06", trayCount: 6 })],
    });
    plan.store.dispatch(allocateSpareTrays(plan.getShortfalls()[0].id));
    expect(plan.getShortfalls()).toEqual([]);
    expect(plan.getSurpluses()).toMatchObject([{ trayCount: 2 }]);
  });

  test("does not take trays that another phone allocated", async () => {
    const allocations = [
      { orderId: "unknown", customerName: "Market", deliveryDate: "2026-09-15", grams: 1600 },
    ];
    const plantings = [buildPlanting({ plantDate: "2026-09-06", trayCount: 6, allocations })];
    const plan = await createPlanStore({ today, plantings });
    expect(plan.store.dispatch(allocateSpareTrays(plan.getShortfalls()[0].id))).toEqual([]);
  });
});

test("an order for a deleted variety is reported", async () => {
  const plan = await createPlanStore({
    orders: [buildOrder({ lines: [buildLine({ productId: "deleted" })] })],
  });
  expect(selectSowingPlan(plan.store.getState()).incompleteOrders).toMatchObject([{ id: "order-1" }]);
});
