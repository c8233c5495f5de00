import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { groupByVariety } from "@/domain/collections/groupBy";
import { isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { findLiveRecord } from "@/domain/records/record";
import type { RootState } from "@/store/storeTypes";

export function selectPlantingById(state: RootState, plantingId: string): Planting | undefined {
  return findLiveRecord(state.plantings, plantingId);
}

function haveSameItems(first: readonly Planting[], second: readonly Planting[]): boolean {
  return first.length === second.length && first.every((planting, index) => planting === second[index]);
}

const selectPartition = createSelector(
  [(state: RootState) => state.plantings],
  (plantings) => {
    const open: Planting[] = [];
    const finished: Planting[] = [];
    for (const planting of plantings.values()) {
      if (!planting.deleted) (isFinished(planting) ? finished : open).push(planting);
    }
    return { open, finished };
  },
  { memoize: lruMemoize },
);

const STABLE_LIST_OPTIONS = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameItems } };

/** The plantings that still have trays, planned ones included, in no particular order. */
export const selectOpenPlantings = createSelector([selectPartition], ({ open }) => open, STABLE_LIST_OPTIONS);

/**
 * The harvested and discarded plantings, in no particular order. The array keeps its identity while only
 * open plantings change, so a selector over history does not run again when a step is checked.
 */
export const selectFinishedPlantings = createSelector(
  [selectPartition],
  ({ finished }) => finished,
  STABLE_LIST_OPTIONS,
);

/** Every planting that is not deleted. Prefer the two selectors above, which change less often. */
export const selectAllPlantings = createSelector(
  [selectFinishedPlantings, selectOpenPlantings],
  (finished, open) => finished.concat(open),
);

/** The finished plantings of each variety id, in no particular order. */
export const selectHistoryByVarietyId = createSelector(
  [selectFinishedPlantings],
  (plantings) => groupByVariety(plantings),
  { memoize: lruMemoize },
);
