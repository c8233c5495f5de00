const { availableParallelism } = require("node:os");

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

/** Skips the app's Babel configuration, whose NativeWind, worklets and Hermes transforms are slow. */
const plainBabelOptions = {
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
  transform: { "\\.[jt]sx?$": ["babel-jest", plainBabelOptions] },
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
  // Under Jest, Reanimated runs its own worklets as plain functions. Compiling them takes 8 seconds a platform.
  transform: { "/node_modules/react-native-reanimated/lib/.+\\.js$": ["babel-jest", plainBabelOptions] },
  transformIgnorePatterns: [
    ignoreAllPackagesExcept([...reactNativePackages, ...esModulePackages]),
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
    // These large files are CommonJS already.
    "/node_modules/react-native/Libraries/Renderer/implementations/",
    "/node_modules/expo/virtual/streams.js",
  ],
});

module.exports = {
  projects: [nodeProject, ...["ios", "android"].map(createPlatformProject)],
  // Jest's default leaves one of two cores idle. Each worker needs about 2 GB.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker retains memory from every screen test file that it runs.
  workerIdleMemoryLimit: "1.5GB",
  // With an empty cache, the first render of a file compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
