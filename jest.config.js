const transformedPackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "nativewind",
  "gifted-charts-core",
  "immer",
  "react-redux",
  "@reduxjs/toolkit",
  "standard-navigation",
];

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  moduleNameMapper,
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  globalSetup: "<rootDir>/test/compile-styles.js",
  testMatch: ["<rootDir>/test/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper,
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [nodeProject, ...["ios", "android"].map(createPlatformProject)] };
