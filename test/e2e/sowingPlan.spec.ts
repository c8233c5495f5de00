import { openPreview } from "@/dev/browser/previewPage";
import { expect, test } from "@/test/e2e/support/fixtures";

const countPlantings = (page) => page.evaluate(() => traylightPreview.store.getState().plantings.size);

test("a farm with 12 standing orders plans its week in two taps from the Farm tab", async ({ page }) => {
  await openPreview(page, { scenario: "farm" });
  await page.getByRole("tab", { name: "Farm" }).click();
  expect(await page.evaluate(() => traylightPreview.store.getState().orders.size)).toBe(12);
  const initialCount = await countPlantings(page);

  await page.getByRole("button", { name: /^Sowing plan/ }).click();
  const createButton = page.getByRole("button", { name: /^Create \d+ plantings/ });
  const plannedCount = Number(/\d+/.exec(await createButton.innerText())[0]);
  await createButton.click();

  await expect(page.getByText(`${plannedCount} plantings created`)).toBeVisible();
  await expect(page.getByRole("button", { name: "Nothing to create" })).toBeDisabled();
  expect(await countPlantings(page)).toBe(initialCount + plannedCount);
});
