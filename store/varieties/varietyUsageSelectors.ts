import { createSelector } from "@reduxjs/toolkit";

import { listLiveRecords } from "@/domain/records/record";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import type { RootState } from "@/store/storeTypes";

export interface DeletionBlocker {
  kind: "plantings" | "orders" | "blends";
  count: number;
}

/** The first kind of record that uses the variety, or null when it can be deleted. */
export const selectDeletionBlocker = createSelector(
  [
    selectAllPlantings,
    (state: RootState) => state.orders,
    (state: RootState) => state.blends,
    (_state: RootState, varietyId: string) => varietyId,
  ],
  (plantings, orders, blends, varietyId): DeletionBlocker | null => {
    const usingOrders = listLiveRecords(orders).filter(({ lines }) =>
      lines.some((line) => line.productKind === "variety" && line.productId === varietyId),
    );
    const usingBlends = listLiveRecords(blends).filter(({ parts }) =>
      parts.some((part) => part.varietyId === varietyId),
    );
    const blockers: DeletionBlocker[] = [
      { kind: "plantings", count: plantings.filter((planting) => planting.varietyId === varietyId).length },
      { kind: "orders", count: usingOrders.length },
      { kind: "blends", count: usingBlends.length },
    ];
    return blockers.find(({ count }) => count > 0) ?? null;
  },
);
