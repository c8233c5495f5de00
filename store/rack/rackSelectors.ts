import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import type { Planting } from "@/domain/plantings/planting";
import { findFirstDayOverCapacity, forecastRackUsage, type RackContext } from "@/domain/rack/rackUsage";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import { selectAllPlanDrafts } from "@/store/sowingPlan/sowingPlanSelectors";
import type { RootState } from "@/store/storeTypes";

const selectRackContext = createSelector(
  [selectToday, selectTrayAreaRatio],
  (today, trayAreaRatio): RackContext => ({ today, trayAreaRatio }),
);

export function selectRackSlotCount(state: RootState): number | null {
  return state.settings.rackSlotCount;
}

export const selectRackForecast = createSelector([selectOpenPlantings, selectRackContext], forecastRackUsage);

/** Also counts the sowings that the plan has not created yet. */
export const selectRackForecastWithPlan = createSelector(
  [selectOpenPlantings, selectAllPlanDrafts, selectRackContext],
  (plantings, drafts, context) => forecastRackUsage([...plantings, ...drafts], context),
);

export function selectSlotsInUseToday(state: RootState): number {
  return selectRackForecast(state)[0]?.usedSlotCount ?? 0;
}

export const selectFirstDayOverCapacity = createSelector(
  [
    (_state: RootState, drafts: readonly Planting[]) => drafts,
    selectOpenPlantings,
    selectRackSlotCount,
    selectRackContext,
  ],
  (drafts, plantings, slotCount, context) =>
    slotCount === null ? undefined : findFirstDayOverCapacity(drafts, plantings, slotCount, context),
  { memoize: lruMemoize },
);
