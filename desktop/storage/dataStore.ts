import { getErrorMessage } from "@/desktop/startupError";
import { type DataFile, readDataFiles, removeFilesBefore, writeDataFile } from "@/desktop/storage/dataFiles";
import type { DesktopRecords, ReceivedChange } from "@/domain/sync/desktopMerge";
import { getChangeKey } from "@/domain/sync/syncState";

/** A write costs the same at any record count, except that each write at this interval is a snapshot. */
export const SNAPSHOT_INTERVAL = 200;

type Configuration = DataFile["configuration"];

export class WriteError extends Error {}

export interface DataStore {
  records: DesktopRecords;
  getConfiguration: () => Configuration;
  /** Increases with each commit. */
  getSequenceNumber: () => number;
  /**
   * Stores the update durably and then applies it in memory, or throws `WriteError` and changes nothing.
   * It is synchronous, so a handler that does not await between reading and committing is a transaction.
   */
  commit: (update: { accepted?: DesktopRecords } & Partial<Configuration>) => void;
}

export function openDataStore(directory: string, logError: (error: Error) => void): DataStore {
  const records = new Map<string, ReceivedChange>();
  const { files, lastSequenceNumber } = readDataFiles(directory);
  for (const file of files) for (const entry of file.records) records.set(getChangeKey(entry.change), entry);
  let configuration = files.at(-1)?.configuration ?? { phones: [] };
  let sequenceNumber = lastSequenceNumber;

  function removeObsoleteFiles(): void {
    try {
      removeFilesBefore(directory, sequenceNumber);
    } catch (error) {
      // The commit is already durable, and the next snapshot removes these files.
      logError(error as Error);
    }
  }

  return {
    records,
    getConfiguration: () => configuration,
    getSequenceNumber: () => sequenceNumber,
    commit: ({ accepted = new Map<string, ReceivedChange>(), ...changes }) => {
      const isSnapshot = sequenceNumber % SNAPSHOT_INTERVAL === 0;
      const file = {
        isSnapshot,
        configuration: { ...configuration, ...changes },
        records: [...(isSnapshot ? new Map([...records, ...accepted]) : accepted).values()],
      };
      try {
        writeDataFile(directory, sequenceNumber + 1, file);
      } catch (error) {
        throw new WriteError(`Cannot write to ${directory}: ${getErrorMessage(error)}`);
      }
      sequenceNumber += 1;
      configuration = file.configuration;
      for (const [key, entry] of accepted) records.set(key, entry);
      if (isSnapshot) removeObsoleteFiles();
    },
  };
}
