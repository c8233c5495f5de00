import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

const UNCLEAR_LOG = [
  "Crop;Sow date;Flats;Seed (g)",
  "Radish;03/04/2026;2",
  "Grandmother's extra spicy windowsill mix, the second sowing;2026-08-20;999",
  "Radish;2026-08-21;2;40",
  "Pea;next week;1",
  "Total;;1004",
].join("\n");

function readSample(fileName: string): string {
  return readFileSync(path.join(__dirname, "../../samples", fileName), "utf8");
}

async function pickFile(page: Page, text: string, expectedText = "Columns"): Promise<void> {
  await navigateTo(page, "ImportSpreadsheet");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await fileChooser).setFiles({ name: "log.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  await page.getByText(expectedText, { exact: true }).waitFor();
}

const states: ScreenState[] = [
  { name: "spreadsheets", scenario: "farm", open: (page) => navigateTo(page, "Spreadsheets") },
  { name: "spreadsheets-import", scenario: "home", open: (page) => navigateTo(page, "ImportSpreadsheet") },
  {
    name: "spreadsheets-refused",
    scenario: "home",
    open: (page) => pickFile(page, "PK\u0003\u0004", "This file can't be imported"),
  },
  {
    name: "spreadsheets-plantings",
    scenario: "home",
    open: (page) => pickFile(page, readSample("plantings.csv")),
  },
  {
    name: "spreadsheets-varieties",
    scenario: "home",
    open: (page) => pickFile(page, readSample("varieties.csv")),
  },
  { name: "spreadsheets-questions", scenario: "home", open: (page) => pickFile(page, UNCLEAR_LOG) },
  {
    name: "spreadsheets-columns",
    scenario: "home",
    open: (page) => pickFile(page, "Sorte;Aussaat\nRadish;2026-09-01"),
  },
  {
    name: "spreadsheets-done",
    scenario: "home",
    open: async (page) => {
      await pickFile(page, readSample("varieties.csv"));
      await page.getByRole("button", { name: "Add 5 varieties" }).click();
    },
  },
];

export default states;
