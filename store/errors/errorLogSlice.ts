import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { compareInstants } from "@/domain/dates/compareInstants";
import { type ErrorLogEntry, MAX_ERROR_LOG_ENTRY_COUNT } from "@/domain/errors/errorLog";
import { dataChanged, dataLoaded } from "@/store/records/recordActions";

const initialState: ErrorLogEntry[] = [];

/** Keeps the newest entries of both lists, oldest first, each id once. */
function mergeEntries(first: ErrorLogEntry[], second: ErrorLogEntry[]): ErrorLogEntry[] {
  const entriesById = new Map([...first, ...second].map((entry) => [entry.id, entry]));
  return [...entriesById.values()]
    .sort((earlier, later) => compareInstants(earlier.at, later.at))
    .slice(-MAX_ERROR_LOG_ENTRY_COUNT);
}

const errorLogSlice = createSlice({
  name: "errorLog",
  initialState,
  reducers: {
    errorLogged: (entries, action: PayloadAction<ErrorLogEntry>) =>
      [...entries, action.payload].slice(-MAX_ERROR_LOG_ENTRY_COUNT),
  },
  extraReducers: (builder) => {
    for (const actionCreator of [dataLoaded, dataChanged]) {
      builder.addCase(actionCreator, (entries, { payload: { errorLog } }) =>
        errorLog === undefined ? entries : mergeEntries(errorLog, entries),
      );
    }
  },
});

export const { errorLogged } = errorLogSlice.actions;
export const errorLogReducer = errorLogSlice.reducer;

export function selectErrorLogEntryCount(state: { errorLog: ErrorLogEntry[] }): number {
  return state.errorLog.length;
}
