import { test as baseTest, expect, type Page } from "@playwright/test";

import {
  blockExternalRequests,
  collectConsoleErrors,
  PHONE_CONTEXT_OPTIONS,
  SMALL_PHONE_VIEWPORT,
  suspendLongTimeouts,
} from "@/dev/browser/previewContext";
import { openPreview } from "@/dev/browser/previewPage";

export const test = baseTest.extend<
  { consoleErrors: string[]; catalogPage: Page },
  { workerPreview: { page: Page; consoleErrors: string[] } }
>({
  /** The console errors so far. A test that provokes one removes it; any that remains fails the test. */
  consoleErrors: async ({ context }, provide) => {
    await provide(collectConsoleErrors(context));
  },

  page: async ({ page, context, consoleErrors }, provide) => {
    await blockExternalRequests(context);
    await provide(page);
    expect(consoleErrors, "console errors").toEqual([]);
  },

  workerPreview: [
    async ({ browser }, provide) => {
      const context = await browser.newContext({
        ...PHONE_CONTEXT_OPTIONS,
        viewport: SMALL_PHONE_VIEWPORT,
        baseURL: process.env.PREVIEW_URL,
      });
      await blockExternalRequests(context);
      await suspendLongTimeouts(context);
      const consoleErrors = collectConsoleErrors(context);
      const page = await context.newPage();
      await openPreview(page);
      await provide({ page, consoleErrors });
      await context.close();
    },
    { scope: "worker" },
  ],

  /** A 360x640 page for `openScreenState`. It loads the bundle once for each worker. */
  catalogPage: async ({ workerPreview }, provide) => {
    await provide(workerPreview.page);
    expect(workerPreview.consoleErrors.splice(0), "console errors").toEqual([]);
  },
});

export { expect };
