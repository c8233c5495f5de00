import { z } from "zod";

import { plantingSchema } from "@/domain/plantings/planting";
import { dateTimeSchema } from "@/domain/records/record";
import { seedSourceSchema } from "@/domain/seeds/seedSource";

const localChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("planting"), record: plantingSchema }),
  z.object({ kind: z.literal("seedSource"), record: seedSourceSchema }),
]);

/** A version of a record as the phone stores it. `WireChange` is its form on the network. */
export type LocalChange = z.infer<typeof localChangeSchema>;
export type SyncKind = LocalChange["kind"];

/** The token is not here: it lives in the device's secure store. */
export const syncStateSchema = z.object({
  /** null while the phone is not paired. */
  desktop: z.object({ host: z.string(), port: z.int() }).nullable(),
  /** The last `serverTime`. While it is null, the next sync sends every record. */
  since: dateTimeSchema.nullable(),
  /** By the phone's clock, for display. */
  lastSyncAt: dateTimeSchema.nullable(),
  /** The latest harvests, losses, purchases and corrections that other devices recorded. */
  receivedEntryIds: z.array(z.string()).optional(),
});

export type SyncState = z.infer<typeof syncStateSchema>;
export type DesktopAddress = NonNullable<SyncState["desktop"]>;

export const UNPAIRED_SYNC_STATE: SyncState = { desktop: null, since: null, lastSyncAt: null };

export function getSyncKey(kind: SyncKind, recordId: string): string {
  return `${kind}:${recordId}`;
}

export function getChangeKey(change: { kind: SyncKind; record: { id: string } }): string {
  return getSyncKey(change.kind, change.record.id);
}

/** The version that an edit started from. The fields that differ from it are the edit. */
const baseSchema = z.union([plantingSchema, seedSourceSchema]).optional();

/** Marks a record as changed since the last sync. `id` is its sync key, `updatedAt` the changed version. */
export const unsentChangeSchema = z.object({ id: z.string(), updatedAt: dateTimeSchema, base: baseSchema });

export type UnsentChange = z.infer<typeof unsentChangeSchema>;

/** A local version that a sync replaced, kept so that the grower can apply it again. */
export const replacedVersionSchema = z.object({
  /** The record's sync key and the version's `updatedAt`: a record can be replaced more than once. */
  id: z.string(),
  updatedAt: dateTimeSchema,
  change: localChangeSchema,
  /** The fields of `change.record` whose unsent edits the incoming version lacks. */
  lostFields: z.array(z.string()),
  /** The entries of `change.record` that this phone recorded and the incoming version lacks. */
  lostEntryIds: z.array(z.string()),
});

export type ReplacedVersion = z.infer<typeof replacedVersionSchema>;
