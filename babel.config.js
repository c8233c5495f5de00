module.exports = function configureBabel(api) {
  const isTest = api.env("test");
  // Jest names no engine, for which the preset would compile to ES5. Metro names Hermes.
  const engineOptions = isTest ? { unstable_transformProfile: "hermes-stable" } : {};
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind", ...engineOptions }], "nativewind/babel"],
    plugins: isTest ? [require.resolve("./test/transform-dynamic-import.js")] : [],
  };
};
