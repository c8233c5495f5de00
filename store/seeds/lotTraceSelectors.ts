import { createSelector } from "@reduxjs/toolkit";

import type { LotBalance } from "@/domain/seeds/lotBalances";
import { traceLot } from "@/domain/seeds/lotTrace";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { selectSourceLots } from "@/store/seeds/seedLotSelectors";
import { selectSeedSourceById } from "@/store/seeds/seedSourceSelectors";
import type { RootState } from "@/store/storeTypes";

/** Undefined when the source or the purchase was deleted. */
export function selectLot(
  state: RootState,
  seedSourceId: string,
  purchaseId: string,
): LotBalance | undefined {
  const source = selectSeedSourceById(state, seedSourceId);
  return source && selectSourceLots(state, source).find(({ purchase }) => purchase.id === purchaseId);
}

export const selectLotTrace = createSelector(
  [
    selectAllPlantings,
    selectLot,
    (_state: RootState, _seedSourceId: string, purchaseId: string) => purchaseId,
  ],
  (plantings, lot, purchaseId) => traceLot(plantings, purchaseId, lot?.inferredPlantingIds ?? []),
);

export const selectHasSourcePlantings = createSelector(
  [selectAllPlantings, (_state: RootState, seedSourceId: string) => seedSourceId],
  (plantings, seedSourceId) => plantings.some(({ seedLot }) => seedLot?.seedSourceId === seedSourceId),
);
