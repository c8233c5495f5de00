import "react-native-gesture-handler/jestSetup";
import { Platform } from "react-native";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
// wrap-jsx.js skips this registration when NODE_ENV is "test".
import "react-native-css-interop/dist/runtime/components";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The stack navigator leaves timers pending that would fire after environment teardown.
jest.useFakeTimers({ doNotFake: ["performance", "hrtime"] });

injectData(jest.requireActual(`../.cache/styles.${Platform.OS}.json`));
