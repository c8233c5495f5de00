import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { openSettings, openURL } from "expo-linking";
import { Appearance } from "react-native";

import type { AppServices, Clock } from "@/services/AppServices";
import { createDeviceLifecycle } from "@/services/device/createDeviceLifecycle";
import { createDeviceNotifier } from "@/services/device/createDeviceNotifier";
import { createINaturalistLookup } from "@/services/device/createINaturalistLookup";
import { deviceCamera } from "@/services/device/deviceCamera";
import { deviceFiles, deviceMailer, devicePrinter } from "@/services/device/deviceDocuments";
import { deviceNetwork } from "@/services/device/deviceNetwork";
import { devicePickers } from "@/services/device/devicePickers";
import { deviceSyncTokenStore } from "@/services/device/deviceSyncTokenStore";
import { installRandomUuid } from "@/services/device/installRandomUuid";
import { readAppConfig } from "@/services/device/readAppConfig";
import { readDeviceLocale } from "@/services/device/readDeviceLocale";

const TAXONOMY_BASE_URL = "https://api.inaturalist.org";
const TAXONOMY_TIMEOUT_MS = 10_000;

/** Call once, before the first render: it installs global error handlers and holds the splash screen. */
export function createDeviceServices(): AppServices {
  installRandomUuid(randomUUID);
  const clock: Clock = { getNow: () => new Date() };
  return {
    config: readAppConfig(),
    locale: readDeviceLocale(),
    systemColorScheme: Appearance.getColorScheme() === "dark" ? "dark" : "light",
    clock,
    createId: randomUUID,
    lifecycle: createDeviceLifecycle(),
    storage: AsyncStorage,
    syncTokenStore: deviceSyncTokenStore,
    notifier: createDeviceNotifier(clock),
    taxonomyLookup: createINaturalistLookup({
      fetch: deviceNetwork.fetch,
      baseUrl: TAXONOMY_BASE_URL,
      timeoutMs: TAXONOMY_TIMEOUT_MS,
    }),
    files: deviceFiles,
    mailer: deviceMailer,
    printer: devicePrinter,
    links: {
      openUrl: async (url) => {
        await openURL(url);
      },
      openSystemSettings: openSettings,
    },
    network: deviceNetwork,
    haptics: {
      playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
      playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
    },
    pickers: devicePickers,
    camera: deviceCamera,
  };
}
