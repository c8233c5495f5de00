import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

const LONG_NAME = "Grandmother's purple-stemmed winter radish, second selection";

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name }).click();
}

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

const states: ScreenState[] = [
  { name: "handbook", scenario: "empty", open: (page) => navigateTo(page, "Handbook") },
  {
    name: "handbook-no-match",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "Handbook");
      await page.getByRole("searchbox").fill("Orach");
      await page.getByText("No match for").waitFor();
    },
  },
  {
    name: "handbook-variety",
    scenario: "farm",
    open: (page) => navigateTo(page, "VarietyDetail", { varietyId: "sunflower" }),
  },
  {
    name: "handbook-variety-custom",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "VarietyEditor", { templateVarietyId: "radish-red-arrow" });
      await fillField(page, "Name", LONG_NAME);
      await pressButton(page, "Save plant");
      await page.getByRole("button", { name: "Plant this" }).waitFor();
    },
  },
  {
    name: "handbook-tray-size",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "VarietyDetail", { varietyId: "amaranth-red" });
      await pressButton(page, "Your tray size");
      await page.getByRole("radio", { name: "Other" }).click();
    },
  },
  {
    name: "handbook-editor-errors",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "VarietyEditor", { name: "Tomato" });
      await fillField(page, "First harvest day", "2");
      await pressButton(page, "Add a tip");
      await pressButton(page, "Save plant");
    },
  },
  {
    name: "handbook-lookup",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "VarietyEditor", { name: "China Rose radish" });
      await pressButton(page, "Look up scientific name");
    },
  },
  { name: "grow-guide", scenario: "empty", open: (page) => navigateTo(page, "Guide") },
  {
    name: "grow-guide-topic",
    scenario: "empty",
    open: (page) => navigateTo(page, "GuideTopic", { topic: "covering" }),
  },
  {
    name: "grow-guide-troubleshooter",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "GuideTopic", { topic: "troubleshooting" });
      await pressButton(page, "White fuzz");
    },
  },
];

export default states;
