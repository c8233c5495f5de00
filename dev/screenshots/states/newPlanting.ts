import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

async function openTooSoonHarvestDay(page: Page): Promise<void> {
  await navigateTo(page, "NewPlanting", { varietyId: "broccoli", plantDate: "2026-09-05" });
  await page.getByRole("radio", { name: "Ready by" }).click();
}

async function openAdjust(page: Page): Promise<void> {
  await navigateTo(page, "NewPlanting", { varietyId: "radish" });
  await page.getByRole("button", { name: /^Adjust/ }).click();
  await page.getByRole("textbox", { name: "Days stacked" }).fill("7");
  await page.getByRole("textbox", { name: "Seed per tray" }).fill("1.5");
  await page.getByRole("button", { name: "Reset to handbook" }).scrollIntoViewIfNeeded();
}

async function openRepeat(page: Page): Promise<void> {
  await navigateTo(page, "NewPlanting", { varietyId: "sunflower", plantDate: "2026-09-14" });
  await page.getByRole("textbox", { name: "Trays", exact: true }).fill("999");
  await page.getByRole("switch", { name: "Repeat" }).click();
  await page.getByRole("textbox", { name: "Plantings in all" }).scrollIntoViewIfNeeded();
}

const states: ScreenState[] = [
  {
    name: "new-planting",
    scenario: "home",
    open: (page) => navigateTo(page, "NewPlanting", { varietyId: "radish-rambo" }),
  },
  { name: "new-planting-varieties", scenario: "home", open: (page) => navigateTo(page, "NewPlanting") },
  {
    name: "new-planting-presoak",
    scenario: "home",
    open: (page) => navigateTo(page, "NewPlanting", { templatePlantingId: "home-pea" }),
  },
  {
    name: "new-planting-back-dated",
    scenario: "home",
    open: (page) => navigateTo(page, "NewPlanting", { varietyId: "kale", plantDate: "2026-09-05" }),
  },
  { name: "new-planting-too-soon", scenario: "home", open: openTooSoonHarvestDay },
  { name: "new-planting-adjust", scenario: "home", open: openAdjust },
  { name: "new-planting-repeat", scenario: "farm", open: openRepeat },
];

export default states;
