import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type LoadProblem =
  | { kind: "unreadable" }
  | { kind: "newerFormat" }
  | {
      kind: "damaged";
      invalidRecordCount: number;
      unreadableKeyCount: number;
      readablePlantingCount: number;
    };

interface StorageStatus {
  isLoaded: boolean;
  loadProblem: LoadProblem | null;
  hasWriteFailed: boolean;
}

const initialState: StorageStatus = { isLoaded: false, loadProblem: null, hasWriteFailed: false };

const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState,
  reducers: {
    loadSucceeded: (status) => ({ ...status, isLoaded: true, loadProblem: null }),
    loadFailed: (status, action: PayloadAction<LoadProblem>) => ({ ...status, loadProblem: action.payload }),
    writeSucceeded: (status) => ({ ...status, hasWriteFailed: false }),
    writeFailed: (status) => ({ ...status, hasWriteFailed: true }),
  },
});

export const { loadSucceeded, loadFailed, writeSucceeded, writeFailed } = storageStatusSlice.actions;
export const storageStatusReducer = storageStatusSlice.reducer;

export function selectStorageStatus(state: { storageStatus: StorageStatus }): StorageStatus {
  return state.storageStatus;
}
