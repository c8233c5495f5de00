import { CommonActions } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { createSession, type Session } from "@/dev/preview/createSession";
import { IS_BROWSER } from "@/dev/preview/isBrowser";
import type { PreviewApi, PreviewOptions } from "@/dev/preview/previewApi";
import { readUrlOptions, removeStoredOptionsFromUrl } from "@/dev/preview/urlOptions";
import { createEmitter } from "@/services/createEmitter";
import { selectStorageStatus } from "@/store/persistence/storageStatusSlice";
import { settingsChanged } from "@/store/settings/settingsSlice";

const changeEmitter = createEmitter();
/** null while a session starts, and an Error when it could not. */
let currentSession: Session | Error | null = null;

function setCurrentSession(session: Session | Error | null): void {
  currentSession = session;
  changeEmitter.emit();
}

function createPreviewApi({ services, store, navigationRef }: Session): PreviewApi {
  return {
    services,
    store,
    isReady: () =>
      !services.lifecycle.isSplashScreenVisible &&
      (navigationRef.isReady() || selectStorageStatus(store.getState()).loadProblem !== null),
    navigate: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
    changeAppearance: (appearance) => void store.dispatch(settingsChanged(appearance)),
    restart: restartSession,
  };
}

export async function restartSession(options: PreviewOptions): Promise<void> {
  setCurrentSession(null);
  const session = await createSession(options);
  if (IS_BROWSER && session.isPersistent) removeStoredOptionsFromUrl();
  globalThis.traylightPreview = createPreviewApi(session);
  setCurrentSession(session);
}

export async function startFirstSession(): Promise<void> {
  try {
    await restartSession(IS_BROWSER ? readUrlOptions() : {});
  } catch (error) {
    console.error(error);
    setCurrentSession(error instanceof Error ? error : new Error(String(error)));
    return;
  }
  AppState.addEventListener("change", (state) => {
    if (state === "active") traylightPreview.services.lifecycle.emitForeground();
  });
}

export function useCurrentSession(): Session | Error | null {
  return useSyncExternalStore(changeEmitter.addListener, () => currentSession);
}
