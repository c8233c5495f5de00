import { z } from "zod";

import { type LocalDate, localDateSchema } from "@/domain/dates/localDate";
import { createWeightInputSchema, formatWeightInput } from "@/domain/numbers/numberInput";
import type { WeightUnit } from "@/domain/numbers/weight";
import { getFirstHarvestDate } from "@/domain/plantings/harvests";
import { countCutOrLostTrays } from "@/domain/plantings/outcomes";
import {
  isPlantDateInRange,
  notesSchema,
  type Planting,
  seedGramsSchema,
  type SeedLot,
  trayCountSchema,
  trayLabelSchema,
} from "@/domain/plantings/planting";

export type PlantingEdit = Pick<
  Planting,
  "plantDate" | "trayCount" | "trayLabel" | "notes" | "seedGramsPerTray" | "seedLot"
>;

export interface EditPlantingValues extends Omit<PlantingEdit, "seedGramsPerTray" | "seedLot"> {
  seedWeight: string;
  /** react-hook-form reads undefined as "use the default value", so no lot is null. */
  seedLot: SeedLot | null;
}

export function getEditPlantingValues(planting: Planting, unit: WeightUnit): EditPlantingValues {
  const { plantDate, trayCount, trayLabel, notes, seedLot = null } = planting;
  const seedWeight = formatWeightInput(planting.seedGramsPerTray, unit);
  return { plantDate, trayCount, trayLabel, notes, seedWeight, seedLot };
}

/** The date rules apply only to a changed date, so that an old planting stays editable. */
export function createEditPlantingSchema(
  planting: Planting,
  today: LocalDate,
  unit: WeightUnit,
): z.ZodType<PlantingEdit, EditPlantingValues> {
  const firstHarvestDate = getFirstHarvestDate(planting);
  return z
    .object({
      plantDate: localDateSchema
        .refine((date) => date === planting.plantDate || isPlantDateInRange(date, today), {
          error: "plantDateRange",
        })
        .refine((date) => date === planting.plantDate || date <= (firstHarvestDate ?? date), {
          error: "plantings:edit.plantDateAfterHarvest",
        }),
      trayCount: trayCountSchema.min(countCutOrLostTrays(planting), {
        error: "plantings:edit.trayCountBelowUsed",
      }),
      trayLabel: z.string().trim().pipe(trayLabelSchema),
      notes: z.string().trim().pipe(notesSchema),
      seedWeight: createWeightInputSchema(unit, planting.seedGramsPerTray).pipe(seedGramsSchema),
      seedLot: z.custom<SeedLot | null>(),
    })
    .transform(({ seedWeight, seedLot, ...fields }) => ({
      ...fields,
      seedGramsPerTray: seedWeight,
      seedLot: seedLot ?? undefined,
    }));
}
