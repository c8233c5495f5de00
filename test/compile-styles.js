const { execFile } = require("node:child_process");
const fs = require("node:fs");
const { promisify } = require("node:util");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

async function compilePlatformStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli.js"), "-i", "global.css"],
    { env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  const styleData = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  fs.writeFileSync(`.cache/styles.${platform}.json`, JSON.stringify(styleData));
}

/** Compiles global.css to NativeWind's native style data, once per platform. */
module.exports = async function compileStyles() {
  fs.mkdirSync(".cache", { recursive: true });
  await Promise.all(["ios", "android"].map(compilePlatformStyles));
};
