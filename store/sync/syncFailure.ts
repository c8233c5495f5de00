import type { InvalidRecord } from "@/domain/sync/invalidRecord";
import { logError } from "@/store/errors/logError";
import type { AppThunk } from "@/store/storeTypes";

export type SyncFailure =
  | "notOnWifi"
  | "codeRejected"
  | "tokenRejected"
  | "timeout"
  | "refused"
  | "invalidReply"
  | "invalidRecord"
  | "recordRefused"
  | "unexpected";

export interface FailedSync {
  failure: SyncFailure;
  /** Present for "invalidRecord" and "recordRefused". */
  record?: InvalidRecord;
}

/** Its message is logged, so it must quote no header and no body: either can contain the token. */
export class SyncError extends Error {
  override name = "SyncError";
  readonly failure: SyncFailure;
  readonly record: InvalidRecord | undefined;

  constructor(failure: SyncFailure, message: string, record?: InvalidRecord) {
    super(message);
    this.failure = failure;
    this.record = record;
  }
}

export function logSyncFailure(error: unknown, context: string): AppThunk<FailedSync> {
  return (dispatch) => {
    const isExpected = error instanceof SyncError;
    dispatch(logError(error, context, isExpected ? "warn" : "error"));
    return isExpected ? { failure: error.failure, record: error.record } : { failure: "unexpected" };
  };
}
