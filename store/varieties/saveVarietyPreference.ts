import type { VarietyPreference } from "@/domain/varieties/varietyPreference";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";
import { selectVarietyPreference } from "@/store/varieties/varietySelectors";

/** Changes the given fields and keeps the others. A field set to undefined returns to the handbook's value. */
export function saveVarietyPreference(
  varietyId: string,
  fields: Pick<VarietyPreference, "timings" | "seedGramsPer1020" | "expectedYieldGPer1020">,
): AppThunk<ChangeReceipt> {
  return (dispatch, getState, { clock }) => {
    const preference = {
      ...selectVarietyPreference(getState(), varietyId),
      ...fields,
      id: varietyId,
      updatedAt: clock.getNow().toISOString(),
      deleted: false,
    };
    return dispatch(saveRecords({ varietyPreferences: [preference] }));
  };
}
