import { z } from "zod";

import { type ErrorLogEntry, errorLogEntrySchema } from "@/domain/errors/errorLog";
import { FORMAT_VERSION, type UserRecordLists } from "@/domain/records/collections";
import { dateTimeSchema } from "@/domain/records/record";
import { pickValidSettings, type Settings, settingsSchema } from "@/domain/settings/settings";

export const MAX_BACKUP_BYTE_COUNT = 50_000_000;

const FILE_KIND = "traylight-backup";

/** The answer to the notification prompt belongs to the phone: a new one has to ask again. */
const backupSettingsSchema = settingsSchema.omit({ hasAnsweredNotificationPrompt: true }).partial();

export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export function pickBackupSettings(settings: Settings): BackupSettings {
  return backupSettingsSchema.parse(pickValidSettings(settings));
}

export interface Backup {
  createdAt: string;
  settings: BackupSettings;
  errorLog: ErrorLogEntry[];
  /** Includes tombstones. */
  records: UserRecordLists;
}

type BackupRefusal = "tooLarge" | "notBackup" | "newerVersion" | "damaged";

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

const kindSchema = z.object({ kind: z.literal(FILE_KIND) });
const versionSchema = z.object({ formatVersion: z.int().positive() });

const recordListSchema = z.array(z.unknown());

const envelopeSchema = z.object({
  createdAt: dateTimeSchema,
  settings: backupSettingsSchema,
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
type BackupEnvelope = z.infer<typeof envelopeSchema>;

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
  let json: unknown;
  try {
    // `fatal` refuses a file that an editor re-encoded, instead of corrupting its accented letters.
    json = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    throw new BackupError(new TextDecoder().decode(bytes).includes(FILE_KIND) ? "damaged" : "notBackup");
  }
  if (!kindSchema.safeParse(json).success) throw new BackupError("notBackup");
  if (parseBackupValue(versionSchema, json).formatVersion > FORMAT_VERSION)
    throw new BackupError("newerVersion");
  return parseBackupValue(envelopeSchema, json);
}
