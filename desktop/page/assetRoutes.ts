import { readFileSync } from "node:fs";
import path from "node:path";

import type { Hono } from "hono";

import themes from "@/components/theme/themes.json";
import type { AppEnvironment } from "@/desktop/companion";

const STYLE_FILE_NAMES = ["base.css", "controls.css", "pages.css", "board.css"];

function readAsset(name: string): string {
  return readFileSync(path.join(__dirname, "assets", name), "utf8");
}

function declareColors(theme: "light" | "dark"): string {
  const properties = Object.entries(themes[theme]).map(([token, color]) => `--${token}: ${color};`);
  return `:root { color-scheme: ${theme}; ${properties.join(" ")} }`;
}

export function addAssetRoutes(routes: Hono<AppEnvironment>): void {
  const styles = [
    declareColors("light"),
    `@media screen and (prefers-color-scheme: dark) { ${declareColors("dark")} }`,
    ...STYLE_FILE_NAMES.map(readAsset),
  ].join("\n");
  const assets = [
    ["/page.css", "text/css", styles],
    ["/page.js", "text/javascript", readAsset("page.js")],
    ["/icon.svg", "image/svg+xml", readAsset("icon.svg").replace("currentColor", themes.light.accent)],
  ] as const;
  for (const [url, type, text] of assets) {
    routes.get(url, (context) => context.body(text, 200, { "Content-Type": `${type}; charset=utf-8` }));
  }
}
