import type { ExpoConfig } from "expo/config";

import strings from "./i18n/en/device.json";
import packageJson from "./package.json";
import blockedPermissionsByOrigin from "./plugins/blockedPermissions.json";

const APPLICATION_ID = "app.traylight";
const BRAND_COLOR = "#00775C";
const SPLASH_IMAGE = "./assets/images/splash-icon.png";
const FONT_DIRECTORY = "./node_modules/open-dyslexic/ttf";

/** Apple documents these exceptions for plain HTTP to IP addresses on iOS 17 and later. */
const LOCAL_ADDRESS_RANGES = [
  "10.0.0.0/8",
  "172.16.0.0/12",
  "192.168.0.0/16",
  "169.254.0.0/16",
  "127.0.0.0/8",
  "fc00::/7",
  "fe80::/10",
];

/** Returns undefined for a blank value, which is how .env.example lists each variable. */
function readOptionalVariable(value: unknown): string | undefined {
  return typeof value === "string" && value.trim() !== "" ? value.trim() : undefined;
}

const config: ExpoConfig = {
  name: "Traylight",
  slug: "traylight",
  version: packageJson.version,
  scheme: "traylight",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: strings.permissions.localNetwork,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries(
          LOCAL_ADDRESS_RANGES.map((range) => [range, { NSExceptionAllowsInsecureHTTPLoads: true }]),
        ),
      },
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: Object.values(blockedPermissionsByOrigin).flat(),
  },
  plugins: [
    // Android cannot allow plain HTTP by address range, so the sync client checks that its host is local.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    [
      "expo-camera",
      {
        cameraPermission: strings.permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // Android's native picker reads fonts only from assets/fonts, by file name. iOS would register these
    // files under their PostScript names ("OpenDyslexicThree-…"), so it relies on the fonts loaded at run time.
    [
      "expo-font",
      {
        android: {
          fonts: [`${FONT_DIRECTORY}/OpenDyslexic3-Regular.ttf`, `${FONT_DIRECTORY}/OpenDyslexic3-Bold.ttf`],
        },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR, enableRemoteNotifications: false },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: "#FFFFFF",
        dark: { image: SPLASH_IMAGE, backgroundColor: "#121212" },
      },
    ],
    ["./plugins/withAsyncStorageSize.ts", { megabytes: 100 }],
    "./plugins/withBackupRules.ts",
    "./plugins/withoutMlKitUploader.ts",
  ],
  extra: {
    supportEmail: readOptionalVariable(process.env.SUPPORT_EMAIL),
    affiliateTag: readOptionalVariable(process.env.AMAZON_AFFILIATE_TAG),
  },
};

export default config;
