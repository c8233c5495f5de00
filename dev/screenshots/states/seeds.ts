import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

const seedSourceId = "seeds-sunflower";

function openSourceDetail(page: Page): Promise<void> {
  return navigateTo(page, "SeedSourceDetail", { seedSourceId });
}

const states: ScreenState[] = [
  { name: "seed-sources", scenario: "farm", open: (page) => navigateTo(page, "SeedSources") },
  {
    name: "seed-sources-empty",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "SeedSources");
      await page.getByRole("button", { name: /Trusted suppliers/ }).click();
    },
  },
  {
    name: "seed-source-editor-errors",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "SeedSourceEditor", { varietyId: "radish", url: "ftp://example.com" });
      await page.getByRole("button", { name: "Save seed source" }).click();
    },
  },
  { name: "seed-source-detail", scenario: "farm", open: openSourceDetail },
  {
    name: "seed-purchase",
    scenario: "farm",
    open: async (page) => {
      await openSourceDetail(page);
      await page.getByRole("button", { name: "Record a purchase" }).click();
    },
  },
  {
    name: "seed-correction",
    scenario: "farm",
    open: async (page) => {
      await openSourceDetail(page);
      await page.getByRole("button", { name: /I weighed it/ }).click();
    },
  },
  {
    name: "seed-lot",
    scenario: "farm",
    open: (page) => navigateTo(page, "SeedLot", { seedSourceId, purchaseId: "sunflower-lot-1" }),
  },
  { name: "seed-shopping-list", scenario: "farm", open: (page) => navigateTo(page, "ShoppingList") },
  {
    name: "seed-shopping-list-untracked",
    scenario: "home",
    open: (page) => navigateTo(page, "ShoppingList"),
  },
];

export default states;
