import { z } from "zod";

import { createWeightInputSchema } from "@/domain/numbers/numberInput";
import type { WeightUnit } from "@/domain/numbers/weight";
import type { Crop } from "@/domain/sowingPlan/crop";

const MAX_YIELD_GRAMS_PER_TRAY = 10_000;

const yieldGramsSchema = z
  .number({ error: "orders:errors.yieldRange" })
  .min(1)
  .max(MAX_YIELD_GRAMS_PER_TRAY)
  .optional();

export interface YieldFormValues {
  yields: { amount: string }[];
}

export interface YieldFormOutput {
  /** Grams per tray of the grower's size, in the order of the crops. Undefined for a blank field. */
  yields: { amount?: number }[];
}

export function getEnteredGramsPerTray({ planningYield }: Crop): number | undefined {
  return planningYield?.source === "entered" ? planningYield.gramsPerTray : undefined;
}

/** `initialGrams` is the stored value of a form with one field. */
export function createYieldFormSchema(
  weightUnit: WeightUnit,
  initialGrams?: number,
): z.ZodType<YieldFormOutput, YieldFormValues> {
  const amount = createWeightInputSchema(weightUnit, initialGrams).pipe(yieldGramsSchema);
  return z.object({ yields: z.array(z.object({ amount })) });
}
