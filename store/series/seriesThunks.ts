import type { PlantingEdit } from "@/domain/plantings/editPlantingForm";
import type { Planting } from "@/domain/plantings/planting";
import { applySeriesEdit } from "@/domain/series/seriesEdits";
import { editPlantings } from "@/store/plantings/editPlantings";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import { selectLaterSeriesPlantings } from "@/store/series/seriesSelectors";
import type { AppThunk } from "@/store/storeTypes";

function editAnchorAndLater(
  plantingId: string,
  edit: (planting: Planting, anchor: Planting) => Planting,
): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const anchor = selectPlantingById(getState(), plantingId);
    if (anchor === undefined) return [];
    const laterIds = selectLaterSeriesPlantings(getState(), plantingId).map((planting) => planting.id);
    return dispatch(editPlantings([plantingId, ...laterIds], (planting) => edit(planting, anchor)));
  };
}

/** Deletes `plantingId` and the later plantings of its series that are not started. */
export function deleteSeriesFrom(plantingId: string): AppThunk<ChangeReceipt> {
  return editAnchorAndLater(plantingId, (planting) => ({ ...planting, deleted: true }));
}

/** Applies `edit` to `plantingId`, and the same change to the later plantings that are not started. */
export function editSeriesFrom(plantingId: string, edit: PlantingEdit): AppThunk<ChangeReceipt> {
  return editAnchorAndLater(plantingId, (planting, anchor) => applySeriesEdit(planting, anchor, edit));
}
