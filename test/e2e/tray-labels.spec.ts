import type { Locator, Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { navigateTo, openPreview } from "@/dev/browser/previewPage";
import type { Planting } from "@/domain/plantings/planting";
import { dataChanged } from "@/store/records/recordActions";
import { buildPlanting } from "@/test/support/builders";
import { expect, test } from "@/test/e2e/support/fixtures";

const PIXELS_PER_MILLIMETER = 96 / 25.4;

function buildLabeledPlanting(name: string, trayLabel: string, lotNumber: string, trayCount = 1) {
  const planting = buildPlanting({ plantDate: "2026-09-09", trayLabel, trayCount });
  return {
    ...planting,
    varietySnapshot: { ...planting.varietySnapshot, name },
    seedLot: { seedSourceId: "source-1", purchaseId: "purchase-1", lotNumber },
  };
}

async function openLabels(page: Page, planting: Planting) {
  await openPreview(page, { scenario: "empty" });
  const action = dataChanged({ put: { plantings: [planting] } });
  await page.evaluate((value) => void traylightPreview.store.dispatch(value), action);
  // The first planting opens the offer of reminders.
  await page.getByRole("button", { name: "Not now" }).click();
  await navigateTo(page, "TrayLabels");
}

/** The dev entry opens the printed page in a new tab. */
async function printLabels(page: Page) {
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: /^Print \d+ label/ }).click();
  const sheet = await popupPromise;
  await sheet.setViewportSize({ width: 816, height: 1123 });
  await sheet.getByRole("article").first().waitFor();
  return sheet;
}

async function expectTextToFit(label: Locator) {
  const labelBox = (await label.boundingBox())!;
  const textBox = (await label.locator("div").boundingBox())!;
  expect(textBox.height).toBeLessThan(labelBox.height - PIXELS_PER_MILLIMETER);
  expect(textBox.x + textBox.width).toBeLessThan(labelBox.x + labelBox.width);
}

test("the QR code of a printed label opens its planting", async ({ page }) => {
  await openPreview(page, { scenario: "home" });
  await navigateTo(page, "TrayLabels");
  const sheet = await printLabels(page);
  const image = PNG.sync.read(await sheet.getByRole("article").filter({ hasText: "Sunflower" }).screenshot());
  const code = jsQR(new Uint8ClampedArray(image.data), image.width, image.height);
  await sheet.close();

  await page.getByRole("button", { name: "Scan a label" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByLabel("Scanned text").fill(code!.data);
  await page.getByRole("button", { name: "Simulate scan" }).click();
  await expect(page.getByRole("heading", { name: "Sunflower" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Presoak started today" })).toBeVisible();
});

test("text with <, & and quotes prints as typed", async ({ page }) => {
  const [name, trayLabel, lotNumber] = [
    `<b>Pea</b> & "Co"`,
    `Rack <2> &amp; 3`,
    `O'Neil <!-- {{lotNumber}} $t(back) $&`,
  ];
  await openLabels(page, buildLabeledPlanting(name, trayLabel, lotNumber));
  const label = (await printLabels(page)).getByRole("article");
  await expect(label.getByRole("heading")).toHaveText(name);
  await expect(label).toContainText(trayLabel);
  await expect(label).toContainText(`Lot ${lotNumber}`);
});

test("short text in wide characters fits its label", async ({ page }) => {
  await openLabels(page, buildLabeledPlanting("W".repeat(22), "W".repeat(27), "W".repeat(32)));
  await expectTextToFit((await printLabels(page)).getByRole("article"));
});

// The first label's corner and the last one's, in millimeters, on Avery 5162 and L7163.
for (const { paper, first, last } of [
  { paper: "US Letter", first: [3.97, 21.17], last: [110.33, 224.37] },
  { paper: "A4", first: [4.65, 15.15], last: [106.25, 243.75] },
]) {
  test(`28 labels with the longest text fit two ${paper} sheets`, async ({ page }) => {
    const longestText = "W".repeat(60);
    await openLabels(page, buildLabeledPlanting(longestText, longestText, longestText, 28));
    await page.getByRole("radio", { name: paper }).click();
    const sheet = await printLabels(page);
    const labels = sheet.getByRole("article");

    for (const [index, [left, top]] of [
      [0, first],
      [13, last],
    ] as const) {
      const box = (await labels.nth(index).boundingBox())!;
      expect(box.x / PIXELS_PER_MILLIMETER).toBeCloseTo(left, 0);
      expect(box.y / PIXELS_PER_MILLIMETER).toBeCloseTo(top, 0);
    }
    await expectTextToFit(labels.first());

    const pdf = await sheet.pdf({ preferCSSPageSize: true });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(2);
  });
}
