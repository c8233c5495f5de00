import { changeAppearance, openPreview, waitForApp } from "@/dev/browser/previewPage";
import { expect, test } from "@/test/e2e/support/fixtures";

const readTheme = (page) => page.evaluate(() => traylightPreview.store.getState().settings.theme);

test("a reload keeps edits made after the URL options were applied", async ({ page }) => {
  await openPreview(page, { scenario: "home", theme: "dark" });
  expect(await readTheme(page)).toBe("dark");

  await changeAppearance(page, { theme: "green" });
  await page.reload();
  await waitForApp(page);

  expect(await readTheme(page)).toBe("green");
});

test("a wide window shows the dev menu, which advances the clock", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/?scenario=home&now=2026-09-09T09:00");
  await waitForApp(page);

  await page.getByRole("button", { name: "+1 day" }).click();

  await expect(page.getByRole("heading", { name: /Clock: Thu, Sep 10/ })).toBeVisible();
});

test("an invalid URL parameter is named on the page", async ({ page, consoleErrors }) => {
  await page.goto("/?theme=purple");

  await expect(page.getByText(/at theme/).first()).toBeVisible();
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining("Invalid URL parameters")]);
});
