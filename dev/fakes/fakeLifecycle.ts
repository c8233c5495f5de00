import type { Lifecycle } from "@/services/AppServices";
import { createEmitter } from "@/services/createEmitter";

export interface FakeLifecycle extends Lifecycle {
  isSplashScreenVisible: boolean;
  nativeColorScheme: "light" | "dark" | null;
  emitForeground: () => void;
  emitUncaughtError: (error: unknown) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEmitter = createEmitter();
  const errorEmitter = createEmitter<unknown>();
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    nativeColorScheme: null,
    addForegroundListener: foregroundEmitter.addListener,
    addUncaughtErrorListener: errorEmitter.addListener,
    emitForeground: foregroundEmitter.emit,
    emitUncaughtError: errorEmitter.emit,
    hideSplashScreen: () => {
      lifecycle.isSplashScreenVisible = false;
    },
    setNativeColorScheme: (colorScheme) => {
      lifecycle.nativeColorScheme = colorScheme;
    },
  };
  return lifecycle;
}
