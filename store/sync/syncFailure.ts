import { logError } from "@/store/errors/logError";
import type { AppThunk } from "@/store/storeTypes";

export type SyncFailure =
  "notOnWifi" | "codeRejected" | "tokenRejected" | "timeout" | "refused" | "invalidReply" | "unexpected";

/** Its message is logged, so it must quote no header and no body: either can contain the token. */
export class SyncError extends Error {
  override name = "SyncError";
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export function logSyncFailure(error: unknown, context: string): AppThunk<{ failure: SyncFailure }> {
  return (dispatch) => {
    const isExpected = error instanceof SyncError;
    dispatch(logError(error, context, isExpected ? "warn" : "error"));
    return { failure: isExpected ? error.failure : "unexpected" };
  };
}
