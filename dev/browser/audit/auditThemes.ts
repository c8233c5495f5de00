import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { injectAudit } from "@/dev/browser/audit/injectAudit";
import { changeAppearance } from "@/dev/browser/previewPage";

/** These themes differ from the light theme in color only, so only the contrast rule runs on them. */
const OTHER_THEMES = ["dark", "contrast", "green"] as const;
const COVERED_SCREEN_ATTRIBUTE = "data-covered-screen";

/** Returns one line for each element with a serious or critical axe violation. `ruleId` selects one rule. */
export async function findAxeViolations(page: Page, ruleId?: string): Promise<string[]> {
  await injectAudit(page);
  await page.evaluate((name) => pageAudit.markCoveredScreens(name), COVERED_SCREEN_ATTRIBUTE);
  // AxeBuilder evaluates its 1 MB source twice in every run, unless `axeSource` replaces it.
  const isAxeLoaded = await page.evaluate(() => "axe" in globalThis);
  // The default mode opens a second page for each run, which only pages with frames need.
  const builder = new AxeBuilder({ page, axeSource: isAxeLoaded ? "void 0" : undefined })
    .setLegacyMode()
    .exclude(`[${COVERED_SCREEN_ATTRIBUTE}]`)
    .options({ resultTypes: ["violations"] });
  const { violations } = await (ruleId ? builder.withRules(ruleId) : builder).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = "" }) => {
        const markup = html.replaceAll(/ (class|style|dir)="[^"]*"/g, "").slice(0, 160);
        return `${id}: ${markup} ${failureSummary.replaceAll(/\s+/g, " ")}`;
      }),
    );
}

/** Audits the open screen, which must be in the light theme, in all four themes. */
export async function auditThemes(page: Page): Promise<string[]> {
  const violations = (await findAxeViolations(page)).map((violation) => `light: ${violation}`);
  for (const theme of OTHER_THEMES) {
    await changeAppearance(page, { theme });
    const contrastViolations = await findAxeViolations(page, "color-contrast");
    violations.push(...contrastViolations.map((violation) => `${theme}: ${violation}`));
  }
  return violations;
}
