import { chromium } from "@playwright/test";

import { createLaunchOptions } from "@/dev/browser/chromium";

export type HtmlPage = { html: string; width: number; height: number; outputPath: string };

/** Writes each page to its `outputPath` as a PNG; a page without a background stays transparent. */
export async function screenshotPages(pages: HtmlPage[]): Promise<void> {
  const browser = await chromium.launch(createLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { html, width, height, outputPath } of pages) {
      await page.setViewportSize({ width, height });
      await page.setContent(`<!doctype html><body style="margin:0">${html}`);
      await page.screenshot({ path: outputPath, fullPage: true, omitBackground: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}
