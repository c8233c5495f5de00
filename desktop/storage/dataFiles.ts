import fs from "node:fs";
import path from "node:path";

import writeFileAtomic from "write-file-atomic";
import { z } from "zod";

import { getErrorMessage, StartupError } from "@/desktop/startupError";
import { WEIGHT_UNITS } from "@/domain/numbers/weight";
import { dateTimeSchema } from "@/domain/records/record";
import { replacedVersionSchema } from "@/domain/sync/syncState";
import { describeInvalidField, wireChangeSchema } from "@/domain/sync/wireFormat";

const DATA_FORMAT_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 9;
/** The second group is the suffix of a temporary file that write-file-atomic left when it was killed. */
const FILE_NAME_PATTERN = /^data-(\d+)\.json(\.\d+)?$/;

const phoneSchema = z.object({
  id: z.string(),
  tokenHash: z.string(),
  address: z.string(),
  pairedAt: dateTimeSchema,
  lastSyncAt: dateTimeSchema.optional(),
  /** The latest `serverTime` sent to the phone, in milliseconds since the epoch. */
  maxServerTime: z.int().optional(),
});

const configurationSchema = z.object({
  phones: z.array(phoneSchema),
  weightUnit: z.enum(WEIGHT_UNITS).optional(),
  replacedVersions: z.array(replacedVersionSchema).optional(),
});

const receivedChangeSchema = z.object({
  change: wireChangeSchema,
  receiptTime: z.int(),
  desktopEntries: z.array(z.object({ id: z.string(), receiptTime: z.int() })).optional(),
});

const dataFileSchema = z.object({
  formatVersion: z.literal(DATA_FORMAT_VERSION),
  /** A snapshot holds every record. Any other file holds the records of one write. */
  isSnapshot: z.boolean(),
  configuration: configurationSchema,
  records: z.array(receivedChangeSchema),
});

const newerVersionSchema = z.object({ formatVersion: z.int().gt(DATA_FORMAT_VERSION) });

export type Phone = z.infer<typeof phoneSchema>;
export type DataFile = Omit<z.infer<typeof dataFileSchema>, "formatVersion">;

function getFilePath(directory: string, sequenceNumber: number): string {
  return path.join(directory, `data-${String(sequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, "0")}.json`);
}

function listFiles(directory: string): { name: string; sequenceNumber: number; isTemporary: boolean }[] {
  return fs.readdirSync(directory).flatMap((name) => {
    const match = FILE_NAME_PATTERN.exec(name);
    return match ? { name, sequenceNumber: Number(match[1]), isTemporary: match[2] !== undefined } : [];
  });
}

function createDamageError(filePath: string, reason: string): StartupError {
  return new StartupError(
    `The data file ${filePath} is damaged or missing: ${reason}\n` +
      "No data file was changed. Restore the directory from a backup, or start with another " +
      "--data-directory and pair each phone again. The next sync of each phone sends the missing records.",
  );
}

function readDataFile(filePath: string): DataFile {
  let content: unknown;
  try {
    content = JSON.parse(fs.readFileSync(filePath, "utf8"));
  } catch (error) {
    throw createDamageError(filePath, getErrorMessage(error));
  }
  const newerVersion = newerVersionSchema.safeParse(content).data?.formatVersion;
  if (newerVersion !== undefined) {
    throw new StartupError(
      `The data file ${filePath} has formatVersion ${newerVersion}, and this companion reads version ` +
        `${DATA_FORMAT_VERSION}. No data file was changed. Update the companion.`,
    );
  }
  const { error } = dataFileSchema.safeParse(content);
  if (error) throw createDamageError(filePath, describeInvalidField(error));
  // The parsed copy would lack the records' unknown fields.
  return content as DataFile;
}

/** Returns the last snapshot and every later file, oldest first. A gap in the sequence is an error. */
export function readDataFiles(directory: string): { files: DataFile[]; lastSequenceNumber: number } {
  const lastSequenceNumber = listFiles(directory)
    .filter(({ isTemporary }) => !isTemporary)
    .reduce((maximum, { sequenceNumber }) => Math.max(maximum, sequenceNumber), 0);
  const files: DataFile[] = [];
  for (let number = lastSequenceNumber; number > 0 && !files[0]?.isSnapshot; number -= 1) {
    files.unshift(readDataFile(getFilePath(directory, number)));
  }
  return { files, lastSequenceNumber };
}

/** Makes the directory's entries durable. Windows cannot fsync a directory. */
export function syncDirectory(directory: string): void {
  if (process.platform === "win32") return;
  const descriptor = fs.openSync(directory, "r");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Creates the file durably, or throws and leaves no file. `sequenceNumber` must be unused. */
export function writeDataFile(directory: string, sequenceNumber: number, file: DataFile): void {
  const filePath = getFilePath(directory, sequenceNumber);
  const bytes = Buffer.from(JSON.stringify({ formatVersion: DATA_FORMAT_VERSION, ...file }));
  try {
    writeFileAtomic.sync(filePath, bytes, { mode: 0o600 });
    // write-file-atomic ignores a short write, which a full disk causes.
    const { size } = fs.statSync(filePath);
    if (size !== bytes.length) throw new Error(`Wrote ${size} of ${bytes.length} bytes to ${filePath}`);
    syncDirectory(directory);
  } catch (error) {
    fs.rmSync(filePath, { force: true });
    throw error;
  }
}

export function removeFilesBefore(directory: string, snapshotNumber: number): void {
  for (const { name, sequenceNumber } of listFiles(directory)) {
    if (sequenceNumber < snapshotNumber) fs.rmSync(path.join(directory, name));
  }
}
