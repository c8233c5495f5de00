const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

/** Compiles global.css to NativeWind's native style data, once per platform. */
module.exports = function compileStyles() {
  fs.mkdirSync(".cache", { recursive: true });
  for (const platform of ["ios", "android"]) {
    const css = execFileSync(
      process.execPath,
      [require.resolve("tailwindcss/lib/cli.js"), "-i", "global.css"],
      { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: ["ignore", "pipe", "ignore"] },
    );
    const styleData = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    fs.writeFileSync(`.cache/styles.${platform}.json`, JSON.stringify(styleData));
  }
};
