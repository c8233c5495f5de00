import { createSelector } from "@reduxjs/toolkit";

import { createVarietySearchIndex } from "@/domain/varieties/varietySearch";
import { selectVarieties } from "@/store/varieties/varietySelectors";

export const selectVarietySearchIndex = createSelector([selectVarieties], createVarietySearchIndex);
