import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import {
  getFirstPlantDate,
  getPresoakChoice,
  isBackDated,
  type NewPlantingValues,
  parseSeedGrams,
} from "@/domain/newPlanting/formValues";
import { applyPresoakChoice, type PresoakChoice } from "@/domain/newPlanting/presoakChoice";
import { clamp } from "@/domain/numbers/arithmetic";
import type { WeightUnit } from "@/domain/numbers/weight";
import { createPlanting } from "@/domain/plantings/createPlanting";
import { MAX_TRAY_COUNT, type Planting } from "@/domain/plantings/planting";
import { checkPastEvents } from "@/domain/plantings/scheduleEdits";
import { findRepeatError, listSeriesDates } from "@/domain/series/repeatRule";
import type { Variety } from "@/domain/varieties/variety";
import type { Recipe } from "@/domain/varieties/varietyPreference";

export type NewPlantings = [first: Planting, ...later: Planting[]];

export interface BuildContext {
  variety: Variety;
  trayAreaRatio: number;
  weightUnit: WeightUnit;
  now: Date;
  createId: () => string;
}

/** While `seedPerTray` is invalid, the result has the amount that the field started from. */
export function getFormRecipe(values: NewPlantingValues, weightUnit: WeightUnit): Recipe {
  const seedGramsPerTray = parseSeedGrams(values, weightUnit).data ?? values.initialSeedGrams;
  return { timings: values.timings, seedGramsPerTray };
}

/**
 * Returns the plantings that `values` describe, in date order. The live preview and Save share this
 * function, so it accepts invalid values: an invalid repeat rule gives only the first planting.
 */
export function buildPlantings(values: NewPlantingValues, context: BuildContext): NewPlantings {
  const { variety, trayAreaRatio, weightUnit, now, createId } = context;
  const today = toLocalDate(now);
  const firstDate = getFirstPlantDate(values, today);
  const isSeries = values.isRepeated && findRepeatError(firstDate, values.repeat, today) === undefined;
  const checksPastSteps = values.checksPastSteps && isBackDated(values, today);
  const sharedFields = {
    variety,
    trayAreaRatio,
    recipe: getFormRecipe(values, weightUnit),
    trayCount: clamp(values.trayCount, 1, MAX_TRAY_COUNT),
    trayLabel: values.trayLabel.trim(),
    notes: values.notes.trim(),
    seedLot: values.seedLot ?? undefined,
    seriesId: isSeries ? createId() : undefined,
  };

  function buildPlanting(plantDate: LocalDate, presoakChoice: PresoakChoice | null): Planting {
    const created = createPlanting({ ...sharedFields, id: createId(), plantDate }, now);
    const planting = applyPresoakChoice(created, presoakChoice, { now, today });
    return checksPastSteps && plantDate < today ? checkPastEvents(planting, today) : planting;
  }

  const laterDates = isSeries ? listSeriesDates(firstDate, values.repeat).slice(1) : [];
  return [
    buildPlanting(firstDate, getPresoakChoice(values, today)),
    ...laterDates.map((plantDate) => buildPlanting(plantDate, null)),
  ];
}
