import type { z } from "zod";

import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { getDefaultPresoakChoice, type PresoakChoice } from "@/domain/newPlanting/presoakChoice";
import { createWeightInputSchema, formatWeightInput } from "@/domain/numbers/numberInput";
import type { WeightUnit } from "@/domain/numbers/weight";
import { type Planting, seedGramsSchema, type SeedLot } from "@/domain/plantings/planting";
import { calculatePlantDateAfterPresoak } from "@/domain/plantings/presoak";
import { DEFAULT_REPEAT_RULE, type RepeatRule } from "@/domain/series/repeatRule";
import type { Timings } from "@/domain/varieties/variety";
import type { Recipe } from "@/domain/varieties/varietyPreference";

export const DATE_MODES = ["plantOn", "readyBy"] as const;
export type DateMode = (typeof DATE_MODES)[number];

export interface RecipeValues {
  timings: Timings;
  /** The field's text, in the grower's unit. */
  seedPerTray: string;
  /** The unrounded value that `seedPerTray` was filled from. */
  initialSeedGrams: number;
}

export interface VarietyValues extends RecipeValues {
  /** Empty until a variety is chosen. */
  varietyId: string;
  /** Null selects the default for the planting date. */
  presoakChoice: PresoakChoice | null;
  seedLot: SeedLot | null;
}

export interface NewPlantingValues extends VarietyValues {
  dateMode: DateMode;
  /** The planting date in "plantOn" mode, and the first harvest day in "readyBy" mode. */
  date: LocalDate;
  trayCount: number;
  trayLabel: string;
  notes: string;
  checksPastSteps: boolean;
  isRepeated: boolean;
  repeat: RepeatRule;
}

/** The form shows none of these values, and fails validation, while `varietyId` is empty. */
export const EMPTY_VARIETY_VALUES: VarietyValues = {
  varietyId: "",
  timings: {
    presoakHours: 0,
    germinationDays: 1,
    stackDays: 0,
    blackoutDays: 0,
    harvestMinDays: 0,
    harvestMaxDays: 0,
  },
  seedPerTray: "1",
  initialSeedGrams: 1,
  presoakChoice: null,
  seedLot: null,
};

export function toRecipeValues({ timings, seedGramsPerTray }: Recipe, unit: WeightUnit): RecipeValues {
  return {
    timings,
    seedPerTray: formatWeightInput(seedGramsPerTray, unit),
    initialSeedGrams: seedGramsPerTray,
  };
}

export function parseSeedGrams(values: RecipeValues, unit: WeightUnit): z.ZodSafeParseResult<number> {
  return createWeightInputSchema(unit, values.initialSeedGrams)
    .pipe(seedGramsSchema)
    .safeParse(values.seedPerTray);
}

/** A new date discards the presoak choice, because "startNow" would override that date. */
export function toDateValues(
  dateMode: DateMode,
  date: LocalDate,
  today: LocalDate,
): Pick<NewPlantingValues, "dateMode" | "date" | "presoakChoice" | "checksPastSteps"> {
  return { dateMode, date, presoakChoice: null, checksPastSteps: dateMode === "plantOn" && date < today };
}

export function createInitialValues(
  varietyValues: VarietyValues,
  { plantDate, template }: { plantDate?: LocalDate; template?: Planting },
  today: LocalDate,
): NewPlantingValues {
  return {
    ...varietyValues,
    ...toDateValues("plantOn", plantDate ?? today, today),
    trayCount: template?.trayCount ?? 1,
    trayLabel: template?.trayLabel ?? "",
    notes: template?.notes ?? "",
    isRepeated: false,
    repeat: DEFAULT_REPEAT_RULE,
  };
}

/** Returns the planting date that the date field asks for, before the presoak rule. */
export function getRequestedPlantDate({ dateMode, date, timings }: NewPlantingValues): LocalDate {
  return dateMode === "plantOn" ? date : addDays(date, -timings.harvestMinDays);
}

/** Returns the `date` that gives the same schedule in `dateMode`. */
export function convertDateToMode(values: NewPlantingValues, dateMode: DateMode): LocalDate {
  return addDays(getRequestedPlantDate(values), dateMode === "plantOn" ? 0 : values.timings.harvestMinDays);
}

export function isReadyByTooSoon(values: NewPlantingValues, today: LocalDate): boolean {
  return values.dateMode === "readyBy" && getRequestedPlantDate(values) < today;
}

export function isBackDated(values: NewPlantingValues, today: LocalDate): boolean {
  return values.dateMode === "plantOn" && getFirstPlantDate(values, today) < today;
}

/** Null without a presoak, and while the grower has yet to choose. */
export function getPresoakChoice(values: NewPlantingValues, today: LocalDate): PresoakChoice | null {
  const { presoakHours } = values.timings;
  if (presoakHours === 0) return null;
  return values.presoakChoice ?? getDefaultPresoakChoice(getRequestedPlantDate(values), presoakHours, today);
}

/** Returns the date of the first planting, after the presoak rule. */
export function getFirstPlantDate(values: NewPlantingValues, today: LocalDate): LocalDate {
  return getPresoakChoice(values, today) === "startNow"
    ? calculatePlantDateAfterPresoak(today, values.timings.presoakHours)
    : getRequestedPlantDate(values);
}
