import { createSelector } from "@reduxjs/toolkit";

import { listRecentVarietyIds } from "@/domain/newPlanting/recentVarieties";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";

export const selectRecentVarietyIds = createSelector([selectAllPlantings], listRecentVarietyIds);
