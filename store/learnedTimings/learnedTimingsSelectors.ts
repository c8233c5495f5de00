import { createSelector } from "@reduxjs/toolkit";

import { listRecentDaysToHarvest } from "@/domain/learnedTimings/learnedTimings";
import { selectToday } from "@/store/clock/todaySlice";
import { selectHistoryByVarietyId } from "@/store/plantings/plantingSelectors";
import type { RootState } from "@/store/storeTypes";

export const selectRecentDaysToHarvest = createSelector(
  [(state: RootState, varietyId: string) => selectHistoryByVarietyId(state).get(varietyId), selectToday],
  (plantings, today) => listRecentDaysToHarvest(plantings ?? [], today),
);
