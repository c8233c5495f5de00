import { describeError } from "@/domain/errors/describeError";
import type { ErrorLogEntry } from "@/domain/errors/errorLog";
import { errorLogged } from "@/store/errors/errorLogSlice";
import type { AppThunk, RootState } from "@/store/storeTypes";

/** Includes the notes of deleted records, which storage and sync still handle. */
function listNotes({ plantings, orders }: RootState): string[] {
  return [...plantings.values(), ...orders.values()]
    .map(({ notes }) => notes)
    .filter((notes) => notes !== "");
}

/** `context` names the operation that failed. It must not contain the grower's text or a token. */
export function logError(error: unknown, context: string, level: ErrorLogEntry["level"] = "error"): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    const description = describeError(error, listNotes(getState()));
    dispatch(
      errorLogged({ id: createId(), at: clock.getNow().toISOString(), level, context, ...description }),
    );
  };
}
