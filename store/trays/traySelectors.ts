import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { sumBy } from "@/domain/numbers/arithmetic";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { searchPlantings } from "@/domain/trays/plantingSearch";
import {
  listGrowingPlantings,
  listPlannedPlantings,
  sortFinishedPlantings,
  TRAY_GROUPS,
  type TrayGroup,
} from "@/domain/trays/trayGroups";
import { selectToday } from "@/store/clock/todaySlice";
import { selectFinishedPlantings, selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import type { RootState } from "@/store/storeTypes";

const GROUP_SELECTORS = {
  growing: createSelector([selectOpenPlantings, selectToday], listGrowingPlantings),
  planned: createSelector([selectOpenPlantings, selectToday], listPlannedPlantings),
  finished: createSelector([selectFinishedPlantings], sortFinishedPlantings),
};

function selectGroupPlantings(state: RootState, group: TrayGroup): readonly Planting[] {
  return GROUP_SELECTORS[group](state);
}

// The default memoizer would retain the result of every query.
const BOUNDED_CACHE_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { maxSize: TRAY_GROUPS.length },
  argsMemoize: lruMemoize,
};

export const selectTrayList = createSelector(
  [selectGroupPlantings, (_state: RootState, _group: TrayGroup, query: string) => query],
  searchPlantings,
  BOUNDED_CACHE_OPTIONS,
);

/** Returns the first group in which `query` matches a planting. */
export function selectFirstMatchingGroup(state: RootState, query: string): TrayGroup | undefined {
  return TRAY_GROUPS.find((group) => selectTrayList(state, group, query).length > 0);
}

/** A pass over history is faster in the order of loading, which is also its order in memory. */
function selectUnsortedGroupPlantings(state: RootState, group: TrayGroup): readonly Planting[] {
  return group === "finished" ? selectFinishedPlantings(state) : selectGroupPlantings(state, group);
}

/** Counts the remaining trays of open plantings, and all trays of finished ones. */
export const selectGroupTotals = createSelector(
  [selectUnsortedGroupPlantings, (_state: RootState, group: TrayGroup) => group],
  (plantings, group) => ({
    plantingCount: plantings.length,
    trayCount: sumBy(plantings, (planting) =>
      group === "finished" ? planting.trayCount : countRemainingTrays(planting),
    ),
  }),
);
