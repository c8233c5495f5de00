import { selectWeekDeliveryCount, selectOrders } from "@/store/orders/orderSelectors";
import { selectRackSlotCount, selectSlotsInUseToday } from "@/store/rack/rackSelectors";
import { selectLowSeedCount } from "@/store/seeds/stockSelectors";
import { selectShortfalls, selectWeekSowingTrayCount } from "@/store/sowingPlan/sowingPlanSelectors";
import type { RootState } from "@/store/storeTypes";

export interface FarmCounts {
  orderCount: number;
  dueDeliveryCount: number;
  trayToSowCount: number;
  shortfallCount: number;
  lowSeedCount: number;
  usedSlotCount: number;
  slotCount: number | null;
}

/** Returns a new object on each call: compare the results with `shallowEqual`. */
export function selectFarmCounts(state: RootState): FarmCounts {
  return {
    orderCount: selectOrders(state).length,
    dueDeliveryCount: selectWeekDeliveryCount(state),
    trayToSowCount: selectWeekSowingTrayCount(state),
    shortfallCount: selectShortfalls(state).length,
    lowSeedCount: selectLowSeedCount(state),
    usedSlotCount: selectSlotsInUseToday(state),
    slotCount: selectRackSlotCount(state),
  };
}
