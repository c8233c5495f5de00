import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

async function openPlantingChoice(page: Page): Promise<void> {
  await navigateTo(page, "TrayLabels");
  await page.getByRole("button", { name: /^Plantings,/ }).click();
}

const states: ScreenState[] = [
  { name: "farm-hub", scenario: "farm", open: (page) => navigateTo(page, "Farm") },
  { name: "farm-hub-empty", scenario: "empty", open: (page) => navigateTo(page, "Farm") },
  { name: "insights", scenario: "farm", open: (page) => navigateTo(page, "Insights") },
  { name: "insights-home", scenario: "home", open: (page) => navigateTo(page, "Insights") },
  { name: "insights-empty", scenario: "empty", open: (page) => navigateTo(page, "Insights") },
  {
    name: "insights-variety",
    scenario: "farm",
    open: (page) => navigateTo(page, "VarietyInsights", { varietyId: "sunflower" }),
  },
  { name: "labels", scenario: "farm", open: (page) => navigateTo(page, "TrayLabels") },
  { name: "labels-choice", scenario: "farm", open: openPlantingChoice },
  {
    name: "labels-start-position",
    scenario: "home",
    open: async (page) => {
      await navigateTo(page, "TrayLabels");
      await page.getByRole("button", { name: /^Start at label 1/ }).click();
      await page.getByRole("radio", { name: "Start at label 4" }).click();
    },
  },
  {
    name: "labels-scan-foreign",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "ScanLabel");
      await page.getByRole("button", { name: "Continue" }).click();
      await page.getByRole("button", { name: "Simulate scan" }).click();
    },
  },
];

export default states;
