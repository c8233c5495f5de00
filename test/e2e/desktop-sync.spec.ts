import { rmSync } from "node:fs";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { navigateTo, openPreview } from "@/dev/browser/previewPage";
import { createFarmRecords } from "@/dev/scenarios/farmScenario";
import {
  type CompanionProcess,
  createDataDirectory,
  requestCompanionSync,
  requestCompanionToken,
  startCompanionProcess,
} from "@/dev/sync/companionProcess";
import { toLocalDate } from "@/domain/dates/localDate";
import { parsePairingUrl } from "@/domain/sync/desktopAddress";
import { convertChangeToWire } from "@/domain/sync/wireConversion";
import { test as previewTest, expect } from "@/test/e2e/support/fixtures";

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const test = previewTest.extend<{ companion: CompanionProcess; companionPage: Page }>({
  // Depending on `page` applies its console error check to the companion's page too.
  companion: async ({ page }, provide) => {
    const dataDirectory = createDataDirectory();
    const companion = await startCompanionProcess(dataDirectory);
    await provide(companion);
    await page.close();
    await companion.stop();
    rmSync(dataDirectory, { recursive: true });
  },
  companionPage: async ({ context, companion }, provide) => {
    const page = await context.newPage();
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.goto(companion.url);
    await provide(page);
    await page.close();
  },
});

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const getLink = (page: Page, name: string) => page.getByRole("link", { name, exact: true });

test("a planting goes to the companion, is edited on its page, and comes back", async ({
  page,
  companionPage,
}) => {
  await test.step("plant in the preview", async () => {
    // Chromium draws one frame a second in a background tab.
    await page.bringToFront();
    // The companion uses the real date, so the preview must too.
    await openPreview(page, { scenario: "empty", now: `${toLocalDate(new Date())}T09:00` });
    await getButton(page, "Plant your first tray").click();
    await getButton(page, /^Arugula/).click();
    await getButton(page, "Save planting").click();
    await getButton(page, "Not now").click();
  });

  await test.step("pair with the QR code's address and the page's code", async () => {
    await companionPage.bringToFront();
    await getLink(companionPage, "Phones").click();
    const image = PNG.sync.read(await companionPage.getByRole("img", { name: /QR code/ }).screenshot());
    const result = parsePairingUrl(jsQR(new Uint8ClampedArray(image.data), image.width, image.height)!.data);
    if (result === undefined || "error" in result) throw new Error("The QR code holds no pairing URL");
    const code = await companionPage.getByRole("status", { name: "Pairing code" }).innerText();

    await page.bringToFront();
    await navigateTo(page, "DesktopSync");
    await page.getByRole("textbox", { name: "Host" }).fill(`${result.address.host}:${result.address.port}`);
    await page.getByRole("textbox", { name: "Pairing code" }).fill(code);
    await getButton(page, "Pair").click();
    await expect(page.getByText("Sync finished")).toBeVisible();
    await expect(companionPage.getByText(/^\s*Synced /)).toBeVisible();
  });

  await test.step("edit and check a step on the companion's page", async () => {
    await companionPage.bringToFront();
    await getLink(companionPage, "Plantings").click();
    await getLink(companionPage, "Arugula").click();
    await getLink(companionPage, "Edit planting").click();
    await companionPage.getByLabel("Notes").fill("Moved to the top shelf");
    await getButton(companionPage, "Save changes").click();
    await companionPage.getByRole("checkbox", { name: /^Unstack/ }).click();
    await expect(companionPage.getByRole("checkbox", { name: /^Unstack/ })).toBeChecked();
  });

  await test.step("sync and see both in the preview", async () => {
    const plantingId = new URL(companionPage.url()).searchParams.get("id")!;
    await page.bringToFront();
    await getButton(page, "Sync now").click();
    await navigateTo(page, "PlantingDetail", { plantingId });
    await expect(page.getByText("Moved to the top shelf")).toBeVisible();
    await expect(page.getByRole("checkbox", { name: /^Unstack/ })).toBeChecked();
  });
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the companion's pages pass axe in the ${colorScheme} scheme`, async ({
    companion,
    companionPage,
  }) => {
    const today = toLocalDate(new Date());
    const { plantings = [], seedSources = [] } = createFarmRecords(120, today, 1);
    const changes = [
      ...plantings.map((record) => convertChangeToWire({ kind: "planting", record }, today)),
      ...seedSources.map((record) => ({ kind: "seedSource", record })),
    ];
    await requestCompanionSync(companion, await requestCompanionToken(companion), { since: null, changes });
    await companionPage.emulateMedia({ colorScheme });

    for (const path of [
      "/",
      "/plantings",
      `/planting?id=${plantings[0]!.id}`,
      "/plantings/new",
      "/seed-sources",
      "/phones",
    ]) {
      await companionPage.goto(companion.url + path);
      const { violations } = await new AxeBuilder({ page: companionPage }).analyze();
      expect(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
        path,
      ).toEqual([]);
    }
  });
}
