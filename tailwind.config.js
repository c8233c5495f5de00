module.exports = {
  content: { relative: true, files: ["./{app,components,dev}/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: {
        surface: "rgb(var(--color-surface) / <alpha-value>)",
        foreground: "rgb(var(--color-foreground) / <alpha-value>)",
        primary: "rgb(var(--color-primary) / <alpha-value>)",
      },
      fontSize: { body: "var(--font-size-body)" },
    },
  },
};
