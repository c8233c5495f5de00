import { z } from "zod";

import { roundToDecimals, sumBy } from "@/domain/numbers/arithmetic";
import { numberInputSchema } from "@/domain/numbers/numberInput";
import type { Blend } from "@/domain/orders/blend";
import { nameSchema } from "@/domain/varieties/variety";

export const MIN_BLEND_PART_COUNT = 2;
export const MAX_BLEND_PART_COUNT = 12;
export const TOTAL_PERCENT = 100;

export interface BlendFormValues {
  name: string;
  parts: { varietyId: string; percent: string }[];
}

export type BlendFormOutput = Pick<Blend, "name" | "parts">;

/** Returns whole percentages that add up to 100, with the remainder on the first parts. */
export function splitPercentEvenly(parts: BlendFormValues["parts"]): BlendFormValues["parts"] {
  const basePercent = Math.floor(TOTAL_PERCENT / parts.length);
  const remainder = TOTAL_PERCENT % parts.length;
  return parts.map((part, index) => ({ ...part, percent: String(basePercent + Number(index < remainder)) }));
}

export function createBlendFormValues(blend: Blend | undefined): BlendFormValues {
  if (blend === undefined) {
    const parts = Array.from({ length: MIN_BLEND_PART_COUNT }, () => ({ varietyId: "", percent: "" }));
    return { name: "", parts: splitPercentEvenly(parts) };
  }
  return { name: blend.name, parts: blend.parts.map((part) => ({ ...part, percent: String(part.percent) })) };
}

/** Text that is not a number counts as 0. */
export function sumPercentInputs(parts: BlendFormValues["parts"]): number {
  return roundToDecimals(
    sumBy(parts, (part) => numberInputSchema.safeParse(part.percent).data ?? 0),
    2,
  );
}

function checkParts({ value: parts, issues }: z.core.ParsePayload<Blend["parts"]>): void {
  parts.forEach(({ varietyId }, index) => {
    if (varietyId !== "" && parts.findIndex((part) => part.varietyId === varietyId) < index) {
      issues.push({
        code: "custom",
        input: parts,
        path: [index, "varietyId"],
        message: "orders:errors.varietyRepeated",
      });
    }
  });
  if (
    roundToDecimals(
      sumBy(parts, (part) => part.percent),
      2,
    ) !== TOTAL_PERCENT
  ) {
    issues.push({
      code: "custom",
      input: parts,
      path: [parts.length - 1, "percent"],
      message: "orders:errors.percentTotal",
    });
  }
}

export function createBlendFormSchema(
  otherNames: readonly string[],
): z.ZodType<BlendFormOutput, BlendFormValues> {
  const partSchema = z.object({
    varietyId: z.string().min(1, { error: "varietyRequired" }),
    percent: numberInputSchema.pipe(
      z.number({ error: "orders:errors.percentRange" }).positive().max(TOTAL_PERCENT),
    ),
  });
  return z.object({
    name: nameSchema.refine(
      (name) => !otherNames.some((other) => other.toLowerCase() === name.toLowerCase()),
      {
        error: "orders:errors.blendNameTaken",
      },
    ),
    parts: z.array(partSchema).min(1).max(MAX_BLEND_PART_COUNT).check(checkParts),
  });
}
