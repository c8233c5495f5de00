const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TYPESCRIPT_FILES = ["**/*.{ts,tsx}"];

const forbidImports = (regex, message) => ({ regex, message });
const forbidDirectories = (...names) =>
  forbidImports(
    `^@/(${names.join("|")})(/|$)`,
    "Imports run one way: app, components, store, services, domain. Product code never imports dev or test.",
  );

const parentImports = forbidImports("^\\.\\./", "Import through the @/ alias.");
const developmentImports = forbidDirectories("dev", "test");
const deviceImports = forbidImports("^@/services/device/", "Only index.tsx and dev/ import services/device.");
const viewLibraries = forbidImports(
  "^(react|react-native|react-native-.*|@react-native.*|@react-navigation/.*|expo|expo-.*)$",
  "This directory must load in plain Node.",
);
const unthemedPrimitives = {
  regex: "^react-native$",
  importNames: ["Text", "TextInput", "Alert"],
  allowTypeImports: true,
  message: "Use components/common, which applies the font, text scale and theme.",
};
const productImports = [parentImports, developmentImports, deviceImports, forbidDirectories("desktop")];

const restrictImports = (files, patterns) => ({
  files,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
});

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".cache",
    "android",
    "ios",
    "coverage",
    "playwright-report",
    "test-results",
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } } },
  {
    files: TYPESCRIPT_FILES,
    ignores: ["test/**"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf)$"] }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks toSorted. Copy the array, then call sort." },
        { object: "Intl", property: "RelativeTimeFormat", message: "Hermes lacks Intl.RelativeTimeFormat." },
      ],
    },
  },
  {
    // React Navigation's `getComponent` defers a screen through `require`.
    files: ["app/screenLoaders.ts"],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["Screen$"] }] },
  },
  { files: ["test/**/*.{ts,tsx}"], extends: [typescriptEslint.configs.recommended] },

  restrictImports(["index.tsx"], [developmentImports, unthemedPrimitives]),
  restrictImports(["app/**/*.{ts,tsx}"], [...productImports, unthemedPrimitives]),
  restrictImports(
    ["components/**/*.{ts,tsx}"],
    [...productImports, forbidDirectories("app"), unthemedPrimitives],
  ),
  restrictImports(["components/common/**/*.{ts,tsx}"], [...productImports, forbidDirectories("app")]),
  restrictImports(["store/**/*.{ts,tsx}"], [...productImports, forbidDirectories("app", "components")]),
  restrictImports(["i18n/**/*.ts"], [...productImports, forbidDirectories("app", "components", "store")]),
  restrictImports(
    ["services/**/*.{ts,tsx}"],
    [
      parentImports,
      developmentImports,
      forbidDirectories("app", "components", "store", "desktop"),
      unthemedPrimitives,
    ],
  ),
  restrictImports(
    ["domain/**/*.{ts,tsx}"],
    [
      ...productImports,
      forbidDirectories("app", "components", "store", "services", "i18n"),
      viewLibraries,
      forbidImports("^(node:.*|.*i18next|.*redux.*)$", "domain/ has no I/O, store or strings."),
    ],
  ),
  restrictImports(
    ["desktop/**/*.{ts,tsx}"],
    [
      parentImports,
      viewLibraries,
      forbidImports(
        "^@/(?!desktop/|domain/|i18n/|assets/varieties\\.json$|components/theme/themes\\.json$)",
        "desktop/ imports only domain/, i18n/, assets/varieties.json and components/theme/themes.json.",
      ),
    ],
  ),
]);
