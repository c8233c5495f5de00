import type { Page } from "@playwright/test";

import type { ScreenState } from "@/dev/screenshots/screenState";
import { loadFailed, type LoadProblem } from "@/store/persistence/storageStatusSlice";

async function showLoadProblem(page: Page, problem: LoadProblem): Promise<void> {
  await page.evaluate((action) => traylightPreview.store.dispatch(action), loadFailed(problem));
}

async function failWrite(page: Page): Promise<void> {
  await page.evaluate(() => {
    traylightPreview.services.storage.failWrites = true;
    traylightPreview.changeAppearance({});
  });
  await page.getByText("Your latest changes aren't saved yet").waitFor();
}

/** PlantingDetail throws without `plantingId`, and React reports the caught error on the console. */
async function crashScreen(page: Page): Promise<void> {
  const logToConsole = await page.evaluateHandle(() => console.error);
  await page.evaluate(() => {
    console.error = console.debug;
    traylightPreview.navigate("PlantingDetail");
  });
  await page.getByText("Something went wrong").waitFor();
  await logToConsole.evaluate((original) => {
    console.error = original;
  });
}

const states: ScreenState[] = [
  {
    name: "recovery-damaged",
    scenario: "empty",
    open: (page) =>
      showLoadProblem(page, {
        kind: "damaged",
        invalidRecordCount: 2,
        unreadableKeyCount: 1,
        readablePlantingCount: 1548,
      }),
  },
  {
    name: "recovery-unreadable",
    scenario: "empty",
    open: (page) => showLoadProblem(page, { kind: "unreadable" }),
  },
  {
    name: "recovery-newer-format",
    scenario: "empty",
    open: (page) => showLoadProblem(page, { kind: "newerFormat" }),
  },
  { name: "write-failure", scenario: "home", open: failWrite },
  { name: "crash", scenario: "empty", open: crashScreen },
];

export default states;
