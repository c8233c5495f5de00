import { z } from "zod";

import { compareInstants } from "@/domain/dates/compareInstants";

export const idSchema = z.string().min(1).max(100);

export const dateTimeSchema = z.iso.datetime({ offset: true });

/** The fields that every stored record has. */
export interface VersionedRecord {
  id: string;
  updatedAt: string;
}

/**
 * Returns the `updatedAt` for an edit: the later of `now` and `previousUpdatedAt` plus 1 ms, so that an
 * edit always beats the version that it was made from, whatever the device's clock says.
 */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, now: Date): string {
  const minimumTime = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}

/** Compares instants, not strings: another device may write an offset or omit milliseconds. */
export function isNewerRecord(record: VersionedRecord, other: VersionedRecord): boolean {
  return compareInstants(record.updatedAt, other.updatedAt) > 0;
}

export function listLiveRecords<Item extends { deleted: boolean }>(
  collection: ReadonlyMap<string, Item>,
): Item[] {
  return [...collection.values()].filter((record) => !record.deleted);
}

export function findLiveRecord<Item extends { deleted: boolean }>(
  collection: ReadonlyMap<string, Item>,
  id: string,
): Item | undefined {
  const record = collection.get(id);
  return record?.deleted === false ? record : undefined;
}
