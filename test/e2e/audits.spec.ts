import { findLayoutFaults } from "@/dev/browser/audit/auditLayout";
import { findAxeViolations } from "@/dev/browser/audit/auditThemes";
import { expect, test } from "@/test/e2e/support/fixtures";

const LONG_TEXT = "Sunflower and speckled pea shoots";
const SPACER = '<div style="height:2000px"></div>';
const BUTTON = '<div role="button" aria-label="Save" style="height:44px"></div>';

async function auditMarkup(page, markup) {
  await page.setContent(
    `<body style="margin:0;height:100vh;overflow:hidden;font:15px serif">${markup}</body>`,
  );
  return findLayoutFaults(page, () =>
    page.evaluate(() => (document.body.style.font = "24px OpenDyslexic, serif")),
  );
}

const faultyPages = [
  ["wrong font", '<p style="font-family:Arial">Pea</p>'],
  ["unscaled text", '<p style="font-size:26px">Pea</p>'],
  ["clipped text", `<div style="width:120px;height:30px;overflow:hidden"><div>${LONG_TEXT}</div></div>`],
  [
    "ellipsized text",
    `<p style="width:120px;overflow:hidden;white-space:nowrap;text-overflow:ellipsis">${LONG_TEXT}</p>`,
  ],
  ["overflowing text", `<div style="width:120px;height:30px;background:#eee"><div>${LONG_TEXT}</div></div>`],
  ["unreachable control", SPACER + BUTTON],
];

for (const [fault, markup] of faultyPages) {
  test(`the layout audit reports ${fault}`, async ({ page }) => {
    expect(await auditMarkup(page, markup)).toEqual([expect.stringContaining(fault)]);
  });
}

test("the layout audit reports a control under an overlay", async ({ page }) => {
  const markup = `${BUTTON}<div style="position:absolute;inset:0"></div>`;

  expect(await auditMarkup(page, markup)).toEqual(['unreachable control: "Save"']);
});

test("the layout audit accepts content that scrolls into view", async ({ page }) => {
  const markup = `<div style="height:100%;overflow-y:auto">${SPACER}<p>${LONG_TEXT}</p>${BUTTON}</div>`;

  expect(await auditMarkup(page, markup)).toEqual([]);
});

test("the axe audit reports low contrast", async ({ page }) => {
  await page.setContent('<p style="color:#bbb;background:#fff">Pea shoots</p>');

  expect(await findAxeViolations(page, "color-contrast")).toEqual([expect.stringContaining("Pea shoots")]);
});

test("the page fixture collects console errors", async ({ page, consoleErrors }) => {
  await page.evaluate(() => console.error("Expected failure"));

  expect(consoleErrors.splice(0)).toEqual(["Expected failure"]);
});
