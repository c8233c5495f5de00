import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type ErrorLogEntry, MAX_ERROR_LOG_ENTRY_COUNT } from "@/domain/errors/errorLog";
import { dataLoaded } from "@/store/records/recordActions";

const initialState: ErrorLogEntry[] = [];

const errorLogSlice = createSlice({
  name: "errorLog",
  initialState,
  reducers: {
    errorLogged: (entries, action: PayloadAction<ErrorLogEntry>) =>
      [...entries, action.payload].slice(-MAX_ERROR_LOG_ENTRY_COUNT),
  },
  extraReducers: (builder) => {
    // Entries that were logged before the load finished follow the stored ones.
    builder.addCase(dataLoaded, (entries, { payload }) =>
      [...(payload.errorLog ?? []), ...entries].slice(-MAX_ERROR_LOG_ENTRY_COUNT),
    );
  },
});

export const { errorLogged } = errorLogSlice.actions;
export const errorLogReducer = errorLogSlice.reducer;

export function selectErrorLogEntryCount(state: { errorLog: ErrorLogEntry[] }): number {
  return state.errorLog.length;
}
