import { createSelector } from "@reduxjs/toolkit";

import { listLaterSeriesPlantings } from "@/domain/series/seriesEdits";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOpenPlantings, selectPlantingById } from "@/store/plantings/plantingSelectors";

/** The plantings that "this and later" adds to `plantingId`: those of its series that are not started. */
export const selectLaterSeriesPlantings = createSelector(
  [selectOpenPlantings, selectPlantingById, selectToday],
  (plantings, anchor, today) => (anchor ? listLaterSeriesPlantings(plantings, anchor, today) : []),
);
