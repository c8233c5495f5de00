import type { Page } from "@playwright/test";

import { openPreview, waitForApp } from "@/dev/browser/previewPage";
import { expect, test } from "@/test/e2e/support/fixtures";

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

test("plants a tray in three taps, checks a step, harvests it, and finds it after a reload", async ({
  page,
}) => {
  await openPreview(page, { scenario: "empty", now: "2026-09-01T09:00" });

  await test.step("plant in three taps", async () => {
    await getButton(page, "Plant your first tray").click();
    await getButton(page, /^Arugula/).click();
    await getButton(page, "Save planting").click();
    await getButton(page, "Not now").click();
  });

  await test.step("check the first step on the calendar", async () => {
    await expect(page.getByRole("radio", { name: "Friday, Sep 4: Unstack Arugula" })).toBeVisible();
    const checkbox = page.getByRole("checkbox", { name: "Plant and stack, Arugula" });
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  });

  await test.step("record the harvest ten days later", async () => {
    await page.evaluate(() => traylightPreview.services.clock.setNow(new Date(2026, 8, 11, 9, 0)));
    await getButton(page, /^Arugula, Harvest,/).click();
    await getButton(page, "Mark harvested").click();
    await page.getByRole("textbox", { name: "Yield" }).fill("180");
    await getButton(page, "Save harvest").click();
    await expect(page.getByText("Harvested 1 tray")).toBeVisible();
  });

  await test.step("find it after a reload", async () => {
    await page.reload();
    await waitForApp(page);
    await getButton(page, /^Arugula, Plant,/).click();
    await expect(page.getByRole("checkbox", { name: "Plant and stack", exact: true })).toBeChecked();
    await expect(page.getByText("180 g").first()).toBeVisible();
    await expect(getButton(page, "Plant again")).toBeVisible();
  });
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Kiritimati"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a planting saved at 23:45 keeps its local day after a reload", async ({ page }) => {
      await openPreview(page, { scenario: "empty", now: "2026-09-01T23:45" });
      await getButton(page, /^Plant Radish/).click();
      await getButton(page, "Save planting").click();
      await getButton(page, "Not now").click();

      await page.reload();
      await waitForApp(page);

      await expect(page.getByRole("checkbox", { name: "Plant and stack, Radish, Tue, Sep 1" })).toBeVisible();
    });
  });
}
