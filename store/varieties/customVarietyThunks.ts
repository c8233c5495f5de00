import { listChangedTimingFields } from "@/domain/newPlanting/preferenceChanges";
import { findLiveRecord, listLiveRecords } from "@/domain/records/record";
import type { Variety } from "@/domain/varieties/variety";
import type { VarietyPreference } from "@/domain/varieties/varietyPreference";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import type { AppThunk, RootState } from "@/store/storeTypes";
import { selectVarietyById, selectVarietyPreference } from "@/store/varieties/varietySelectors";
import { selectDeletionBlocker } from "@/store/varieties/varietyUsageSelectors";

/** A preference overrides the variety, so one that was kept would hide the edit from the next planting. */
function listClearedPreferences(state: RootState, variety: Variety): VarietyPreference[] {
  const previous = selectVarietyById(state, variety.id);
  const preference = selectVarietyPreference(state, variety.id);
  if (previous === undefined || preference === undefined) return [];
  const haveTimingsChanged = listChangedTimingFields(variety, previous).length > 0;
  const hasRateChanged = previous.seedingRateGPer1020 !== variety.seedingRateGPer1020;
  if (!haveTimingsChanged && !hasRateChanged) return [];
  return [
    {
      ...preference,
      timings: haveTimingsChanged ? undefined : preference.timings,
      seedGramsPer1020: hasRateChanged ? undefined : preference.seedGramsPer1020,
    },
  ];
}

export function saveCustomVariety(variety: Variety): AppThunk<ChangeReceipt> {
  return (dispatch, getState) =>
    dispatch(
      saveRecords({
        customVarieties: [{ ...variety, deleted: false }],
        varietyPreferences: listClearedPreferences(getState(), variety),
      }),
    );
}

/** Also unlinks the variety's seed sources. Returns null, and changes nothing, for a bundled or used variety. */
export function deleteCustomVariety(varietyId: string): AppThunk<ChangeReceipt | null> {
  return (dispatch, getState) => {
    const state = getState();
    const variety = findLiveRecord(state.customVarieties, varietyId);
    if (variety === undefined || selectDeletionBlocker(state, varietyId) !== null) return null;
    const preference = selectVarietyPreference(state, varietyId);
    return dispatch(
      saveRecords({
        customVarieties: [{ ...variety, deleted: true }],
        varietyPreferences: preference ? [{ ...preference, deleted: true }] : [],
        seedSources: listLiveRecords(state.seedSources)
          .filter((source) => source.varietyId === varietyId)
          .map((source) => ({ ...source, varietyId: undefined })),
      }),
    );
  };
}
