import { z } from "zod";

import { addMonths, type LocalDate, localDateSchema } from "@/domain/dates/localDate";
import { dateTimeSchema, idSchema } from "@/domain/records/record";
import { MAX_NAME_LENGTH, timingsShape } from "@/domain/varieties/variety";

export const MAX_TRAY_COUNT = 999;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_SEED_GRAMS_PER_TRAY = 1000;
export const MAX_OFFSET_DAYS = 1000;

/** In schedule order. */
export const EVENT_TYPES = ["presoak", "plant", "unstack", "lightsOn", "harvestStart", "harvestEnd"] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const LOSS_REASONS = [
  "mold",
  "poorGermination",
  "fellOver",
  "driedOut",
  "pests",
  "unsold",
  "other",
] as const;
export type LossReason = (typeof LOSS_REASONS)[number];

// Each `error` is a key of i18n/en/validation.json.
export const trayCountSchema = z.int({ error: "trayCountRange" }).min(1).max(MAX_TRAY_COUNT);
export const trayLabelSchema = z.string().max(MAX_LABEL_LENGTH, { error: "labelTooLong" });
export const notesSchema = z.string().max(MAX_NOTES_LENGTH, { error: "notesTooLong" });
export const seedGramsSchema = z.number({ error: "seedGramsRange" }).positive().max(MAX_SEED_GRAMS_PER_TRAY);
export const gramsSchema = z.number({ error: "weightRange" }).positive().max(10_000_000);

const harvestSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  trayCount: trayCountSchema,
  grams: gramsSchema.optional(),
  isSecondCut: z.boolean(),
  /** The planned day that an import used as `date`. Any edit that changes `date` makes it a recorded one. */
  assumedDate: localDateSchema.optional(),
});

const lossSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  trayCount: trayCountSchema,
  reason: z.enum(LOSS_REASONS),
});

const allocationSchema = z.object({
  orderId: idSchema,
  customerName: z.string().max(MAX_NAME_LENGTH),
  deliveryDate: localDateSchema,
  grams: z.number().nonnegative(),
  /** Present when the customer ordered whole trays. */
  trayCount: z.number().positive().optional(),
});

const offsetDaysSchema = z.int().min(-MAX_OFFSET_DAYS).max(MAX_OFFSET_DAYS).optional();

const plantingFieldsSchema = z.object({
  id: idSchema,
  varietyId: idSchema,
  /** The variety's values when it was planted, with the grower's adjustments to the days. */
  varietySnapshot: z.object({
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    ...timingsShape,
    seedingRateGPer1020: z.number().positive(),
  }),
  plantDate: localDateSchema,
  trayCount: trayCountSchema,
  trayLabel: trayLabelSchema,
  notes: notesSchema,
  /** The tray's area relative to a 1020 tray. */
  trayAreaRatio: z.number().positive(),
  seedGramsPerTray: seedGramsSchema,
  presoakStartedAt: localDateSchema.optional(),
  /** The instant to drain a soak that was logged as it started. */
  presoakEndsAt: dateTimeSchema.optional(),
  /** The date that each checked event had when it was checked. Harvest events follow `harvests`. */
  completedEvents: z.object({
    presoak: localDateSchema.optional(),
    plant: localDateSchema.optional(),
    unstack: localDateSchema.optional(),
    lightsOn: localDateSchema.optional(),
  }),
  /** What "One more day" and "One day less" added to each event. */
  eventOffsetDays: z
    .object({
      unstack: offsetDaysSchema,
      lightsOn: offsetDaysSchema,
      harvestStart: offsetDaysSchema,
      harvestEnd: offsetDaysSchema,
    })
    .optional(),
  harvests: z.array(harvestSchema),
  losses: z.array(lossSchema),
  allocations: z.array(allocationSchema),
  /** Shared by the plantings of one repeating series. */
  seriesId: idSchema.optional(),
  seedLot: z
    .object({ seedSourceId: idSchema, purchaseId: idSchema, lotNumber: z.string().max(MAX_LABEL_LENGTH) })
    .optional(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
});

/**
 * A planting as it is stored. Its status, `harvestedOn`, `yieldGrams` and events are computed from these
 * fields: see status.ts, harvests.ts and schedule.ts. Compiled, because start-up validates every planting.
 */
export const plantingSchema = z.compile(plantingFieldsSchema);

export type Planting = z.infer<typeof plantingSchema>;
export type VarietySnapshot = Planting["varietySnapshot"];
export type SeedLot = NonNullable<Planting["seedLot"]>;
export type Harvest = z.infer<typeof harvestSchema>;
export type Loss = z.infer<typeof lossSchema>;
export type Allocation = z.infer<typeof allocationSchema>;
export type CheckableEventType = keyof Planting["completedEvents"];

export function getTotalSeedGrams(planting: Planting): number {
  return planting.seedGramsPerTray * planting.trayCount;
}

/** The range for a planting date that the grower enters. Sync, import and restore are not limited by it. */
export function getPlantDateRange(today: LocalDate): { minimumDate: LocalDate; maximumDate: LocalDate } {
  return { minimumDate: addMonths(today, -12), maximumDate: addMonths(today, 12) };
}

export function isPlantDateInRange(plantDate: LocalDate, today: LocalDate): boolean {
  const { minimumDate, maximumDate } = getPlantDateRange(today);
  return plantDate >= minimumDate && plantDate <= maximumDate;
}
