import { compareInstants } from "@/domain/dates/compareInstants";
import type { LocalDate } from "@/domain/dates/localDate";
import { isNewerRecord } from "@/domain/records/record";
import type { Exchange } from "@/domain/sync/phoneMerge";
import { getChangeKey, type LocalChange } from "@/domain/sync/syncState";
import { convertChangeToWire } from "@/domain/sync/wireConversion";
import type { SyncReply, SyncRequest, WireChange } from "@/domain/sync/wireFormat";
import { SyncError } from "@/store/sync/syncFailure";

/** About 1 MB of JSON. Each request has its own deadline, so a long history needs no fast network. */
export const BATCH_SIZE = 1000;

export interface SyncProgress {
  /** Includes the outgoing records that were skipped because the desktop has them. */
  sentCount: number;
  outgoingCount: number;
  receivedCount: number;
}

export class FullSyncRequiredError extends Error {
  override name = "FullSyncRequiredError";
}

interface ExchangeOptions {
  since: string | null;
  outgoing: readonly LocalChange[];
  today: LocalDate;
  sendRequest: (request: SyncRequest) => Promise<SyncReply>;
  onProgress?: (progress: SyncProgress) => void;
}

/** Sends `outgoing` in batches and collects every page of the desktop's changes. Changes no local data. */
export async function exchangeChanges(options: ExchangeOptions): Promise<Exchange> {
  const { outgoing, today, sendRequest, onProgress } = options;
  const sent = new Map<string, LocalChange>();
  const received = new Map<string, WireChange>();

  function isMissingOnDesktop(change: LocalChange): boolean {
    const desktopChange = received.get(getChangeKey(change));
    return desktopChange === undefined || isNewerRecord(change.record, desktopChange.record);
  }

  async function sendBatch(since: string | null, batch: readonly LocalChange[]): Promise<SyncReply> {
    const reply = await sendRequest({
      since,
      ...(since !== options.since && { appliedSince: options.since }),
      changes: batch.map((change) => convertChangeToWire(change, today)),
    });
    if (reply.needsFullSync) throw new FullSyncRequiredError(`needsFullSync is true for since ${since}`);
    if (reply.hasMore && since !== null && compareInstants(reply.serverTime, since) <= 0) {
      throw new SyncError("invalidReply", `hasMore is true, but serverTime is not after since (${since})`);
    }
    for (const change of batch) {
      const key = getChangeKey(change);
      sent.set(key, change);
      received.delete(key);
    }
    for (const change of reply.changes) {
      const key = getChangeKey(change);
      const known = received.get(key) ?? sent.get(key);
      if (!known || !isNewerRecord(known.record, change.record)) received.set(key, change);
    }
    return reply;
  }

  let { since } = options;
  let sentCount = 0;
  let hasMore = false;
  do {
    // The remaining pages come first, because they can make sending a record unnecessary.
    const batch: LocalChange[] = hasMore ? [] : outgoing.slice(sentCount, sentCount + BATCH_SIZE);
    const reply = await sendBatch(since, batch.filter(isMissingOnDesktop));
    since = reply.serverTime;
    sentCount += batch.length;
    hasMore = reply.hasMore === true;
    onProgress?.({ sentCount, outgoingCount: outgoing.length, receivedCount: received.size });
  } while (hasMore || sentCount < outgoing.length);
  return { isFullSync: options.since === null, outgoing, sent, received, serverTime: since };
}
