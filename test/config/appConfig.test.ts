import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { DYSLEXIC_FAMILIES } from "@/components/theme/typography";

const introspection = execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
  {
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      SUPPORT_EMAIL: "support@example.com",
      AMAZON_AFFILIATE_TAG: "",
    },
  },
);
const config = JSON.parse(introspection);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

type ManifestElement = { $: Record<string, string> };
const isRemoved = (element: ManifestElement) => element.$["tools:node"] === "remove";
const listNames = (elements: ManifestElement[]) =>
  elements.map((element) => element.$["android:name"]).sort();

test("embeds the configured values and omits a blank one", () => {
  expect(config.extra).toEqual({ supportEmail: "support@example.com" });
});

test("refers only to images and fonts that exist", () => {
  const assetPaths = introspection.match(/\.\/[\w./-]+\.(?:png|ttf)/g) ?? [];

  expect(assetPaths.length).toBeGreaterThan(0);
  expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});

describe("iOS", () => {
  test("has no push entitlement and no background mode", () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("asks only for the camera and the local network", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys.sort()).toEqual(["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"]);
  });

  test("allows plain HTTP on the local network only", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { "192.168.0.0/16": { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test("includes AsyncStorage in backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("follows the system's color scheme", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("supports tablets", () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test("registers the traylight scheme", () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("traylight");
  });
});

describe("Android", () => {
  test("adds only the permissions in use", () => {
    expect(listNames(manifest["uses-permission"].filter((element) => !isRemoved(element)))).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  test.each(["SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "USE_BIOMETRIC"])(
    "removes %s from the merged manifest",
    (name) => {
      expect(listNames(manifest["uses-permission"].filter(isRemoved))).toContain(
        `android.permission.${name}`,
      );
    },
  );

  test("removes ML Kit's uploader", () => {
    expect(listNames([...application.service, ...application.receiver].filter(isRemoved))).toEqual([
      "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
      "com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver",
      "com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
    ]);
  });

  test("configures no Firebase project", () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  test("allows plain HTTP in release builds", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  });

  test("raises AsyncStorage's limit to 100 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "100",
    });
  });

  test.each(["android:fullBackupContent", "android:dataExtractionRules"])(
    "backs up the database, but not SecureStore's shared preferences, under %s",
    (attribute) => {
      const rules = readFileSync(
        `${application.$[attribute].replace("@xml", "plugins/backupRules")}.xml`,
        "utf8",
      );

      expect(application.$["android:allowBackup"]).toBe("true");
      expect(new Set(rules.match(/(?<=<include domain=")\w+/g))).toEqual(new Set(["database"]));
    },
  );

  test("embeds the dyslexia-friendly fonts under the theme's family names", () => {
    const [, options] = config.plugins.find((plugin) => plugin[0] === "expo-font");

    expect(options.android.fonts.map((fontPath) => /([^/]+)\.ttf$/.exec(fontPath)?.[1])).toEqual([
      DYSLEXIC_FAMILIES.regular,
      DYSLEXIC_FAMILIES.bold,
    ]);
  });

  test("registers the traylight scheme", () => {
    expect(application.activity[0]["intent-filter"]).toContainEqual(
      expect.objectContaining({ data: [{ $: { "android:scheme": "traylight" } }] }),
    );
  });
});
