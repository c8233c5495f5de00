import { z } from "zod";

import { localDateSchema } from "@/domain/dates/localDate";
import { plantingSchema } from "@/domain/plantings/planting";
import { PLANTING_STATUSES } from "@/domain/plantings/status";
import { dateTimeSchema } from "@/domain/records/record";
import { seedSourceSchema } from "@/domain/seeds/seedSource";

const planting = plantingSchema.shape;
const seedSource = seedSourceSchema.shape;

const wirePlantingSchema = z.object({
  ...planting,
  presoakStartedAt: planting.presoakStartedAt.nullish(),
  status: z.enum(PLANTING_STATUSES),
  harvestedOn: localDateSchema.nullish(),
  yieldGrams: z.number().nonnegative().nullish(),
  // The remaining fields extend the core record. A desktop may omit all of them.
  varietySnapshot: planting.varietySnapshot.nullish(),
  trayAreaRatio: planting.trayAreaRatio.nullish(),
  seedGramsPerTray: planting.seedGramsPerTray.nullish(),
  presoakEndsAt: planting.presoakEndsAt.nullish(),
  completedEvents: planting.completedEvents.nullish(),
  eventOffsetDays: planting.eventOffsetDays.nullish(),
  harvests: planting.harvests.nullish(),
  losses: planting.losses.nullish(),
  allocations: planting.allocations.nullish(),
  seriesId: planting.seriesId.nullish(),
  seedLot: planting.seedLot.nullish(),
});

const wireSeedSourceSchema = z.object({
  ...seedSource,
  varietyId: seedSource.varietyId.nullish(),
  pricePerUnit: seedSource.pricePerUnit.nullish(),
  unit: seedSource.unit.nullish(),
  purchases: seedSource.purchases.nullish(),
  corrections: seedSource.corrections.nullish(),
});

/** Parsing strips unknown fields. A desktop must keep them, so it stores the input that it validated. */
export const wireChangeSchema = z.compile(
  z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("planting"), record: wirePlantingSchema }),
    z.object({ kind: z.literal("seedSource"), record: wireSeedSourceSchema }),
  ]),
);

export type WirePlanting = z.infer<typeof wirePlantingSchema>;
export type WireSeedSource = z.infer<typeof wireSeedSourceSchema>;
export type WireChange = z.infer<typeof wireChangeSchema>;

export const pairRequestSchema = z.object({ code: z.string() });

/** The token goes into a header, so it is limited to visible ASCII. */
export const pairReplySchema = z.object({ token: z.string().regex(/^[!-~]{1,2000}$/) });

const syncRequestSchema = z.object({
  since: dateTimeSchema.nullish(),
  /** The `since` of the sync's first request. Absent when it equals `since`. */
  appliedSince: dateTimeSchema.nullish(),
  changes: z.array(wireChangeSchema),
});

export const syncReplySchema = z.object({
  changes: z.array(wireChangeSchema),
  serverTime: dateTimeSchema,
  /** True when the desktop has further changes after `serverTime`. */
  hasMore: z.boolean().nullish(),
  /** True when the desktop has no record of sending `since`, so it has lost data that this phone synced. */
  needsFullSync: z.boolean().nullish(),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;

/** Names the first invalid field, as in "changes.0.record.trayCount is invalid (too_small)". Has no values. */
export function describeInvalidField({ issues: [issue] }: z.ZodError): string {
  if (issue === undefined || issue.path.length === 0) return "body is not a JSON object";
  return `${issue.path.join(".")} is invalid (${issue.code})`;
}

/** Returns `body` itself when it is valid, so that its records keep their unknown fields at every depth. */
export function validateSyncRequest(body: unknown): { request: SyncRequest } | { error: string } {
  const result = syncRequestSchema.safeParse(body);
  return result.success ? { request: body as SyncRequest } : { error: describeInvalidField(result.error) };
}
