import {
  type Backup,
  BackupError,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupEnvelope,
  parseBackupValue,
  pickBackupSettings,
  serializeBackup,
} from "@/domain/backup/backupFile";
import { sumBy } from "@/domain/numbers/arithmetic";
import {
  USER_COLLECTION_NAMES,
  USER_COLLECTION_SCHEMAS,
  type UserRecord,
} from "@/domain/records/collections";
import type { PickedFile } from "@/services/AppServices";
import { mapInBatches } from "@/store/records/mapInBatches";
import type { AppThunk } from "@/store/storeTypes";

export function shareBackup(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { clock, files }) => {
    const state = getState();
    const text = serializeBackup({
      createdAt: clock.getNow().toISOString(),
      settings: pickBackupSettings(state.settings),
      errorLog: state.errorLog,
      records: Object.fromEntries(USER_COLLECTION_NAMES.map((name) => [name, [...state[name].values()]])),
    });
    return files.shareFile({
      name: `traylight-backup-${state.today}.json`,
      mimeType: "application/json",
      text,
    });
  };
}

/** Validates the whole of `file`, reporting progress from 0 to 1. Rejects with BackupError. */
export async function readBackup(file: PickedFile, onProgress: (progress: number) => void): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError("tooLarge");
  const envelope = parseBackupEnvelope(await file.readBytes());
  const totalCount = sumBy(USER_COLLECTION_NAMES, (name) => envelope.records[name].length);

  const records: Record<string, UserRecord[]> = {};
  let validatedCount = 0;
  for (const name of USER_COLLECTION_NAMES) {
    records[name] = await mapInBatches(
      envelope.records[name],
      (item, index) => parseBackupValue<UserRecord>(USER_COLLECTION_SCHEMAS[name], item, [name, index]),
      (mappedCount) => onProgress((validatedCount + mappedCount) / totalCount),
    );
    validatedCount += envelope.records[name].length;
  }
  return { ...envelope, records };
}
