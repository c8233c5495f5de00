import { z } from "zod";

import { plantingSchema } from "@/domain/plantings/planting";
import { dateTimeSchema } from "@/domain/records/record";
import { seedSourceSchema } from "@/domain/seeds/seedSource";

export type SyncKind = "planting" | "seedSource";

/** The token is not here: it lives in the device's secure store. */
export const syncStateSchema = z.object({
  /** null while the phone is not paired. */
  desktop: z.object({ host: z.string(), port: z.int() }).nullable(),
  /** The last `serverTime`. While it is null, the next sync sends every record. */
  since: dateTimeSchema.nullable(),
  /** By the phone's clock, for display. */
  lastSyncAt: dateTimeSchema.nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const UNPAIRED_SYNC_STATE: SyncState = { desktop: null, since: null, lastSyncAt: null };

export function getSyncKey(kind: SyncKind, recordId: string): string {
  return `${kind}:${recordId}`;
}

/** Marks a record as changed since the last sync. `id` is its sync key, `updatedAt` the changed version. */
export const unsentChangeSchema = z.object({ id: z.string(), updatedAt: dateTimeSchema });

/** A local version that a sync replaced, kept so that the grower can apply it again. `id` is its sync key. */
export const replacedVersionSchema = z.object({
  id: z.string(),
  updatedAt: dateTimeSchema,
  change: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("planting"), record: plantingSchema }),
    z.object({ kind: z.literal("seedSource"), record: seedSourceSchema }),
  ]),
});
