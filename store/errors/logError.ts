import type { ErrorLogEntry } from "@/domain/errors/errorLog";
import { errorLogged } from "@/store/errors/errorLogSlice";
import type { AppThunk } from "@/store/storeTypes";

const MAX_MESSAGE_LENGTH = 500;

/** `context` names the operation that failed. It must not contain the grower's text or a token. */
export function logError(error: unknown, context: string, level: ErrorLogEntry["level"] = "error"): AppThunk {
  return (dispatch, _getState, { clock, createId }) => {
    const message = String(error).slice(0, MAX_MESSAGE_LENGTH);
    dispatch(errorLogged({ id: createId(), at: clock.getNow().toISOString(), level, message, context }));
  };
}
