import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";
import { Dimensions, Platform } from "react-native";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

import { TEST_NOW } from "@/test/support/builders";

// Metro compiles this file. Here `injectData` supplies its styles.
jest.mock("@/global.css", () => ({}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Testing Library includes an icon's glyph in its button's accessible name, although the icon is aria-hidden.
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "MaterialCommunityIcons");

// The stack navigator leaves timers pending that would fire after environment teardown.
jest.useFakeTimers({ now: TEST_NOW, doNotFake: ["performance", "hrtime"] });

// React Native's mock reports a 750x1334 window with fontScale 2, which selects the large-text layouts.
const phoneMetrics = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneMetrics, screen: phoneMetrics });

injectData(jest.requireActual(`../.cache/styles.${Platform.OS}.json`));

// Throwing from console.error would be swallowed by React, so messages are collected and asserted afterwards.
const consoleMessages: string[] = [];
for (const method of ["error", "warn"] as const) {
  console[method] = (...values) => consoleMessages.push(`console.${method}: ${format(...values)}`);
}

// NativeWind skips this registration when NODE_ENV is "test". It reads the deprecated ImageBackground
// export, so the resulting warning is discarded.
jest.requireActual("react-native-css-interop/dist/runtime/components");
consoleMessages.length = 0;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join("\n\n")}`);
});
