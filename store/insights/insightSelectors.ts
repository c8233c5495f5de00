import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { listVarietyInsights, summarizeOutcomes, type VarietyInsights } from "@/domain/insights/insights";
import { getWeekRange, hasOutcome, type InsightPeriod, restrictToRange } from "@/domain/insights/period";
import { selectToday } from "@/store/clock/todaySlice";
import { selectFinishedPlantings, selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectSeedPrices } from "@/store/seeds/seedSourceSelectors";
import { selectFirstWeekday, selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import type { RootState } from "@/store/storeTypes";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

const selectPartlyFinishedPlantings = createSelector(
  [selectOpenPlantings],
  (plantings) => plantings.filter(hasOutcome),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Keeps its identity when a step is checked, so the mounted Farm tab does not read history again. */
const selectPlantingsWithOutcome = createSelector(
  [selectFinishedPlantings, selectPartlyFinishedPlantings],
  (finished, partlyFinished) => finished.concat(partlyFinished),
);

export function selectHasOutcomes(state: RootState): boolean {
  return selectPlantingsWithOutcome(state).length > 0;
}

const selectWeekRange = createSelector(
  [
    (_state: RootState, period: InsightPeriod) => period,
    selectPlantingsWithOutcome,
    selectToday,
    selectFirstWeekday,
  ],
  getWeekRange,
);

const selectPlantingsInRange = createSelector([selectPlantingsWithOutcome, selectWeekRange], restrictToRange);

export const selectOutcomeSummary = createSelector(
  [selectPlantingsInRange, selectWeekRange],
  summarizeOutcomes,
);

export const selectVarietyInsightsList = createSelector(
  [
    selectPlantingsWithOutcome,
    selectWeekRange,
    selectPlantingsInRange,
    selectVarietiesById,
    selectSeedPrices,
    selectTrayAreaRatio,
  ],
  (plantings, range, plantingsInRange, varietiesById, seedPrices, trayAreaRatio) =>
    listVarietyInsights(plantings, { range, plantingsInRange, varietiesById, seedPrices, trayAreaRatio }),
);

/** Undefined when the variety has no harvest and no loss in `period`. */
export function selectVarietyInsights(
  state: RootState,
  period: InsightPeriod,
  varietyId: string,
): VarietyInsights | undefined {
  return selectVarietyInsightsList(state, period).find((insights) => insights.varietyId === varietyId);
}

export const selectVarietyOutcomeSummary = createSelector(
  [
    selectPlantingsInRange,
    selectWeekRange,
    (_state: RootState, _period: InsightPeriod, varietyId: string) => varietyId,
  ],
  (plantings, range, varietyId) =>
    summarizeOutcomes(
      plantings.filter((planting) => planting.varietyId === varietyId),
      range,
    ),
);
