import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { groupCustomersPastSowingDate } from "@/domain/workSheet/customersPastSowingDate";
import type { PackingContext } from "@/domain/workSheet/packingContents";
import { selectToday } from "@/store/clock/todaySlice";
import { selectCropGetter, selectPlanInput, selectSowingPlan } from "@/store/sowingPlan/sowingPlanSelectors";
import type { RootState } from "@/store/storeTypes";

/** Independent of the sowing plan, so that checking a step on the Calendar does not recompute the plan. */
export const selectCustomersPastSowingDate = createSelector(
  [selectToday, (state: RootState) => state.orders, (state: RootState) => state.blends, selectCropGetter],
  (today, ordersById, blendsById, getCrop) =>
    groupCustomersPastSowingDate({ today, ordersById, blendsById, getCrop }),
  { memoize: lruMemoize },
);

/** Computes the sowing plan: select it only while a packing list is shown. */
export const selectPackingContext = createSelector(
  [selectPlanInput, selectSowingPlan],
  (input, { requirements }): PackingContext => ({ ...input, requirements }),
);
