import { z } from "zod";

import type { LocalDate } from "@/domain/dates/localDate";
import { roundToDecimals } from "@/domain/numbers/arithmetic";
import { numberInputSchema } from "@/domain/numbers/numberInput";
import {
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
  type WeightUnit,
} from "@/domain/numbers/weight";
import { correctionSchema, type Purchase, purchaseSchema } from "@/domain/seeds/seedSource";
import { formatPriceInput, priceInputSchema, shortTextInputSchema } from "@/domain/seeds/seedSourceForm";

/** Suppliers sell in all four, whichever unit the grower weighs in. */
export const BAG_UNITS = ["g", "kg", "oz", "lb"] as const;

const GRAMS_PER_BAG_UNIT = { g: 1, kg: GRAMS_PER_KILOGRAM, oz: GRAMS_PER_OUNCE, lb: GRAMS_PER_POUND };

const bagWeightInputSchema = z.object({ amount: z.string(), unit: z.enum(BAG_UNITS) });

export type BagWeightInput = z.infer<typeof bagWeightInputSchema>;

function toBagWeightInput(grams: number | undefined, weightUnit: WeightUnit): BagWeightInput {
  if (grams === undefined) return { amount: "", unit: weightUnit };
  const unit = weightUnit === "oz" && grams >= GRAMS_PER_POUND ? "lb" : weightUnit;
  return { amount: String(roundToDecimals(grams / GRAMS_PER_BAG_UNIT[unit], 2)), unit };
}

/** Input that still equals `initial.input` gives exactly `initial.grams`, so saving never rounds a weight. */
function createBagGramsSchema(initial?: {
  input: BagWeightInput;
  grams: number;
}): z.ZodType<number | undefined, BagWeightInput> {
  return bagWeightInputSchema.transform(({ amount, unit }, context) => {
    if (amount === initial?.input.amount && unit === initial.input.unit) return initial.grams;
    const result = numberInputSchema.safeParse(amount);
    if (result.success) return result.data === undefined ? undefined : result.data * GRAMS_PER_BAG_UNIT[unit];
    for (const { message } of result.error.issues)
      context.issues.push({ code: "custom", input: amount, message });
    return undefined;
  });
}

export type PurchaseFields = Omit<Purchase, "id">;

export interface PurchaseFormValues {
  grams: BagWeightInput;
  lotNumber: string;
  date: LocalDate;
  price: string;
}

export function toPurchaseFormValues(
  purchase: Purchase | undefined,
  weightUnit: WeightUnit,
  today: LocalDate,
): PurchaseFormValues {
  return {
    grams: toBagWeightInput(purchase?.grams, weightUnit),
    lotNumber: purchase?.lotNumber ?? "",
    date: purchase?.date ?? today,
    price: formatPriceInput(purchase?.price),
  };
}

/** `purchase` is the one being edited. */
export function createPurchaseFormSchema(
  purchase: Purchase | undefined,
  weightUnit: WeightUnit,
): z.ZodType<PurchaseFields, PurchaseFormValues> {
  const initial = purchase && { input: toBagWeightInput(purchase.grams, weightUnit), grams: purchase.grams };
  return z.object({
    grams: createBagGramsSchema(initial).pipe(purchaseSchema.shape.grams),
    lotNumber: shortTextInputSchema,
    date: purchaseSchema.shape.date,
    price: priceInputSchema,
  });
}

export const correctionFormSchema = z.object({
  remainingGrams: createBagGramsSchema().pipe(correctionSchema.shape.remainingGrams),
});
