import { auditThemes } from "@/dev/browser/audit/auditThemes";
import { loadScreenStates, openScreenState } from "@/dev/screenshots/screenState";
import { expect, test } from "@/test/e2e/support/fixtures";

for (const state of loadScreenStates()) {
  test(`${state.name} has no serious axe violation in any theme`, async ({ catalogPage }) => {
    await openScreenState(catalogPage, state);

    expect(await auditThemes(catalogPage)).toEqual([]);
  });
}
