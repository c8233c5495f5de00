import * as SecureStore from "expo-secure-store";

import type { SyncTokenStore } from "@/services/AppServices";

const TOKEN_KEY = "traylight.syncToken";

/** Keeps the token out of backups that are restored to another iPhone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const deviceSyncTokenStore: SyncTokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
