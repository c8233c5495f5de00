import AsyncStorage from "@react-native-async-storage/async-storage";

import type { FakeServices } from "@/dev/fakes/createFakeServices";
import type { FakeStorage } from "@/dev/fakes/fakeStorage";
import type { PermissionState } from "@/services/AppServices";

const DEVICE_STATE_KEY = "traylight-dev/deviceState";

/** What a phone keeps outside the app's storage. */
interface DeviceState {
  syncToken: string | null;
  notificationPermission: PermissionState;
}

/** Writes through to AsyncStorage, so that the fake's failure controls still apply. */
async function persistStorage(storage: FakeStorage): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== DEVICE_STATE_KEY);
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value !== null) storage.entries.set(key, value);
  }
  const { multiSet, multiRemove } = storage;
  storage.multiSet = async (entries) => {
    await multiSet(entries);
    await AsyncStorage.multiSet(entries);
  };
  storage.multiRemove = async (removedKeys) => {
    await multiRemove(removedKeys);
    await AsyncStorage.multiRemove(removedKeys);
  };
}

async function persistDeviceState({ syncTokenStore, notifier, subscribe }: FakeServices): Promise<void> {
  const json = await AsyncStorage.getItem(DEVICE_STATE_KEY);
  if (json !== null) {
    const state = JSON.parse(json) as DeviceState;
    syncTokenStore.token = state.syncToken;
    notifier.permissionState = state.notificationPermission;
  }
  const saveState = (): Promise<void> => {
    const state: DeviceState = {
      syncToken: syncTokenStore.token,
      notificationPermission: notifier.permissionState,
    };
    return AsyncStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  };
  const { writeToken, deleteToken } = syncTokenStore;
  syncTokenStore.writeToken = (token) => writeToken(token).then(saveState);
  syncTokenStore.deleteToken = () => deleteToken().then(saveState);
  subscribe(() => void saveState());
}

/** Makes the data, the sync token and the notification permission of `services` survive a reload. */
export async function persistFakes(
  services: FakeServices,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  if (shouldReset) await AsyncStorage.multiRemove([DEVICE_STATE_KEY]);
  await persistStorage(services.storage);
  await persistDeviceState(services);
}
