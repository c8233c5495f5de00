/** Packages that publish only ES modules, which Jest must compile to CommonJS. */
const esModulePackages = ["fast-check", "hono", "pngjs", "pure-rand"];

const reactNativePackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "nativewind",
  "open-dyslexic",
  "gifted-charts-core",
  "immer",
  "react-redux",
  "@reduxjs/toolkit",
  "standard-navigation",
];

const ignoreAllPackagesExcept = (packages) => `/node_modules/(?!(${packages.join("|")}))`;

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(\\.cache|dist|dev/dist)/"],
};

/** Node tests skip the app's Babel configuration: NativeWind, worklets and Hermes transforms are slow. */
const nodeBabelOptions = {
  configFile: false,
  presets: ["@babel/preset-typescript"],
  plugins: [
    ["@babel/plugin-transform-react-jsx", { runtime: "automatic" }],
    "@babel/plugin-transform-export-namespace-from",
    "@babel/plugin-transform-modules-commonjs",
    require.resolve("./test/transform-dynamic-import.js"),
  ],
};

const nodeProject = {
  ...sharedOptions,
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/seed-fast-check.ts"],
  transform: { "\\.[jt]sx?$": ["babel-jest", nodeBabelOptions] },
  transformIgnorePatterns: [ignoreAllPackagesExcept(esModulePackages)],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-reanimated/jest/resolver.js",
  globalSetup: "<rootDir>/test/compile-styles.js",
  testMatch: ["<rootDir>/test/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transformIgnorePatterns: [
    ignoreAllPackagesExcept([...reactNativePackages, ...esModulePackages]),
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [nodeProject, ...["ios", "android"].map(createPlatformProject)],
  // With an empty cache, the first render of a file compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
