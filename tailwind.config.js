const themes = require("./components/theme/themes.json");

const toKebabCase = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

// The token surfaceMuted becomes the class bg-surface-muted. ThemeScope sets the variables.
const colors = Object.fromEntries(
  Object.keys(themes.light).map((token) => [
    toKebabCase(token),
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

module.exports = {
  content: { relative: true, files: ["./{app,components,dev}/**/*.tsx", "!./dev/{node_modules,dist}/**"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: { extend: { colors, maxWidth: { content: "680px" } } },
};
