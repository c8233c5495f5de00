import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

import { advanceTime } from "@/test/support/renderApp";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
// The build embeds the app's configuration.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "1.0.0" } },
}));
// jest-expo imitates Expo Go, in which expo-notifications warns or throws.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));

// jest-expo has no mocks for these, or mocks that return the wrong type.
globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
});

test("the production entry renders the calendar with the device services", async () => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  await import("@/index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  await render(<Root />);
  await advanceTime();

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});
