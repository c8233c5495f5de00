import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

import { createDeviceLifecycle } from "@/services/device/createDeviceLifecycle";

jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();

function setUpLifecycle() {
  jest.clearAllMocks();
  const previousHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => previousHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  const lifecycle = createDeviceLifecycle();
  const errorListener = jest.fn();
  lifecycle.addUncaughtErrorListener(errorListener);
  const [globalHandler] = setGlobalHandler.mock.calls[0];
  const [trackerOptions] = enablePromiseRejectionTracker.mock.calls[0];
  return { lifecycle, errorListener, previousHandler, globalHandler, trackerOptions };
}

test("holds the splash screen until hideSplashScreen", () => {
  const { lifecycle } = setUpLifecycle();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  lifecycle.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("calls a foreground listener only for the active state", () => {
  const listener = jest.fn();
  setUpLifecycle().lifecycle.addForegroundListener(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];

  for (const state of ["inactive", "background", "active"] as const) emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports a fatal error at once, and passes it to the previous handler after a delay", () => {
  const { errorListener, previousHandler, globalHandler } = setUpLifecycle();
  const error = new Error("fatal");

  globalHandler(error, true);
  jest.advanceTimersByTime(499);
  expect(errorListener).toHaveBeenCalledWith(error);
  expect(previousHandler).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(previousHandler).toHaveBeenCalledWith(error, true);
});

test("reports an unhandled rejection of any value as not fatal", () => {
  const { errorListener, previousHandler, trackerOptions } = setUpLifecycle();

  trackerOptions.onUnhandled(1, "reason");
  jest.runAllTimers();

  expect(trackerOptions.allRejections).toBe(true);
  expect(errorListener).toHaveBeenCalledWith("reason");
  expect(previousHandler).toHaveBeenCalledWith("reason", false);
});
