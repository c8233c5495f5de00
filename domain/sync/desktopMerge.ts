import { isNewerRecord } from "@/domain/records/record";
import { getChangeKey } from "@/domain/sync/syncState";
import type { SyncReply, SyncRequest, WireChange } from "@/domain/sync/wireFormat";

/** Keeps one reply near 2 MB, which a slow network transfers well within the phone's deadline. */
export const MAX_PAGE_SIZE = 2000;

export interface ReceivedChange {
  change: WireChange;
  /** Milliseconds since the epoch, by the desktop's clock. Unique, and increasing with each write. */
  receiptTime: number;
  /** The record's entries that were entered on the desktop, each with the time of the write that added it. */
  desktopEntries?: { id: string; receiptTime: number }[];
}

/** The desktop's current version of each record, by `getChangeKey`. */
export type DesktopRecords = ReadonlyMap<string, ReceivedChange>;

function getLastReceiptTime(records: DesktopRecords): number {
  let lastTime = 0;
  for (const { receiptTime } of records.values()) if (receiptTime > lastTime) lastTime = receiptTime;
  return lastTime;
}

/**
 * Returns the entries to add to `records`: each change that is newer than the desktop's version, with its
 * receipt time. The desktop's own edits also go through this function.
 */
export function acceptChanges(
  records: DesktopRecords,
  changes: readonly WireChange[],
  now: Date,
): Map<string, ReceivedChange> {
  const accepted = new Map<string, ReceivedChange>();
  // Never at or below an earlier `serverTime`, even when the clock has been set back.
  let receiptTime = Math.max(now.getTime(), getLastReceiptTime(records));
  for (const change of changes) {
    const key = getChangeKey(change);
    const current = accepted.get(key) ?? records.get(key);
    if (current !== undefined && !isNewerRecord(change.record, current.change.record)) continue;
    receiptTime += 1;
    accepted.set(key, { change, receiptTime });
  }
  return accepted;
}

/** Computes one `POST /sync`. The caller stores `accepted` before it sends `reply` or merges another request. */
export function mergeSyncRequest(
  records: DesktopRecords,
  { since, changes }: SyncRequest,
  now: Date,
): { accepted: DesktopRecords; reply: SyncReply } {
  const accepted = acceptChanges(records, changes, now);
  const sinceTime = since ? Date.parse(since) : -Infinity;
  const unsentRecords = [...records.values()]
    .filter(({ change, receiptTime }) => receiptTime > sinceTime && !accepted.has(getChangeKey(change)))
    .sort((first, second) => first.receiptTime - second.receiptTime);
  const page = unsentRecords.slice(0, MAX_PAGE_SIZE);
  const pageEnd = unsentRecords.length > MAX_PAGE_SIZE ? page.at(-1) : undefined;
  const conflictingRecords = changes
    .map(getChangeKey)
    .flatMap((key) => (accepted.has(key) ? [] : (records.get(key) ?? [])));
  const serverTime = pageEnd?.receiptTime ?? getLastReceiptTime(accepted.size > 0 ? accepted : records);
  return {
    accepted,
    reply: {
      changes: [...new Set([...page, ...conflictingRecords])].map(({ change }) => change),
      serverTime: new Date(serverTime).toISOString(),
      ...(pageEnd && { hasMore: true }),
    },
  };
}
