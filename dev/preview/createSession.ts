import { createNavigationContainerRef } from "@react-navigation/native";
import { Appearance as SystemAppearance } from "react-native";

import type { NavigationRef } from "@/app/RootNavigator";
import { createFakeServices, type FakeServices } from "@/dev/fakes/createFakeServices";
import { standInPickers } from "@/dev/fakes/standInPickers";
import { StandInQrScanner } from "@/dev/fakes/StandInQrScanner";
import { attachBrowserDialogs } from "@/dev/preview/browserDialogs";
import { IS_BROWSER } from "@/dev/preview/isBrowser";
import { persistFakes } from "@/dev/preview/persistFakes";
import type { Appearance, PreviewOptions } from "@/dev/preview/previewApi";
import { createRandom } from "@/dev/scenarios/random";
import { writeScenario } from "@/dev/scenarios/writeScenario";
import { createAppStore, type AppStore } from "@/store/createAppStore";
import { DOCUMENT_KEYS } from "@/store/persistence/storageKeys";

/** One run of the app, from launch to the next restart. */
export interface Session {
  id: string;
  options: PreviewOptions;
  isPersistent: boolean;
  services: FakeServices;
  store: AppStore;
  navigationRef: NavigationRef;
}

async function writeAppearance({ storage }: FakeServices, appearance: Appearance): Promise<void> {
  if (Object.keys(appearance).length === 0) return;
  const settings = JSON.parse(storage.entries.get(DOCUMENT_KEYS.settings) ?? "{}") as object;
  await storage.multiSet([[DOCUMENT_KEYS.settings, JSON.stringify({ ...settings, ...appearance })]]);
}

export async function createSession(options: PreviewOptions): Promise<Session> {
  const { scenario, now, ...appearance } = options;
  const services = createFakeServices({ now: now === undefined ? undefined : new Date(now) });
  services.systemColorScheme = SystemAppearance.getColorScheme() === "dark" ? "dark" : "light";
  // The seeded ids of the fakes would repeat after a reload.
  services.createId = createRandom(Date.now()).nextId;
  services.pickers = standInPickers;
  services.camera.QrScanner = StandInQrScanner;
  if (IS_BROWSER) attachBrowserDialogs(services);

  // A browser's storage holds about 5 MB, which is less than the large scenario.
  const isPersistent = scenario !== "large";
  if (isPersistent) await persistFakes(services, { shouldReset: scenario !== undefined });
  if (scenario !== undefined) await writeScenario(scenario, services.storage, services.clock.getNow());
  await writeAppearance(services, appearance);

  return {
    id: services.createId(),
    options,
    isPersistent,
    services,
    store: createAppStore(services),
    navigationRef: createNavigationContainerRef(),
  };
}
