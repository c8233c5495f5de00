import { z } from "zod";

import { numberInputSchema, parseDecimal } from "@/domain/numbers/numberInput";
import { MAX_LABEL_LENGTH } from "@/domain/plantings/planting";
import { parseLink } from "@/domain/seeds/link";
import { priceSchema, type SeedSource, seedSourceSchema } from "@/domain/seeds/seedSource";

const linkInputSchema = z.string().transform((text, context) => {
  if (text.trim() === "") return "";
  const link = parseLink(text);
  if (link !== undefined) return link.url;
  context.issues.push({ code: "custom", input: text, message: "urlInvalid" });
  return text;
});

export const shortTextInputSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, { error: "seedSources:errors.textTooLong" });

export const priceInputSchema = numberInputSchema.pipe(priceSchema.optional());

/** `parseDecimal` rejects "1.125" as ambiguous, so such a price gets a trailing zero. */
export function formatPriceInput(price: number | undefined): string {
  if (price === undefined) return "";
  return "value" in parseDecimal(String(price)) ? String(price) : `${price}0`;
}

function convertBlankToUndefined(text: string): string | undefined {
  return text === "" ? undefined : text;
}

/** An empty `varietyId` means that the source is for no particular variety. */
export const seedSourceFormSchema = z.object({
  supplierName: seedSourceSchema.shape.supplierName,
  varietyId: z.string().transform(convertBlankToUndefined),
  url: linkInputSchema,
  pricePerUnit: priceInputSchema,
  unit: shortTextInputSchema.transform(convertBlankToUndefined),
  isAffiliate: z.boolean(),
});

export type SeedSourceFormValues = z.input<typeof seedSourceFormSchema>;
export type SeedSourceFields = z.output<typeof seedSourceFormSchema>;

export function toSeedSourceFormValues(source: Partial<SeedSource> = {}): SeedSourceFormValues {
  return {
    supplierName: source.supplierName ?? "",
    varietyId: source.varietyId ?? "",
    url: source.url ?? "",
    pricePerUnit: formatPriceInput(source.pricePerUnit),
    unit: source.unit ?? "",
    isAffiliate: source.isAffiliate ?? false,
  };
}

export function createSeedSource(id: string, fields: SeedSourceFields, now: Date): SeedSource {
  return { ...fields, id, purchases: [], corrections: [], updatedAt: now.toISOString(), deleted: false };
}
