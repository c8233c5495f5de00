import type { Page } from "@playwright/test";
import { build } from "esbuild";
import path from "node:path";

/** Defines `pageAudit` in `page`. */
export async function injectAudit(page: Page): Promise<void> {
  if (await page.evaluate(() => "pageAudit" in globalThis)) return;
  const entryPoints = [path.join(__dirname, "pageEntry.ts")];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  await page.addScriptTag({ content: outputFiles.map((file) => file.text).join("") });
}
