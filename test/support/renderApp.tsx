import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";
import { act, render, userEvent } from "@testing-library/react-native";

import { App } from "@/app/App";
import type { StackParams } from "@/components/navigation/routes";
import { standInPickers } from "@/dev/fakes/standInPickers";
import { StandInQrScanner } from "@/dev/fakes/StandInQrScanner";
import { createAppStore } from "@/store/createAppStore";
import { prepareServices, type TestOptions } from "@/test/support/createTestStore";

/** Runs pending promises, and the timers of transitions and debounced input. */
export async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the real store with fakes, and waits for its first screen. */
export async function renderApp(options: TestOptions = {}) {
  const services = await prepareServices(options);
  services.pickers = standInPickers;
  services.camera.QrScanner = StandInQrScanner;
  const store = createAppStore(services);
  const navigationRef = createNavigationContainerRef<StackParams>();
  const { unmount } = await render(<App services={services} store={store} navigationRef={navigationRef} />);
  await advanceTime();

  async function navigate<Name extends keyof StackParams>(name: Name, params?: StackParams[Name]) {
    await act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
    await advanceTime();
  }

  /** Unmounts the app and starts a new one on the same storage. */
  async function restart() {
    await advanceTime();
    await unmount();
    return renderApp({ services });
  }

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { services, store, user, navigate, navigationRef, restart };
}
