import type { Page } from "@playwright/test";

import { injectAudit } from "@/dev/browser/audit/injectAudit";
import { changeAppearance } from "@/dev/browser/previewPage";

export const LARGE_TEXT = { font: "dyslexic", textScale: 1.6 } as const;

/** Measures `page` before and after `enlargeText`, and returns one line for each layout fault. */
export async function findLayoutFaults(page: Page, enlargeText: () => Promise<unknown>): Promise<string[]> {
  await injectAudit(page);
  await page.evaluate(() => pageAudit.recordFontSizes());
  await enlargeText();
  const faults = await page.evaluate(
    (textScale) => [...pageAudit.findTextFaults(textScale), ...pageAudit.findControlFaults()],
    LARGE_TEXT.textScale,
  );
  return [...new Set(faults)];
}

/** Switches the open screen from the default text to LARGE_TEXT in the light theme, and returns its faults. */
export function auditLayout(page: Page): Promise<string[]> {
  return findLayoutFaults(page, () => changeAppearance(page, { ...LARGE_TEXT, theme: "light" }));
}
