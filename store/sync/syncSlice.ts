import { createReducer } from "@reduxjs/toolkit";

import { UNPAIRED_SYNC_STATE } from "@/domain/sync/syncState";
import { dataChanged, dataLoaded } from "@/store/records/recordActions";

export const syncReducer = createReducer(UNPAIRED_SYNC_STATE, (builder) => {
  builder.addCase(dataLoaded, (sync, { payload }) => payload.sync ?? sync);
  builder.addCase(dataChanged, (sync, { payload }) => {
    Object.assign(sync, payload.sync);
  });
});
