import { z } from "zod";

import { localDateSchema } from "@/domain/dates/localDate";
import { gramsSchema, trayLabelSchema } from "@/domain/plantings/planting";
import { dateTimeSchema, idSchema } from "@/domain/records/record";
import { nameSchema } from "@/domain/varieties/variety";

const MAX_URL_LENGTH = 2000;

export const priceSchema = z.number({ error: "priceRange" }).nonnegative().max(100_000_000);

const purchaseSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  grams: gramsSchema,
  lotNumber: trayLabelSchema,
  /** The price of the whole purchase. */
  price: priceSchema.optional(),
});

const correctionSchema = z.object({
  id: idSchema,
  purchaseId: idSchema,
  date: localDateSchema,
  /** Added to the purchase's balance. Negative for spilled or missing seed. */
  grams: z.number(),
});

export const seedSourceSchema = z.object({
  id: idSchema,
  varietyId: idSchema.optional(),
  supplierName: nameSchema,
  /** Empty when the supplier has no link. */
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
