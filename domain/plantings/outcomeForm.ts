import { z } from "zod";

import { localDateSchema } from "@/domain/dates/localDate";
import { createWeightInputSchema, formatWeightInput } from "@/domain/numbers/numberInput";
import type { WeightUnit } from "@/domain/numbers/weight";
import { isLoss, type Outcome, type OutcomeLimits } from "@/domain/plantings/outcomes";
import { gramsSchema, LOSS_REASONS, type LossReason } from "@/domain/plantings/planting";

/** A harvest ignores `reason`, and a loss ignores `weight`. */
export interface OutcomeFormValues {
  date: string;
  trayCount: number;
  weight: string;
  reason: LossReason;
}

export function getOutcomeFormValues(outcome: Outcome, unit: WeightUnit): OutcomeFormValues {
  const { date, trayCount } = outcome;
  return isLoss(outcome)
    ? { date, trayCount, weight: "", reason: outcome.reason }
    : { date, trayCount, weight: formatWeightInput(outcome.grams, unit), reason: "other" };
}

/** Parses the form's values into an edited copy of `outcome`. */
export function createOutcomeFormSchema(
  outcome: Outcome,
  limits: OutcomeLimits,
  unit: WeightUnit,
): z.ZodType<Outcome, OutcomeFormValues> {
  const initialGrams = isLoss(outcome) ? undefined : outcome.grams;
  return z
    .object({
      date: localDateSchema.refine((date) => date >= limits.minimumDate && date <= limits.maximumDate, {
        error: "plantings:outcome.dateRange",
      }),
      trayCount: z
        .int({ error: "plantings:outcome.trayCountRange" })
        .min(limits.minimumTrayCount)
        .max(limits.maximumTrayCount),
      weight: createWeightInputSchema(unit, initialGrams).pipe(gramsSchema.optional()),
      reason: z.enum(LOSS_REASONS),
    })
    .transform(({ date, trayCount, weight, reason }) =>
      isLoss(outcome)
        ? { ...outcome, date, trayCount, reason }
        : { ...outcome, date, trayCount, grams: weight },
    );
}
