import { buildPlantings, getFormRecipe, type NewPlantings } from "@/domain/newPlanting/buildPlantings";
import type { NewPlantingValues } from "@/domain/newPlanting/formValues";
import { getPreferenceChanges } from "@/domain/newPlanting/preferenceChanges";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import { selectSettings, selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import type { AppThunk } from "@/store/storeTypes";
import { selectVarietyById, selectVarietyPreference } from "@/store/varieties/varietySelectors";

/**
 * Saves the plantings that `values` describe, and remembers adjusted days and seed for the variety.
 * `values` must pass `createNewPlantingSchema`. Both are stored, and undone, as one change.
 */
export function saveNewPlantings(
  values: NewPlantingValues,
): AppThunk<{ plantings: NewPlantings; receipt: ChangeReceipt }> {
  return (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const variety = selectVarietyById(state, values.varietyId);
    if (variety === undefined) throw new RangeError(`varietyId "${values.varietyId}" matches no variety`);
    const { weightUnit } = selectSettings(state);
    const trayAreaRatio = selectTrayAreaRatio(state);

    const now = clock.getNow();
    const plantings = buildPlantings(values, {
      variety,
      trayAreaRatio,
      weightUnit,
      now,
      createId,
    });

    const preference = selectVarietyPreference(state, variety.id);
    const changes = getPreferenceChanges(
      getFormRecipe(values, weightUnit),
      variety,
      preference,
      trayAreaRatio,
    );
    const varietyPreferences =
      Object.keys(changes).length > 0
        ? [{ ...preference, ...changes, id: variety.id, updatedAt: now.toISOString(), deleted: false }]
        : [];
    return { plantings, receipt: dispatch(saveRecords({ plantings, varietyPreferences })) };
  };
}
