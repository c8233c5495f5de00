import { createSelector } from "@reduxjs/toolkit";

import { findLiveRecord, listLiveRecords } from "@/domain/records/record";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import { DEFAULT_ILLUSTRATION, type Illustration, type Variety } from "@/domain/varieties/variety";
import type { VarietyPreference } from "@/domain/varieties/varietyPreference";
import type { RootState } from "@/store/storeTypes";

/** The bundled and the custom varieties, in no particular order. */
export const selectVarieties = createSelector(
  [(state: RootState) => state.customVarieties],
  (customVarieties): Variety[] => [...BUNDLED_VARIETIES, ...listLiveRecords(customVarieties)],
);

export const selectVarietiesById = createSelector(
  [selectVarieties],
  (varieties): ReadonlyMap<string, Variety> => new Map(varieties.map((variety) => [variety.id, variety])),
);

/** Undefined for a deleted variety, and for another device's custom variety. */
export function selectVarietyById(state: RootState, varietyId: string): Variety | undefined {
  return selectVarietiesById(state).get(varietyId);
}

export function selectIllustration(state: RootState, varietyId: string): Illustration {
  return selectVarietyById(state, varietyId)?.illustration ?? DEFAULT_ILLUSTRATION;
}

export function selectVarietyPreference(state: RootState, varietyId: string): VarietyPreference | undefined {
  return findLiveRecord(state.varietyPreferences, varietyId);
}
