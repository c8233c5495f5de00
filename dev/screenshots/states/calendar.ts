import type { Page } from "@playwright/test";

import { navigateTo, waitForApp, waitForIdle } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

async function skipOneWeek(page: Page): Promise<void> {
  await page.evaluate(() => {
    traylightPreview.services.clock.setNow(new Date("2026-09-16T09:00"));
    traylightPreview.services.lifecycle.emitForeground();
  });
  await waitForIdle(page);
}

const states: ScreenState[] = [
  { name: "calendar-home", scenario: "home", open: waitForApp },
  {
    name: "calendar-selected-day",
    scenario: "home",
    open: (page) => navigateTo(page, "Calendar", { date: "2026-09-11" }),
  },
  { name: "calendar-farm", scenario: "farm", open: waitForApp },
  {
    name: "calendar-packing",
    scenario: "farm",
    open: async (page) => {
      await page
        .getByRole("button", { name: /^Pack for/ })
        .first()
        .click();
    },
  },
  {
    name: "calendar-overdue",
    scenario: "farm",
    open: async (page) => {
      await skipOneWeek(page);
      await page.getByRole("button", { name: /overdue jobs/ }).click();
    },
  },
  { name: "work-sheet-day", scenario: "farm", open: (page) => navigateTo(page, "WorkSheet") },
  {
    name: "work-sheet-week",
    scenario: "home",
    open: async (page) => {
      await navigateTo(page, "WorkSheet");
      await page.getByRole("radio", { name: "Week", exact: true }).click();
    },
  },
  { name: "work-sheet-empty", scenario: "empty", open: (page) => navigateTo(page, "WorkSheet") },
];

export default states;
