import { chromium, type Browser, type Page } from "@playwright/test";
import path from "node:path";

import { auditLayout, LARGE_TEXT } from "@/dev/browser/audit/auditLayout";
import { auditThemes } from "@/dev/browser/audit/auditThemes";
import { createLaunchOptions } from "@/dev/browser/chromium";
import {
  blockExternalRequests,
  collectConsoleErrors,
  PHONE_CONTEXT_OPTIONS,
  SMALL_PHONE_VIEWPORT,
  suspendLongTimeouts,
} from "@/dev/browser/previewContext";
import { changeAppearance, openPreview, waitForIdle } from "@/dev/browser/previewPage";
import { startPreviewServer } from "@/dev/browser/previewServer";
import { writeContactSheets, type Screenshot } from "@/dev/screenshots/contactSheets";
import { loadScreenStates, openScreenState, type ScreenState } from "@/dev/screenshots/screenState";
import { parseScreenshotOptions, type ScreenshotOptions } from "@/dev/screenshots/screenshotOptions";

const OUTPUT_DIRECTORY = path.resolve("screenshots");
const ACTION_TIMEOUT_MS = 20_000;
const MAX_FULL_HEIGHT_PX = 2_600;

function reportProblems(stateName: string, problems: string[]): void {
  for (const problem of new Set(problems)) {
    console.error(`${stateName}: ${problem.slice(0, 800)}`);
    process.exitCode = 1;
  }
}

/** The app scrolls inside its own views, so Playwright's `fullPage` option has no effect. */
async function expandViewport(page: Page, { width, height }: ScreenshotOptions["viewport"]): Promise<void> {
  const hiddenHeight = await page.evaluate(() =>
    [...document.querySelectorAll("div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .reduce((maximum, element) => Math.max(maximum, element.scrollHeight - element.clientHeight), 0),
  );
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT_PX) });
  await waitForIdle(page);
}

async function captureState(
  page: Page,
  state: ScreenState,
  options: ScreenshotOptions,
): Promise<Screenshot[]> {
  await page.setViewportSize(options.viewport);
  await openScreenState(page, state, options.usesLargeText ? LARGE_TEXT : {});
  if (options.isFullHeight) await expandViewport(page, options.viewport);
  const screenshots: Screenshot[] = [];
  for (const theme of options.themes) {
    await changeAppearance(page, { theme });
    const name = `${state.name}.${theme}${options.usesLargeText ? ".large-text" : ""}`;
    screenshots.push({
      name,
      png: await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) }),
    });
  }
  return screenshots;
}

async function auditState(page: Page, state: ScreenState): Promise<string[]> {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openScreenState(page, state);
  return [...(await auditThemes(page)), ...(await auditLayout(page))];
}

async function captureCatalog(browser: Browser, baseURL: string, options: ScreenshotOptions): Promise<void> {
  const states = loadScreenStates().filter((state) => options.filter.test(state.name));
  if (states.length === 0) throw new Error(`No screen state matches --filter ${options.filter.source}`);

  const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, baseURL });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await blockExternalRequests(context);
  await suspendLongTimeouts(context);
  const consoleErrors = collectConsoleErrors(context);
  const page = await context.newPage();
  await openPreview(page).finally(() => reportProblems("page load", consoleErrors.splice(0)));

  const screenshots: Screenshot[] = [];
  for (const state of states) {
    try {
      screenshots.push(...(await captureState(page, state, options)));
      if (options.shouldAudit) reportProblems(state.name, await auditState(page, state));
    } catch (error) {
      reportProblems(state.name, [String(error)]);
      screenshots.push({ name: `${state.name} (failed)`, png: await page.screenshot() });
      await openPreview(page);
    }
    reportProblems(state.name, consoleErrors.splice(0));
  }

  const sheetPrefix = path.join(OUTPUT_DIRECTORY, options.usesLargeText ? "sheet-large-text" : "sheet");
  const sheetPaths = await writeContactSheets(browser, screenshots, sheetPrefix);
  console.log([`Captured ${screenshots.length} screenshots. Contact sheets:`, ...sheetPaths].join("\n"));
}

async function main(): Promise<void> {
  const options = parseScreenshotOptions(process.argv.slice(2));
  const server = options.url === undefined ? await startPreviewServer() : { url: options.url, close: null };
  const browser = await chromium.launch(createLaunchOptions());
  try {
    await captureCatalog(browser, server.url, options);
  } finally {
    await browser.close();
    server.close?.();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
