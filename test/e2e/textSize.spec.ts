import { navigateTo, openPreview } from "@/dev/browser/previewPage";
import { expect, test } from "@/test/e2e/support/fixtures";

test("dragging the slider to its end sets the largest text size", async ({ page }) => {
  await openPreview(page, { scenario: "empty" });
  await navigateTo(page, "Appearance");

  await page.getByRole("slider", { name: "Text size" }).hover();
  await page.mouse.down();
  await page.getByRole("button", { name: "Larger text" }).hover();
  await expect(page.getByText("Sunflower")).toHaveCSS("font-size", "24px");
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: "Font" })).toHaveCSS("font-size", "24px");
});
