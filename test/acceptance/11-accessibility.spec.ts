import { auditLayout } from "@/dev/browser/audit/auditLayout";
import { auditThemes } from "@/dev/browser/audit/auditThemes";
import { loadScreenStates, openScreenState } from "@/dev/screenshots/screenState";
import { expect, test } from "@/test/e2e/support/fixtures";

// Both audits share one test, because opening a state takes longer than auditing its layout.
for (const state of loadScreenStates()) {
  test(`${state.name} passes axe in every theme, and fits 360x640 in the dyslexia-friendly font at scale 1.6`, async ({
    catalogPage,
  }) => {
    await openScreenState(catalogPage, state);

    expect.soft(await auditThemes(catalogPage), "axe violations").toEqual([]);
    expect.soft(await auditLayout(catalogPage), "layout faults").toEqual([]);
  });
}
