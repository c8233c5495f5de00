import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { isFinished } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { findLiveRecord } from "@/store/records/collectionReducer";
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

const keepEqualList = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameItems } };

/** The plantings that still have trays, planned ones included, in no particular order. */
export const selectOpenPlantings = createSelector([selectPartition], ({ open }) => open, keepEqualList);

/**
 * The harvested and discarded plantings, in no particular order. The array keeps its identity while only
 * open plantings change, so a selector over history does not run again when a step is checked.
 */
export const selectFinishedPlantings = createSelector(
  [selectPartition],
  ({ finished }) => finished,
  keepEqualList,
);

/** Every planting that is not deleted. Prefer the two selectors above, which change less often. */
export const selectAllPlantings = createSelector(
  [selectFinishedPlantings, selectOpenPlantings],
  (finished, open) => finished.concat(open),
);

/** The finished plantings of each variety id, in no particular order. */
export const selectHistoryByVarietyId = createSelector(
  [selectFinishedPlantings],
  (plantings): ReadonlyMap<string, readonly Planting[]> => {
    const history = new Map<string, Planting[]>();
    for (const planting of plantings) {
      const varietyPlantings = history.get(planting.varietyId);
      if (varietyPlantings === undefined) history.set(planting.varietyId, [planting]);
      else varietyPlantings.push(planting);
    }
    return history;
  },
  { memoize: lruMemoize },
);
