import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import { createFarmRecords } from "@/dev/scenarios/farmScenario";
import type { ScreenState } from "@/dev/screenshots/screenState";
import { serializeBackup } from "@/domain/backup/backupFile";

const BACKUP_TEXT = serializeBackup({
  createdAt: "2026-09-08T12:00:00.000Z",
  settings: {},
  errorLog: [],
  records: {
    customVarieties: [],
    varietyPreferences: [],
    orders: [],
    blends: [],
    seedSources: [],
    ...createFarmRecords(100, "2026-09-08", 2),
  },
});

async function pickFile(page: Page, text: string): Promise<void> {
  await navigateTo(page, "Backup");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /Restore from a backup/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
}

const states: ScreenState[] = [
  { name: "backup", scenario: "home", open: (page) => navigateTo(page, "Backup") },
  {
    name: "backup-refused",
    scenario: "home",
    open: async (page) => {
      await pickFile(page, "Crop,Trays");
      await page.getByText("This file can't be restored").waitFor();
    },
  },
  {
    name: "backup-preview",
    scenario: "home",
    open: async (page) => {
      await pickFile(page, BACKUP_TEXT);
      await page.getByText("To add").waitFor();
    },
  },
];

export default states;
