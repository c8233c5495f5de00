import { z } from "zod";

import { roundToDecimals } from "@/domain/numbers/arithmetic";
import { MAX_SEED_GRAMS_PER_TRAY } from "@/domain/plantings/planting";
import { dateTimeSchema, idSchema } from "@/domain/records/record";
import {
  checkTimingOrder,
  pickTimings,
  type Timings,
  timingsShape,
  type Variety,
} from "@/domain/varieties/variety";

/** The grower's own values for a variety, which its next planting starts from. `id` is the variety's id. */
export const varietyPreferenceSchema = z.object({
  id: idSchema,
  timings: z.object(timingsShape).check(checkTimingOrder).optional(),
  seedGramsPer1020: z.number().positive().optional(),
  /** The yield that the grower entered for planning, used until three harvests are weighed. */
  expectedYieldGPer1020: z.number().positive().optional(),
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
});

export type VarietyPreference = z.infer<typeof varietyPreferenceSchema>;

export interface Recipe {
  timings: Timings;
  seedGramsPerTray: number;
}

/** Returns the days and the seed amount that a new planting of `variety` starts from. */
export function getRecipe(
  variety: Variety,
  preference: VarietyPreference | undefined,
  trayAreaRatio: number,
): Recipe {
  const seedGrams = (preference?.seedGramsPer1020 ?? variety.seedingRateGPer1020) * trayAreaRatio;
  return {
    timings: preference?.timings ?? pickTimings(variety),
    // Six decimals remove the floating-point error of scaling to a 1020 tray and back.
    seedGramsPerTray: Math.min(roundToDecimals(seedGrams, 6), MAX_SEED_GRAMS_PER_TRAY),
  };
}
