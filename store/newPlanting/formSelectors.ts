import {
  createInitialValues,
  EMPTY_VARIETY_VALUES,
  type NewPlantingValues,
  toRecipeValues,
  type VarietyValues,
} from "@/domain/newPlanting/formValues";
import type { LocalDate } from "@/domain/dates/localDate";
import { getRecipe } from "@/domain/varieties/varietyPreference";
import { selectToday } from "@/store/clock/todaySlice";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import { selectDefaultSeedLot } from "@/store/seeds/seedLotSelectors";
import { selectSettings, selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import type { RootState } from "@/store/storeTypes";
import { selectVarietyById, selectVarietyPreference } from "@/store/varieties/varietySelectors";

export interface NewPlantingParams {
  varietyId?: string;
  plantDate?: LocalDate;
  templatePlantingId?: string;
}

/** The form values that follow from the variety. Not memoized: read it in an event handler. */
export function selectVarietyValues(state: RootState, varietyId: string): VarietyValues {
  const variety = selectVarietyById(state, varietyId);
  if (variety === undefined) return EMPTY_VARIETY_VALUES;
  const recipe = getRecipe(variety, selectVarietyPreference(state, varietyId), selectTrayAreaRatio(state));
  return {
    ...toRecipeValues(recipe, selectSettings(state).weightUnit),
    varietyId,
    presoakChoice: null,
    seedLot: selectDefaultSeedLot(state, varietyId) ?? null,
  };
}

/** Not memoized: read it once, when the form opens. */
export function selectInitialValues(
  state: RootState,
  { varietyId, plantDate, templatePlantingId = "" }: NewPlantingParams,
): NewPlantingValues {
  const template = selectPlantingById(state, templatePlantingId);
  const varietyValues = selectVarietyValues(state, varietyId ?? template?.varietyId ?? "");
  return createInitialValues(varietyValues, { plantDate, template }, selectToday(state));
}
