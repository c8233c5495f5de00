module.exports = function configureBabel(api) {
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: api.env("test") ? [require.resolve("./test/transform-dynamic-import.js")] : [],
  };
};
