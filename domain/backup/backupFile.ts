import { z } from "zod";

import { type ErrorLogEntry, errorLogEntrySchema } from "@/domain/errors/errorLog";
import { FORMAT_VERSION, type UserRecordLists } from "@/domain/records/collections";
import { dateTimeSchema } from "@/domain/records/record";
import { type Settings, settingsSchema } from "@/domain/settings/settings";

export const MAX_BACKUP_BYTE_COUNT = 50_000_000;

const FILE_KIND = "traylight-backup";

export interface Backup {
  createdAt: string;
  settings: Partial<Settings>;
  errorLog: ErrorLogEntry[];
  /** Includes tombstones. */
  records: UserRecordLists;
}

export type BackupRefusal = "tooLarge" | "notBackup" | "newerVersion" | "damaged";

export class BackupError extends Error {
  /** `location` names the invalid value, such as "plantings[12].trayCount". */
  constructor(
    readonly refusal: BackupRefusal,
    readonly location = "",
  ) {
    super(`Backup file refused: ${refusal} ${location}`);
  }
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ kind: FILE_KIND, formatVersion: FORMAT_VERSION, ...backup });
}

const headerSchema = z.object({ kind: z.literal(FILE_KIND), formatVersion: z.int().positive() });

const recordListSchema = z.array(z.unknown());

const envelopeSchema = z.object({
  createdAt: dateTimeSchema,
  settings: settingsSchema.partial(),
  errorLog: z.array(errorLogEntrySchema),
  records: z.object({
    plantings: recordListSchema,
    customVarieties: recordListSchema,
    varietyPreferences: recordListSchema,
    seedSources: recordListSchema,
    orders: recordListSchema,
    blends: recordListSchema,
  }),
});

/** A backup whose records are not validated yet. */
export type BackupEnvelope = z.infer<typeof envelopeSchema>;

/** Throws a "damaged" BackupError that names the first invalid field under `path`. */
export function parseBackupValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError("damaged", z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]));
}

/** Throws BackupError. */
export function parseBackupEnvelope(bytes: Uint8Array): BackupEnvelope {
  let text = "";
  let json: unknown;
  try {
    // `fatal` refuses a file that an editor re-encoded, instead of corrupting its accented letters.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    json = JSON.parse(text);
  } catch {
    throw new BackupError(text.includes(FILE_KIND) ? "damaged" : "notBackup");
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError("notBackup");
  if (header.data.formatVersion > FORMAT_VERSION) throw new BackupError("newerVersion");
  return parseBackupValue(envelopeSchema, json);
}
