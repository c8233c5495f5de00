import { addHarvest } from "@/domain/plantings/harvests";
import { saveOrder } from "@/store/orders/orderThunks";
import { dataChanged } from "@/store/records/recordActions";
import { selectOutdatedRequirements } from "@/store/sowingPlan/sowingPlanSelectors";
import { updateAllocations } from "@/store/sowingPlan/sowingPlanThunks";
import { createAcceptedPlanStore, createPlanStore } from "@/test/store/sowingPlan/createPlanStore";
import { buildPlanting } from "@/test/support/builders";
import { buildLine, buildOrder } from "@/test/support/orderBuilders";

const DELIVERY_DATE = "2026-09-16";

function cutAllTrays(plan) {
  plan.setToday(DELIVERY_DATE);
  plan.editPlanting((planting) => {
    const { trayCount } = planting;
    return addHarvest(planting, {
      id: "cut",
      date: DELIVERY_DATE,
      trayCount,
      grams: trayCount * 300,
      isSecondCut: false,
    });
  });
}

describe("an order that a restore replaces", () => {
  async function restoreOrder(fields) {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.store.dispatch(dataChanged({ put: { orders: [buildOrder(fields)] } }));
    return plan;
  }

  test.each([
    ["smaller", { lines: [buildLine({ amount: 400 })] }, [{ grams: 400 }]],
    ["larger", { lines: [buildLine({ amount: 1100 })] }, [{ grams: 1100 }]],
    ["renamed", { customerName: "Harbor Grill" }, [{ customerName: "Harbor Grill" }]],
    ["skipped", { skippedDates: [DELIVERY_DATE] }, []],
  ])("and is now %s gets matching allocations on request", async (_name, fields, expectedAllocations) => {
    const plan = await restoreOrder(fields);
    plan.store.dispatch(updateAllocations());
    expect(plan.getAllocations()).toMatchObject(expectedAllocations);
    expect(selectOutdatedRequirements(plan.store.getState())).toEqual([]);
  });

  test("with the same amounts is not outdated", async () => {
    const plan = await restoreOrder({ notes: "Back door" });
    expect(selectOutdatedRequirements(plan.store.getState())).toEqual([]);
  });
});

describe("a delivery whose trays are cut", () => {
  test.each([
    ["its own planting", []],
    ["a shared planting", [buildOrder({ id: "order-2", customerName: "Market" })]],
  ])("gets %s back after a skip", async (_name, otherOrders) => {
    const plan = await createPlanStore({ orders: [buildOrder(), ...otherOrders] });
    plan.acceptWeek();
    cutAllTrays(plan);
    plan.editOrder({ skippedDates: [DELIVERY_DATE] });

    plan.editOrder({ skippedDates: [] });

    expect(plan.getShortfalls()).toEqual([]);
    expect(plan.getAllocations().filter(({ orderId }) => orderId === "order-1")).toMatchObject([
      { grams: 1000 },
    ]);
  });

  test.each([
    [{ isPaused: true }, 1],
    [{ deleted: true }, 1],
    [{ skippedDates: [DELIVERY_DATE] }, 0],
    [{ isPaused: true, skippedDates: [DELIVERY_DATE] }, 0],
  ])("after the edit %j on the delivery day keeps %i allocations", async (fields, allocationCount) => {
    const plan = await createAcceptedPlanStore();
    cutAllTrays(plan);
    plan.editOrder(fields);
    expect(plan.getAllocations()).toHaveLength(allocationCount);
  });
});

describe("an allocated order", () => {
  const buildTrayLine = (amount) => buildLine({ unit: "trays", amount });
  const buildMarketOrder = (line) => buildOrder({ id: "order-2", customerName: "Market", lines: [line] });

  test("by weight keeps its trays when a whole-tray order is added", async () => {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.store.dispatch(saveOrder(buildMarketOrder(buildTrayLine(2))));
    expect(plan.getAllocations()).toMatchObject([{ orderId: "order-1", grams: 1000 }]);
  });

  test("by weight leaves the whole shortage to the added whole-tray order", async () => {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.store.dispatch(saveOrder(buildMarketOrder(buildTrayLine(2))));
    expect(plan.getShortfalls()).toMatchObject([{ shortage: { grams: 0, trayCount: 2 } }]);
  });

  test("gives only its surplus trays to an added whole-tray order", async () => {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.editOrder({ lines: [buildLine({ amount: 700 })] });
    plan.store.dispatch(saveOrder(buildMarketOrder(buildTrayLine(2))));
    expect(plan.getAllocations()).toMatchObject([
      { orderId: "order-1", grams: 700 },
      { orderId: "order-2", trayCount: 1 },
    ]);
    expect(selectOutdatedRequirements(plan.store.getState())).toEqual([]);
  });

  test("keeps its trays when an order is added for an earlier delivery from the same planting", async () => {
    const allocations = [
      { orderId: "order-1", customerName: "Harbor Bistro", deliveryDate: DELIVERY_DATE, grams: 500 },
      { orderId: "order-2", customerName: "Market", deliveryDate: "2026-09-17", grams: 500 },
    ];
    const lines = [buildLine({ amount: 500 })];
    const plan = await createPlanStore({
      today: "2026-09-12",
      plantings: [buildPlanting({ plantDate: "2026-09-08", trayCount: 4, allocations })],
      orders: [buildOrder({ lines }), { ...buildMarketOrder(lines[0]), firstDeliveryDate: "2026-09-17" }],
    });

    plan.store.dispatch(saveOrder(buildOrder({ id: "order-3", lines: [buildTrayLine(2)] })));

    expect(plan.getShortfalls()).toMatchObject([
      { deliveryDate: DELIVERY_DATE, shortage: { grams: 0, trayCount: 2 } },
    ]);
    expect(plan.getAllocations()).toEqual(allocations);
  });

  test.each([
    ["a larger weight", buildLine({ amount: 500 }), [buildLine({ amount: 5000 })], { grams: 500 }],
    ["a whole-tray line", buildTrayLine(2), [buildLine(), buildTrayLine(2)], { trayCount: 2 }],
  ])("keeps its amount when another allocated order gets %s", async (_name, line, lines, expected) => {
    const plan = await createPlanStore({ orders: [buildOrder(), buildMarketOrder(line)] });
    plan.acceptWeek();
    plan.setToday("2026-09-12");
    plan.editOrder({ lines });
    expect(plan.getAllocations().filter(({ orderId }) => orderId === "order-2")).toMatchObject([expected]);
  });
});
