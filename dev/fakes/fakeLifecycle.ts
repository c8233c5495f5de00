import type { Lifecycle } from "@/services/AppServices";
import { createEmitter } from "@/services/createEmitter";

export interface FakeLifecycle extends Lifecycle {
  isSplashScreenVisible: boolean;
  emitForeground: () => void;
  emitUncaughtError: (error: unknown) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEmitter = createEmitter();
  const errorEmitter = createEmitter<unknown>();
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    addForegroundListener: foregroundEmitter.addListener,
    addUncaughtErrorListener: errorEmitter.addListener,
    emitForeground: foregroundEmitter.emit,
    emitUncaughtError: errorEmitter.emit,
    hideSplashScreen: () => {
      lifecycle.isSplashScreenVisible = false;
    },
  };
  return lifecycle;
}
