import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { createDefaultSettings, type Settings } from "@/domain/settings/settings";
import { dataChanged, dataLoaded } from "@/store/records/recordActions";

const settingsSlice = createSlice({
  name: "settings",
  initialState: createDefaultSettings({ theme: "light", weightUnit: "g", firstWeekday: 0 }),
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    for (const actionCreator of [dataLoaded, dataChanged]) {
      builder.addCase(actionCreator, (settings, { payload }) => {
        Object.assign(settings, payload.settings);
      });
    }
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
