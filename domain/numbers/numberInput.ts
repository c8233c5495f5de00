import { z } from "zod";

import { roundToDecimals } from "@/domain/numbers/arithmetic";
import { convertFromGrams, convertToGrams, type WeightUnit } from "@/domain/numbers/weight";

export type DecimalResult = { value: number } | { error: "numberInvalid" | "numberAmbiguous" };

const ONE_SEPARATOR_BEFORE_THREE_DIGITS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_NUMBER = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^(-?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const MAX_NUMBER_LENGTH = 30;

/** Accepts a decimal comma or point. "1,250" and "1.250" are ambiguous: each has two readings. */
export function parseDecimal(input: string): DecimalResult {
  const text = input.trim();
  if (text.length > MAX_NUMBER_LENGTH) return { error: "numberInvalid" };
  if (ONE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) return { error: "numberAmbiguous" };
  if (UNGROUPED_NUMBER.test(text)) return { value: Number(text.replace(",", ".")) };

  const [, integerPart, , fraction = "0"] = GROUPED_NUMBER.exec(text) ?? [];
  if (integerPart === undefined) return { error: "numberInvalid" };
  return { value: Number(`${integerPart.replace(/[^\d-]/g, "")}.${fraction}`) };
}

/** A number field's text as a number, or undefined when it is blank. Pipe it into the value's schema. */
export const numberInputSchema = z.string().transform((text, context) => {
  if (text.trim() === "") return undefined;
  const result = parseDecimal(text);
  if ("value" in result) return result.value;
  context.issues.push({ code: "custom", input: text, message: result.error });
  return undefined;
});

/** At most two decimals, so that the text is never ambiguous to `parseDecimal`. */
export function formatWeightInput(grams: number | undefined, unit: WeightUnit): string {
  return grams === undefined ? "" : String(roundToDecimals(convertFromGrams(grams, unit), 2));
}

/**
 * A weight field's text in `unit` as grams, or undefined when it is blank. Text that still shows
 * `initialGrams` gives exactly `initialGrams`, so that saving a form never rounds a stored value.
 */
export function createWeightInputSchema(
  unit: WeightUnit,
  initialGrams?: number,
): z.ZodType<number | undefined, string> {
  return numberInputSchema.transform((amount) => {
    if (amount === undefined) return undefined;
    return String(amount) === formatWeightInput(initialGrams, unit)
      ? initialGrams
      : convertToGrams(amount, unit);
  });
}
