import { addHarvest, addLoss } from "@/domain/plantings/harvests";
import { shiftOpenEvents } from "@/domain/plantings/scheduleEdits";
import { getShortfallCause } from "@/domain/sowingPlan/requirement";
import { findMissedDeliveryDate } from "@/domain/sowingPlan/spareTrays";
import { selectUpcomingDeliveries } from "@/store/orders/orderSelectors";
import { saveBlend, saveOrder } from "@/store/orders/orderThunks";
import { undoChange } from "@/store/records/recordThunks";
import { dropSurplusTrays } from "@/store/sowingPlan/sowingPlanThunks";
import { saveVarietyPreference } from "@/store/varieties/saveVarietyPreference";
import { createAcceptedPlanStore, createPlanStore } from "@/test/store/sowingPlan/createPlanStore";
import { buildBlend, buildLine, buildOrder } from "@/test/support/orderBuilders";

const AFTER_SOWING = "2026-09-12";

const buildAmountEdit = (amount) => ({ lines: [buildLine({ amount })] });
const buildCut = (trayCount, grams) => ({
  id: "cut",
  date: "2026-09-15",
  trayCount,
  grams,
  isSecondCut: false,
});

describe("a changed order", () => {
  test.each([
    ["skipped", { skippedDates: ["2026-09-16"] }],
    ["paused", { isPaused: true }],
    ["ended", { endDate: "2026-09-15" }],
    ["deleted", { deleted: true }],
    ["moved", { firstDeliveryDate: "2026-10-01" }],
  ])("that is %s loses its allocations and leaves the trays as surplus", async (_name, fields) => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.editOrder(fields);
    expect(plan.getPlantings()).toMatchObject([{ trayCount: 4, plantDate: "2026-09-08", allocations: [] }]);
    expect(plan.getSurpluses()).toMatchObject([{ trayCount: 4 }]);
  });

  test("that is resumed gets its trays back", async () => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.editOrder({ isPaused: true });
    plan.editOrder({ isPaused: false });
    expect(plan.getAllocations()).toMatchObject([{ grams: 1000 }]);
    expect(plan.getSurpluses()).toEqual([]);
  });

  test("is undone together with its allocations", async () => {
    const plan = await createAcceptedPlanStore();
    plan.store.dispatch(undoChange(plan.editOrder({ deleted: true })));
    expect(plan.getAllocations()).toMatchObject([{ grams: 1000 }]);
  });

  test("that is renamed renames its allocations", async () => {
    const plan = await createAcceptedPlanStore();
    plan.editOrder({ customerName: "Harbor Grill" });
    expect(plan.getAllocations()).toMatchObject([{ customerName: "Harbor Grill" }]);
  });

  test("keeps the allocations of past deliveries", async () => {
    const plan = await createAcceptedPlanStore("2026-09-17");
    plan.editOrder({ deleted: true });
    expect(plan.getAllocations()).toHaveLength(1);
  });

  test("that grows within the rounding spare needs no tray", async () => {
    const plan = await createAcceptedPlanStore();
    plan.editOrder(buildAmountEdit(1080));
    expect(plan.getSowings()).toEqual([]);
    expect(plan.getAllocations()).toMatchObject([{ grams: 1080 }]);
  });

  test("that grows beyond it adds only the missing trays", async () => {
    const plan = await createAcceptedPlanStore();
    plan.editOrder(buildAmountEdit(1500));
    plan.acceptWeek();
    const [first, second] = plan.getAllocations();
    expect(plan.getPlantings().map((planting) => planting.trayCount)).toEqual([4, 2]);
    expect(first.grams + second.grams).toBeCloseTo(1500);
  });

  test("that grows after sowing is a shortfall", async () => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.editOrder(buildAmountEdit(1500));
    expect(plan.getShortfalls()).toMatchObject([{ shortage: { grams: 300 } }]);
  });

  test("a late order never displaces an allocated customer", async () => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.store.dispatch(saveOrder(buildOrder({ id: "order-2", customerName: "Market" })));
    const state = plan.store.getState();
    const statuses = [...state.orders.values()].map(
      (order) => selectUpcomingDeliveries(state, order)[0].status,
    );
    expect(plan.getAllocations().map(({ grams }) => Math.round(grams))).toEqual([1000, 200]);
    expect(statuses).toEqual(["covered", "short"]);
  });
});

test("a changed blend updates the allocations of its orders", async () => {
  const orders = [buildOrder({ lines: [buildLine({ productKind: "blend", productId: "blend-1" })] })];
  const plan = await createPlanStore({ orders, blends: [buildBlend()] });
  plan.acceptWeek();
  plan.store.dispatch(
    saveBlend(
      buildBlend({
        parts: [
          { varietyId: "radish", percent: 50 },
          { varietyId: "pea", percent: 50 },
        ],
      }),
    ),
  );
  expect(plan.getAllocations()).toMatchObject([{ grams: 500 }]);
});

describe("dropping a surplus", () => {
  test.each([
    ["shrinks an unsown planting", "2026-09-05", buildAmountEdit(500), [2]],
    ["deletes an unsown planting that no order needs", "2026-09-05", { isPaused: true }, []],
    ["never changes a sown planting", AFTER_SOWING, buildAmountEdit(500), [4]],
  ])("%s", async (_name, today, fields, expectedTrayCounts) => {
    const plan = await createAcceptedPlanStore(today);
    plan.editOrder(fields);
    plan.store.dispatch(dropSurplusTrays([plan.getSurpluses()[0].planting.id]));
    expect(plan.getPlantings().map((planting) => planting.trayCount)).toEqual(expectedTrayCounts);
  });
});

describe("a changed planting", () => {
  test("that loses a tray is a shortfall", async () => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.editPlanting((planting) =>
      addLoss(planting, { id: "loss", date: AFTER_SOWING, trayCount: 1, reason: "mold" }),
    );
    expect(plan.getShortfalls()).toMatchObject([{ missingTrayCount: 1, shortage: { grams: 100 } }]);
    expect(getShortfallCause(plan.getShortfalls()[0])).toBe("loss");
  });

  test("that is delayed past the delivery is a shortfall and a surplus", async () => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.editPlanting((planting) => shiftOpenEvents(planting, 1));
    expect(plan.getShortfalls().map(getShortfallCause)).toEqual(["mistimed"]);
    expect(plan.getSurpluses()).toMatchObject([{ trayCount: 4 }]);
  });

  test("that is delayed names the delivery that it misses", async () => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.editPlanting((planting) => shiftOpenEvents(planting, 1));
    expect(plan.getSurpluses().map(findMissedDeliveryDate)).toEqual(["2026-09-16"]);
  });

  test("that is delayed counts again once it is cut in time", async () => {
    const plan = await createAcceptedPlanStore("2026-09-15");
    plan.editPlanting((planting) => addHarvest(shiftOpenEvents(planting, 1), buildCut(4, 1100)));
    expect(plan.getShortfalls()).toEqual([]);
  });

  test("that is replaced in time hands over its allocations", async () => {
    const plan = await createAcceptedPlanStore();
    plan.editPlanting((planting) => ({ ...planting, plantDate: "2026-09-10" }));
    plan.acceptWeek();
    expect(plan.getPlantings().map(({ allocations }) => allocations.length)).toEqual([0, 1]);
    expect(plan.getSurpluses()).toMatchObject([{ planting: { plantDate: "2026-09-10" } }]);
  });

  test.each([
    ["partly cut", buildCut(2, 600), []],
    ["cut in full", buildCut(4, 1020), []],
    ["cut without a weight", buildCut(4, undefined), []],
    ["cut for less than the order", buildCut(4, 800), [200]],
  ])("that is %s before the delivery counts its cuts", async (_name, cut, expectedShortages) => {
    const plan = await createAcceptedPlanStore("2026-09-15");
    plan.editPlanting((planting) => addHarvest(planting, cut));
    expect(plan.getShortfalls().map(({ shortage }) => shortage.grams)).toEqual(expectedShortages);
  });
});

test.each([
  [260, []],
  [200, [200]],
])(
  "a yield that falls to %i g after sowing leaves shortages of %j g",
  async (expectedYieldGPer1020, shortages) => {
    const plan = await createAcceptedPlanStore(AFTER_SOWING);
    plan.store.dispatch(saveVarietyPreference("radish", { expectedYieldGPer1020 }));
    expect(plan.getShortfalls().map(({ shortage }) => shortage.grams)).toEqual(shortages);
  },
);
