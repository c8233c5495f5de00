import { createFarmRecords } from "@/dev/scenarios/farmScenario";
import type { Order } from "@/domain/orders/order";
import type { Planting } from "@/domain/plantings/planting";
import { getSeedPricePerGram } from "@/domain/seeds/seedPrices";
import { selectSeedPrices } from "@/store/seeds/seedSourceSelectors";
import { selectLowSeedCount, selectShoppingList, selectStockForecast } from "@/store/seeds/stockSelectors";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";
import { buildPurchase, buildSeedSource, buildSowing } from "@/test/support/seedBuilders";

// Today is 2026-09-01. The stock is 300 g at 0.02 a gram, 100 g at 0.06 and 100 g without a price.
const source = buildSeedSource({
  purchases: [
    buildPurchase("A", { grams: 300, price: 6 }),
    buildPurchase("B", { date: "2026-08-10", grams: 100, price: 6 }),
    buildPurchase("C", { date: "2026-08-20", grams: 100 }),
  ],
});

async function createState(plantings: Planting[]) {
  const { store } = await createTestStore({ records: { seedSources: [source], plantings } });
  return store.getState();
}

test("planned plantings that overdraw their lot use the newer lots, to the last gram", async () => {
  const state = await createState([buildSowing("2026-09-05", 5, "A")]);
  expect(selectStockForecast(state, "radish")).toMatchObject({ neededGrams: 500, runOutDate: undefined });
  expect(selectLowSeedCount(state)).toBe(0);
});

test("lists the shortfall of four weeks, by the first sowing that cannot be filled", async () => {
  // 500 - 100 sown = 400. 09-05 leaves 100, 09-12 lacks 100, 09-28 lacks 100 more, and 09-29 is in week five.
  const state = await createState([
    buildSowing("2026-09-28", 1),
    buildSowing("2026-08-30", 1),
    buildSowing("2026-09-12", 2),
    buildSowing("2026-09-05", 3),
    buildSowing("2026-09-29", 4),
  ]);
  expect(selectShoppingList(state).shortItems).toMatchObject([
    {
      remainingGrams: 400,
      neededGrams: 600,
      shortfallGrams: 200,
      runOutDate: "2026-09-12",
      estimatedPrice: 12,
    },
  ]);
});

test("a run-out date beyond four weeks is shown but is not low", async () => {
  const state = await createState([buildSowing("2026-11-01", 6)]);
  expect(selectStockForecast(state, "radish")?.runOutDate).toBe("2026-11-01");
  expect(selectLowSeedCount(state)).toBe(0);
});

test("seed for a presoak is needed the day before planting", async () => {
  const planting = buildPlanting({ plantDate: "2026-09-10", trayCount: 30, timings: { presoakHours: 8 } });
  expect(selectStockForecast(await createState([planting]), "radish")?.runOutDate).toBe("2026-09-09");
});

test("counts the sowings that an order still needs", async () => {
  const order: Order = {
    id: "order",
    customerName: "Cafe",
    lines: [{ productKind: "variety", productId: "radish", unit: "trays", amount: 40 }],
    firstDeliveryDate: "2026-09-18",
    frequency: "once",
    isPaused: false,
    skippedDates: [],
    notes: "",
    updatedAt: source.updatedAt,
    deleted: false,
  };
  const { store } = await createTestStore({
    records: { seedSources: [source], orders: [order] },
    settings: { safetyMarginPercent: 0 },
  });
  // 40 trays at radish's 25 g, sown 8 days before the delivery.
  expect(selectStockForecast(store.getState(), "radish")).toMatchObject({
    shortfallGrams: 500,
    runOutDate: "2026-09-10",
  });
});

test("a variety without purchases is listed apart and is not low", async () => {
  const state = await createState([buildSowing("2026-09-05", 2, undefined, { varietyId: "kale" })]);
  expect(selectShoppingList(state).untrackedItems).toMatchObject([
    { varietyId: "kale", shortfallGrams: 200 },
  ]);
  expect(selectLowSeedCount(state)).toBe(0);
});

test.each([
  ["its lot's price", buildSowing("2026-08-25", 1, "B"), 0.06],
  ["the weighted average when its lot has no price", buildSowing("2026-08-25", 1, "C"), 0.03],
  ["the weighted average without a lot", buildSowing("2026-08-25", 1), 0.03],
  ["nothing without purchases", buildPlanting({ varietyId: "pea" }), undefined],
])("prices a planting's seed at %s", async (_name, planting, expectedPrice) => {
  expect(getSeedPricePerGram(selectSeedPrices(await createState([])), planting)).toBe(expectedPrice);
});

test.each([100, 1560])("the sample farm of %d plantings has two seeds running low", async (plantingCount) => {
  const { store } = await createTestStore({ records: createFarmRecords(plantingCount, "2026-09-01", 1) });
  expect(selectLowSeedCount(store.getState())).toBe(2);
});
