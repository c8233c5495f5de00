import { auditLayout } from "@/dev/browser/audit/auditLayout";
import { loadScreenStates, openScreenState } from "@/dev/screenshots/screenState";
import { expect, test } from "@/test/e2e/support/fixtures";

for (const state of loadScreenStates()) {
  test(`${state.name} fits 360x640 in the dyslexia-friendly font at scale 1.6`, async ({ catalogPage }) => {
    await openScreenState(catalogPage, state);

    expect(await auditLayout(catalogPage)).toEqual([]);
  });
}
