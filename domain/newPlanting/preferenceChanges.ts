import { TIMING_FIELDS, type Timings, type Variety } from "@/domain/varieties/variety";
import { getRecipe, type Recipe, type VarietyPreference } from "@/domain/varieties/varietyPreference";

type PreferenceChanges = Pick<VarietyPreference, "timings" | "seedGramsPer1020">;

export function listChangedTimingFields(timings: Timings, baseline: Timings): (keyof Timings)[] {
  return TIMING_FIELDS.filter((field) => timings[field] !== baseline[field]);
}

/**
 * Returns the fields of `preference` that must change for the next planting to start from `recipe`. A value
 * equal to the handbook's becomes undefined, so that it follows later edits of the variety.
 */
export function getPreferenceChanges(
  recipe: Recipe,
  variety: Variety,
  preference: VarietyPreference | undefined,
  trayAreaRatio: number,
): PreferenceChanges {
  const { timings, seedGramsPerTray } = recipe;
  const current = getRecipe(variety, preference, trayAreaRatio);
  const handbook = getRecipe(variety, undefined, trayAreaRatio);
  const changes: PreferenceChanges = {};
  if (listChangedTimingFields(timings, current.timings).length > 0) {
    changes.timings = listChangedTimingFields(timings, handbook.timings).length > 0 ? timings : undefined;
  }
  if (seedGramsPerTray !== current.seedGramsPerTray) {
    changes.seedGramsPer1020 =
      seedGramsPerTray === handbook.seedGramsPerTray ? undefined : seedGramsPerTray / trayAreaRatio;
  }
  return changes;
}
