import type { PlantingEdit } from "@/domain/plantings/editPlantingForm";
import { editPlantings } from "@/store/plantings/editPlantings";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

export function savePlantingEdit(plantingId: string, edit: PlantingEdit): AppThunk<ChangeReceipt> {
  return editPlantings([plantingId], (planting) => ({ ...planting, ...edit }));
}
