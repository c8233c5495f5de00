import * as fc from "fast-check";

import { addDays } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { listDeliveryDates } from "@/domain/orders/deliveries";
import { ORDER_FREQUENCIES } from "@/domain/orders/order";
import { listPortions } from "@/domain/orders/portions";
import { plantingSchema } from "@/domain/plantings/planting";
import { isInHarvestWindow, sumAllocations } from "@/domain/sowingPlan/supply";
import { saveOrder } from "@/store/orders/orderThunks";
import { selectOutdatedRequirements } from "@/store/sowingPlan/sowingPlanSelectors";
import { createPlanStore } from "@/test/store/sowingPlan/createPlanStore";
import { buildBlend, buildOrder, buildYieldPreference } from "@/test/support/orderBuilders";

const TODAY = "2026-09-05";
const WEEK_INDEXES = [0, 1, 2, 3];
const CROPS = {
  radish: { days: 8, grams: 300 },
  kale: { days: 10, grams: 227 },
  pea: { days: 8, grams: 333.3 },
};

const PREFERENCES = Object.entries(CROPS).map(([id, { grams }]) => buildYieldPreference(id, grams));

const lineArbitrary = fc
  .tuple(
    fc.constantFrom("radish", "kale", "pea", "blend-1"),
    fc.oneof(
      fc.record({ unit: fc.constant("grams"), amount: fc.integer({ min: 1, max: 5000 }) }),
      fc.record({ unit: fc.constant("trays"), amount: fc.integer({ min: 1, max: 999 }) }),
    ),
  )
  .map(([productId, amount]) => ({
    productKind: productId in CROPS ? "variety" : "blend",
    productId,
    ...amount,
  }));

const dateArbitrary = fc.integer({ min: 7, max: 15 }).map((dayCount) => addDays(TODAY, dayCount));

const ordersArbitrary = fc
  .array(
    fc.record({
      lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
      firstDeliveryDate: dateArbitrary,
      frequency: fc.constantFrom(...ORDER_FREQUENCIES),
      skippedDates: fc.array(dateArbitrary, { maxLength: 2 }),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((orders) => orders.map((fields, index) => buildOrder({ ...fields, id: `order-${index}` })));

/** Accepts `initialOrders`, overwrites them with `changedOrders`, accepts again, and passes the store on. */
function assertForAcceptedPlans(checkPlan) {
  const property = fc.asyncProperty(
    ordersArbitrary,
    ordersArbitrary,
    fc.integer({ min: 0, max: 50 }),
    async (initialOrders, changedOrders, safetyMarginPercent) => {
      const plan = await createPlanStore({
        today: TODAY,
        orders: initialOrders,
        blends: [buildBlend()],
        varietyPreferences: PREFERENCES,
        settings: { safetyMarginPercent },
      });
      WEEK_INDEXES.forEach((weekIndex) => plan.acceptWeek(weekIndex));
      for (const order of changedOrders) {
        const { releasedPlantings } = plan.store.getState().orders.get(order.id) ?? {};
        plan.store.dispatch(saveOrder({ ...order, releasedPlantings }));
      }
      WEEK_INDEXES.forEach((weekIndex) => plan.acceptWeek(weekIndex));
      checkPlan(plan);
    },
  );
  return fc.assert(property, { numRuns: 40 });
}

test("an accepted plan allocates every order that can be grown in time, exactly", () =>
  assertForAcceptedPlans(({ store, getPlantings }) => {
    const { orders, blends } = store.getState();
    for (const order of orders.values()) {
      for (const portion of listPortions(order, blends)) {
        const firstDate = addDays(TODAY, CROPS[portion.varietyId].days);
        for (const date of listDeliveryDates(order, firstDate, addDays(firstDate, 27))) {
          const allocations = getPlantings()
            .filter(
              (planting) => planting.varietyId === portion.varietyId && isInHarvestWindow(planting, date),
            )
            .flatMap((planting) => planting.allocations)
            .filter(({ orderId, deliveryDate }) => orderId === order.id && deliveryDate === date);
          expect(sumBy(allocations, ({ grams }) => grams)).toBeCloseTo(portion.grams);
          expect(sumBy(allocations, ({ trayCount = 0 }) => trayCount)).toBeCloseTo(portion.trayCount);
        }
      }
    }
  }));

test("every planting is valid and large enough for its allocations", () =>
  assertForAcceptedPlans(({ getPlantings }) => {
    for (const planting of getPlantings()) {
      const gramsPerTray = CROPS[planting.varietyId].grams;
      const allocatedTrayCount = sumBy(
        planting.allocations,
        ({ grams, trayCount }) => trayCount ?? grams / gramsPerTray,
      );
      expect(allocatedTrayCount).toBeLessThanOrEqual(planting.trayCount + 0.001);
      expect(plantingSchema.safeParse(planting).error).toBeUndefined();
    }
  }));

test("planning again adds nothing", () =>
  assertForAcceptedPlans(({ acceptWeek }) => {
    expect(WEEK_INDEXES.flatMap((weekIndex) => acceptWeek(weekIndex))).toEqual([]);
  }));

test("edits and planning leave no allocation outdated", () =>
  assertForAcceptedPlans(({ store }) => {
    expect(selectOutdatedRequirements(store.getState())).toEqual([]);
  }));

test("an added order changes no other order's allocated amount", () =>
  fc.assert(
    fc.asyncProperty(ordersArbitrary, ordersArbitrary, async (orders, [addedOrder]) => {
      const plan = await createPlanStore({
        today: TODAY,
        orders,
        blends: [buildBlend()],
        varietyPreferences: PREFERENCES,
      });
      const sumOrderAllocations = ({ id }) =>
        sumAllocations(plan.getAllocations().filter(({ orderId }) => orderId === id));
      WEEK_INDEXES.forEach((weekIndex) => plan.acceptWeek(weekIndex));
      const expectedAmounts = orders.map(sumOrderAllocations).map(({ grams, trayCount }) => ({
        grams: expect.closeTo(grams),
        trayCount: expect.closeTo(trayCount),
      }));

      plan.store.dispatch(saveOrder({ ...addedOrder, id: "added" }));

      expect(orders.map(sumOrderAllocations)).toEqual(expectedAmounts);
      expect(selectOutdatedRequirements(plan.store.getState())).toEqual([]);
    }),
    { numRuns: 40 },
  ));
