import { openPreview } from "@/dev/browser/previewPage";
import { expect, test } from "@/test/e2e/support/fixtures";

test.use({ viewport: { width: 360, height: 640 } });

test("today's jobs are visible without scrolling on a small phone", async ({ page }) => {
  await openPreview(page, { scenario: "home" });
  const checkboxes = page.getByRole("checkbox", { name: /Wed, Sep 9$/ });
  await expect(checkboxes).toHaveCount(3);
  await expect(checkboxes.last()).toBeInViewport({ ratio: 1 });
});

test("a swipe shows the next week without selecting the day under the pointer", async ({ page }) => {
  await openPreview(page, { scenario: "home" });
  const { x, y } = (await page.getByRole("radio", { name: /^Friday/ }).boundingBox())!;
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 12, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole("radio", { checked: true })).toHaveAccessibleName(/^Sunday, Sep 13/);
});
