import { buildPackingContents } from "@/domain/workSheet/packingContents";
import { selectWorkSheet } from "@/store/calendar/calendarSelectors";
import { saveOrder } from "@/store/orders/orderThunks";
import { selectFormatters } from "@/store/settings/settingsSelectors";
import { selectPackingContext } from "@/store/workSheet/packingSelectors";
import { renderWorkSheetPage } from "@/store/workSheet/workSheetPage";
import { createAcceptedPlanStore, createPlanStore } from "@/test/store/sowingPlan/createPlanStore";
import { buildBlend, buildLine, buildOrder, buildYieldPreference } from "@/test/support/orderBuilders";

const DELIVERY_DATE = "2026-09-16";
const BLEND_LINE = buildLine({ productKind: "blend", productId: "blend-1" });

function listContents({ store }, date = DELIVERY_DATE) {
  const state = store.getState();
  return selectWorkSheet(state, date, "day").days[0].packingLists.map((list) => ({
    customerName: list.customerName,
    ...buildPackingContents(list, selectPackingContext(state)),
  }));
}

function harvestAllTrays(plan, grams) {
  const harvest = { id: "cut", date: DELIVERY_DATE, trayCount: 4, grams, isSecondCut: false };
  plan.editPlanting((planting) => ({ ...planting, harvests: [harvest] }));
}

function createBlendPlanStore(today) {
  return createPlanStore({
    today,
    orders: [buildOrder({ lines: [buildLine({ amount: 200 }), BLEND_LINE] })],
    blends: [buildBlend()],
    varietyPreferences: [buildYieldPreference(), buildYieldPreference("kale")],
  });
}

describe("shortages", () => {
  test("a covered order has none", async () => {
    expect(listContents(await createAcceptedPlanStore(DELIVERY_DATE))).toMatchObject([{ shortages: [] }]);
  });

  test("a light cut is short by the difference", async () => {
    const plan = await createAcceptedPlanStore(DELIVERY_DATE);
    harvestAllTrays(plan, 900);
    expect(listContents(plan)).toMatchObject([{ items: [{ grams: 1000 }], shortages: [{ grams: 100 }] }]);
  });

  test("an order that outgrows its trays is listed in full", async () => {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.editOrder({ lines: [buildLine({ amount: 1500 })] });
    expect(listContents(plan)).toMatchObject([
      { items: [{ grams: 1500 }], shortages: [{ grams: 300, canSowInTime: false }] },
    ]);
  });

  test("a shortage that sowing can still cover says so", async () => {
    const plan = await createAcceptedPlanStore();
    plan.editOrder({ lines: [buildLine({ amount: 1500 })] });
    expect(listContents(plan)).toMatchObject([{ shortages: [{ canSowInTime: true }] }]);
  });

  test("the customer who was allocated first is served first", async () => {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.store.dispatch(saveOrder(buildOrder({ id: "order-0", customerName: "Cafe" })));
    expect(listContents(plan)).toMatchObject([
      { customerName: "Cafe", shortages: [{ grams: 800 }] },
      { customerName: "Harbor Bistro", shortages: [] },
    ]);
  });

  test("an order that was too soon to grow has a list", async () => {
    const orders = [buildOrder({ lines: [buildLine({ unit: "trays", amount: 2 })] })];
    expect(listContents(await createPlanStore({ today: "2026-09-14", orders }))).toMatchObject([
      { items: [{ trayCount: 2 }], shortages: [{ trayCount: 2 }] },
    ]);
  });

  test("an order that can still be sown has no list yet", async () => {
    expect(listContents(await createPlanStore())).toEqual([]);
  });
});

describe("items", () => {
  test("a blend keeps its parts apart from the same variety ordered loose", async () => {
    const plan = await createBlendPlanStore("2026-09-02");
    plan.acceptWeek();
    expect(listContents(plan)[0].items).toMatchObject([
      { name: "Radish", grams: 200, parts: [] },
      {
        name: "House mix",
        grams: 1000,
        parts: [
          { name: "Radish", grams: 750 },
          { name: "Kale", grams: 250 },
        ],
      },
    ]);
  });

  test("an earlier harvest day lists only the lines that it cuts for", async () => {
    const plan = await createAcceptedPlanStore("2026-09-12");
    plan.editOrder({ lines: [buildLine(), buildLine({ productId: "kale" })] });
    plan.editPlanting((planting) => ({ ...planting, eventOffsetDays: { harvestStart: -1 } }));
    expect(listContents(plan, "2026-09-15")).toMatchObject([{ items: [{ name: "Radish" }], shortages: [] }]);
  });

  test("a phone without the order lists the allocations", async () => {
    const plantings = (await createAcceptedPlanStore()).getPlantings();
    expect(listContents(await createPlanStore({ orders: [], plantings }))).toMatchObject([
      { items: [{ name: "Radish", grams: 1000 }], shortages: [] },
    ]);
  });

  test("a past delivery ignores later changes to the order", async () => {
    const plan = await createAcceptedPlanStore("2026-09-17");
    plan.editOrder({ lines: [buildLine({ amount: 1500 })] });
    expect(listContents(plan)).toMatchObject([{ items: [{ grams: 1000 }], shortages: [] }]);
  });
});

test("the printed sheet has the shortages and the blend's parts", async () => {
  const state = (await createBlendPlanStore(DELIVERY_DATE)).store.getState();
  const page = renderWorkSheetPage(selectWorkSheet(state, DELIVERY_DATE, "day"), {
    today: DELIVERY_DATE,
    formatters: selectFormatters(state),
    packingContext: selectPackingContext(state),
  });
  expect(page).toMatch(/Kale is 250\sg short.*House mix.*Radish.*750\sg/s);
});
