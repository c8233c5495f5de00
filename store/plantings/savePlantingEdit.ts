import type { PlantingEdit } from "@/domain/plantings/editPlantingForm";
import { editPlantings } from "@/store/plantings/editPlantings";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import { selectLaterSeriesPlantings } from "@/store/series/seriesSelectors";
import { editSeriesFrom } from "@/store/series/seriesThunks";
import type { AppThunk } from "@/store/storeTypes";

export function savePlantingEdit(plantingId: string, edit: PlantingEdit): AppThunk<ChangeReceipt> {
  return editPlantings([plantingId], (planting) => ({ ...planting, ...edit }));
}

/** Returns one receipt that undoes both changes. */
function mergeReceipts(first: ChangeReceipt, second: ChangeReceipt): ChangeReceipt {
  const entries = new Map(first.map((entry) => [entry.saved.id, entry]));
  for (const entry of second)
    entries.set(entry.saved.id, { ...(entries.get(entry.saved.id) ?? entry), saved: entry.saved });
  return [...entries.values()];
}

/** Also applies each changed field to the later plantings of the series. `editSeriesFrom` has no seed fields. */
export function saveSeriesEdit(plantingId: string, edit: PlantingEdit): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const anchor = selectPlantingById(getState(), plantingId);
    const { seedGramsPerTray, seedLot, ...fields } = edit;
    const seedChanges = {
      ...(seedGramsPerTray === anchor?.seedGramsPerTray ? {} : { seedGramsPerTray }),
      ...(seedLot?.purchaseId === anchor?.seedLot?.purchaseId ? {} : { seedLot }),
    };
    const laterIds = selectLaterSeriesPlantings(getState(), plantingId).map((planting) => planting.id);
    const receipt = dispatch(editSeriesFrom(plantingId, fields));
    if (Object.keys(seedChanges).length === 0) return receipt;
    return mergeReceipts(
      receipt,
      dispatch(editPlantings([plantingId, ...laterIds], (planting) => ({ ...planting, ...seedChanges }))),
    );
  };
}
