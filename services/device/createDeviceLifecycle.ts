import * as SplashScreen from "expo-splash-screen";
import { Appearance, AppState } from "react-native";

import type { Lifecycle } from "@/services/AppServices";
import { createEmitter } from "@/services/createEmitter";

/** The default handler ends the process on a fatal error, so the error log needs time to be written first. */
const FATAL_ERROR_DELAY_MS = 500;

/** React Native's TypeScript types omit this method. It enables the tracker in debug builds only. */
declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};

function installErrorHandlers(reportError: (error: unknown) => void): void {
  const previousHandler = ErrorUtils.getGlobalHandler();

  function handleError(error: unknown, isFatal = false): void {
    setTimeout(
      () => {
        previousHandler(error, isFatal);
      },
      isFatal ? FATAL_ERROR_DELAY_MS : 0,
    );
    reportError(error);
  }

  ErrorUtils.setGlobalHandler(handleError);
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => {
      handleError(reason);
    },
  });
}

/** Call before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDeviceLifecycle(): Lifecycle {
  const errorEmitter = createEmitter<unknown>();
  installErrorHandlers(errorEmitter.emit);
  void SplashScreen.preventAutoHideAsync();

  return {
    addForegroundListener: (listener) => {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => {
        subscription.remove();
      };
    },
    addUncaughtErrorListener: errorEmitter.addListener,
    hideSplashScreen: SplashScreen.hide,
    setNativeColorScheme: (colorScheme) => {
      Appearance.setColorScheme(colorScheme);
    },
  };
}
