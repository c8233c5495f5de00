import type { Page } from "@playwright/test";

import type { StackParams, TabParams } from "@/components/navigation/routes";
import type { Appearance, PreviewOptions } from "@/dev/preview/previewApi";

/** The local date and time at which screenshots and browser tests run. */
const FIXED_NOW = "2026-09-09T09:00";
const QUIET_PERIOD_MS = 100;
const IDLE_TIMEOUT_MS = 3_000;
/** A development server compiles the bundle during the first request. */
const LOAD_TIMEOUT_MS = 300_000;

/** Resolves when the fonts are loaded and the DOM has stopped changing, or after IDLE_TIMEOUT_MS. */
export async function waitForIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let mutationTime = performance.now();
      const observer = new MutationObserver(() => (mutationTime = performance.now()));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      // Frames are counted too, because one long task can exceed the quiet period.
      let quietFrameCount = 0;
      while (performance.now() < deadline) {
        const frameStartTime = performance.now();
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        quietFrameCount = mutationTime >= frameStartTime ? 0 : quietFrameCount + 1;
        if (quietFrameCount >= 3 && performance.now() - mutationTime >= quietPeriodMs) break;
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** Resolves when the app shows its first screen, for example after `page.reload()`. */
export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => "traylightPreview" in globalThis && traylightPreview.isReady());
  await waitForIdle(page);
}

/** Loads the preview at FIXED_NOW, without the dev menu. */
export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<void> {
  const parameters = Object.entries({ now: FIXED_NOW, menu: "hidden", ...options });
  const query = new URLSearchParams(parameters.map(([name, value]) => [name, String(value)]));
  await page.goto(`/?${query.toString()}`, { timeout: LOAD_TIMEOUT_MS });
  await waitForApp(page);
}

/** Remounts the app with new services and a new store, which is several times faster than a page load. */
export async function restartPreview(page: Page, options: PreviewOptions): Promise<void> {
  await page.evaluate((values) => traylightPreview.restart(values), { now: FIXED_NOW, ...options });
  await waitForApp(page);
}

type RouteParams = StackParams & TabParams;

/** A tab's name works while a tab is shown. From another screen, navigate to "Tabs" with `{ screen }`. */
export async function navigateTo<Name extends keyof RouteParams>(
  page: Page,
  name: Name,
  params?: RouteParams[Name],
): Promise<void> {
  await page.evaluate((route) => traylightPreview.navigate(route.name, route.params), { name, params });
  await waitForIdle(page);
}

export async function changeAppearance(page: Page, appearance: Appearance): Promise<void> {
  await page.evaluate((values) => traylightPreview.changeAppearance(values), appearance);
  await waitForIdle(page);
}
