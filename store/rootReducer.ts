import { combineReducers } from "@reduxjs/toolkit";

import { todayReducer } from "@/store/clock/todaySlice";
import { errorLogReducer } from "@/store/errors/errorLogSlice";
import { notificationsReducer } from "@/store/notifications/notificationsSlice";
import { storageStatusReducer } from "@/store/persistence/storageStatusSlice";
import { createCollectionReducer } from "@/store/records/collectionReducer";
import { settingsReducer } from "@/store/settings/settingsSlice";
import { syncReducer } from "@/store/sync/syncSlice";

export const rootReducer = combineReducers({
  plantings: createCollectionReducer("plantings"),
  customVarieties: createCollectionReducer("customVarieties"),
  varietyPreferences: createCollectionReducer("varietyPreferences"),
  seedSources: createCollectionReducer("seedSources"),
  orders: createCollectionReducer("orders"),
  blends: createCollectionReducer("blends"),
  unsentChanges: createCollectionReducer("unsentChanges"),
  replacedVersions: createCollectionReducer("replacedVersions"),
  settings: settingsReducer,
  sync: syncReducer,
  errorLog: errorLogReducer,
  notifications: notificationsReducer,
  today: todayReducer,
  storageStatus: storageStatusReducer,
});
