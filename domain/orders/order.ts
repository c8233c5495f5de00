import { z } from "zod";

import { localDateSchema } from "@/domain/dates/localDate";
import { notesSchema } from "@/domain/plantings/planting";
import { dateTimeSchema, idSchema } from "@/domain/records/record";
import { nameSchema } from "@/domain/varieties/variety";

export const ORDER_FREQUENCIES = ["once", "weekly", "biweekly"] as const;
export const MAX_ORDER_LINE_COUNT = 30;

const orderLineSchema = z.object({
  productKind: z.enum(["variety", "blend"]),
  productId: idSchema,
  unit: z.enum(["grams", "trays"]),
  amount: z.number().positive(),
});

const releaseSchema = z.object({
  plantingId: idSchema,
  deliveryDate: localDateSchema,
  /** The trays that the planting had allocated to `deliveryDate`, over all orders. */
  trayCount: z.int().nonnegative(),
});

export const orderSchema = z.object({
  id: idSchema,
  customerName: nameSchema,
  lines: z.array(orderLineSchema).min(1),
  firstDeliveryDate: localDateSchema,
  frequency: z.enum(ORDER_FREQUENCIES),
  isPaused: z.boolean(),
  skippedDates: z.array(localDateSchema),
  /** No delivery falls after this date. */
  endDate: localDateSchema.optional(),
  /**
   * The plantings that lost their allocations for a coming delivery of this order. The plan shows them as
   * surplus, and allocates them again if the delivery returns.
   */
  releasedPlantings: z.array(releaseSchema).optional(),
  notes: notesSchema,
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
});

export type Order = z.infer<typeof orderSchema>;
export type Release = z.infer<typeof releaseSchema>;
export type OrderLine = z.infer<typeof orderLineSchema>;
