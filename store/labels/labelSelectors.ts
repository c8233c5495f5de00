import { createSelector } from "@reduxjs/toolkit";

import { parseLabelCode } from "@/domain/labels/labelCode";
import { listSowingsOfWeek, sortForLabeling } from "@/domain/labels/trayLabels";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOpenPlantings, selectPlantingById } from "@/store/plantings/plantingSelectors";
import { selectFirstWeekday } from "@/store/settings/settingsSelectors";
import type { RootState } from "@/store/storeTypes";

const selectSortedPlantings = createSelector(
  [selectOpenPlantings, selectToday, selectFirstWeekday],
  sortForLabeling,
);

/** The open plantings. The one with `plantingId` comes first, even if it is finished. */
export const selectLabelCandidates = createSelector(
  [
    selectSortedPlantings,
    (state: RootState, plantingId: string | undefined) =>
      plantingId === undefined ? undefined : selectPlantingById(state, plantingId),
  ],
  (plantings, firstPlanting) =>
    firstPlanting
      ? [firstPlanting, ...plantings.filter((planting) => planting !== firstPlanting)]
      : plantings,
);

export const selectSowingsOfWeek = createSelector(
  [selectOpenPlantings, selectToday, selectFirstWeekday],
  listSowingsOfWeek,
);

type ScanResult = { plantingId: string } | { error: "foreign" | "unknown" | "deleted" };

export function selectScanResult(state: RootState, scannedText: string): ScanResult {
  const plantingId = parseLabelCode(scannedText);
  if (plantingId === undefined) return { error: "foreign" };
  const planting = state.plantings.get(plantingId);
  if (planting === undefined) return { error: "unknown" };
  return planting.deleted ? { error: "deleted" } : { plantingId };
}
