import { toLocalInstant } from "@/domain/dates/localDate";
import { todayChanged } from "@/store/clock/todaySlice";
import { editPlantings } from "@/store/plantings/editPlantings";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { saveOrder } from "@/store/orders/orderThunks";
import { selectPlanWeeks, selectShortfalls, selectSurpluses } from "@/store/sowingPlan/sowingPlanSelectors";
import { createWeekPlantings } from "@/store/sowingPlan/sowingPlanThunks";
import { createTestStore } from "@/test/support/createTestStore";
import { buildOrder, buildYieldPreference } from "@/test/support/orderBuilders";

/** By default: 2026-09-05, a 10% margin, and one order of 1,000 g of radish at 300 g a tray for 09-16. */
export async function createPlanStore({ today = "2026-09-05", settings = {}, ...records } = {}) {
  const { store } = await createTestStore({
    now: toLocalInstant(today, "09:00"),
    settings,
    records: { orders: [buildOrder()], varietyPreferences: [buildYieldPreference()], ...records },
  });
  const getPlantings = () => selectAllPlantings(store.getState());
  return {
    store,
    getPlantings,
    getSowings: () => selectPlanWeeks(store.getState()).flatMap((week) => week.sowings),
    getShortfalls: () => selectShortfalls(store.getState()),
    getSurpluses: () => selectSurpluses(store.getState()),
    getAllocations: () => getPlantings().flatMap((planting) => planting.allocations),
    acceptWeek: (weekIndex = 0) => store.dispatch(createWeekPlantings(weekIndex)),
    setToday: (date) => store.dispatch(todayChanged(date)),
    editOrder: (fields) =>
      store.dispatch(saveOrder({ ...store.getState().orders.get("order-1"), ...fields })),
    editPlanting: (edit) => store.dispatch(editPlantings([getPlantings()[0].id], edit)),
  };
}

/** The default order after its 4 trays were created for 09-08, with the date then set to `today`. */
export async function createAcceptedPlanStore(today = "2026-09-05") {
  const plan = await createPlanStore();
  plan.acceptWeek();
  plan.setToday(today);
  return plan;
}
