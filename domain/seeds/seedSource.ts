import { z } from "zod";

import { localDateSchema } from "@/domain/dates/localDate";
import { gramsSchema, trayLabelSchema } from "@/domain/plantings/planting";
import { dateTimeSchema, idSchema } from "@/domain/records/record";
import { nameSchema } from "@/domain/varieties/variety";

export const MAX_URL_LENGTH = 2000;
const MAX_LOT_GRAMS = 10_000_000;

export const priceSchema = z.number({ error: "priceRange" }).nonnegative().max(100_000_000);

/** Each purchase is one lot of seed. */
export const purchaseSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  grams: gramsSchema,
  lotNumber: trayLabelSchema,
  /** The price of the whole purchase. */
  price: priceSchema.optional(),
});

/** A lot's measured weight. It replaces the balance computed up to that moment. */
export const correctionSchema = z.object({
  id: idSchema,
  purchaseId: idSchema,
  date: localDateSchema,
  /** Orders the correction among the plantings of the same date. */
  recordedAt: dateTimeSchema,
  remainingGrams: z
    .number({ error: "seedSources:errors.remainingWeightRange" })
    .nonnegative()
    .max(MAX_LOT_GRAMS),
});

export const seedSourceSchema = z.object({
  id: idSchema,
  varietyId: idSchema.optional(),
  supplierName: nameSchema,
  /** Empty when the supplier has no link. Another device may store any text: open it through `parseLink`. */
  url: z.string().max(MAX_URL_LENGTH, { error: "urlInvalid" }),
  isAffiliate: z.boolean(),
  pricePerUnit: priceSchema.optional(),
  unit: trayLabelSchema.optional(),
  purchases: z.array(purchaseSchema),
  corrections: z.array(correctionSchema),
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
});

export type SeedSource = z.infer<typeof seedSourceSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type Correction = z.infer<typeof correctionSchema>;
