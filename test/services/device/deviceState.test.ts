import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import { getNetworkStateAsync } from "expo-network";
import { setItemAsync } from "expo-secure-store";

import { deviceNetwork } from "@/services/device/deviceNetwork";
import { deviceSyncTokenStore } from "@/services/device/deviceSyncTokenStore";
import { readAppConfig } from "@/services/device/readAppConfig";
import { readDeviceLocale } from "@/services/device/readDeviceLocale";

jest.mock("expo-constants", () => ({}));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { SUNDAY: 1 },
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { WIFI: "WIFI", ETHERNET: "ETHERNET" },
}));
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
}));

describe("readDeviceLocale", () => {
  test("maps a British device to Monday, 24 hours and grams", () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([{ languageTag: "en-GB", measurementSystem: "uk", currencyCode: "GBP" }]);
    jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }]);

    expect(readDeviceLocale()).toEqual({
      languageTag: "en-GB",
      firstWeekday: 1,
      uses24HourClock: true,
      usesMetricWeights: true,
      currencyCode: "GBP",
    });
  });

  test("maps a US device without calendar preferences to Sunday, 12 hours and ounces", () => {
    jest.mocked(getLocales).mockReturnValue([{ languageTag: "en-US", measurementSystem: "us" }]);
    jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

    expect(readDeviceLocale()).toMatchObject({
      firstWeekday: 0,
      uses24HourClock: false,
      usesMetricWeights: false,
    });
  });
});

describe("readAppConfig", () => {
  test("returns the embedded values", () => {
    const extra = { supportEmail: "support@example.com", affiliateTag: "example-20" };
    Constants.expoConfig = { version: "1.2.3", extra };

    expect(readAppConfig()).toEqual({ appVersion: "1.2.3", ...extra });
  });

  test("returns null for values that the build did not set", () => {
    Constants.expoConfig = { version: "1.2.3", extra: {} };

    expect(readAppConfig()).toEqual({ appVersion: "1.2.3", supportEmail: null, affiliateTag: null });
  });
});

test.each([
  ["WIFI", true],
  ["ETHERNET", true],
  ["CELLULAR", false],
  ["NONE", false],
])("maps network type %s to isOnLocalNetwork %s", async (type, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });

  expect(await deviceNetwork.isOnLocalNetwork()).toBe(expected);
});

test("stores the sync token for this device only, under a key that SecureStore accepts", async () => {
  await deviceSyncTokenStore.writeToken("token");

  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});
