import type { Browser } from "@playwright/test";
import { escape } from "html-escaper";

const SCREENS_PER_SHEET = 5;

export interface Screenshot {
  name: string;
  png: Buffer;
}

function renderSheet(screenshots: Screenshot[]): string {
  const figures = screenshots.map(
    ({ name, png }) => `<figure style="margin:0"><figcaption>${escape(name)}</figcaption>
      <img src="data:image/png;base64,${png.toString("base64")}"></figure>`,
  );
  return `<body style="margin:0;padding:12px;display:inline-flex;gap:12px;background:#667;color:#fff;
    font:14px/24px sans-serif">${figures.join("")}</body>`;
}

/** Writes `screenshots` side by side to `<pathPrefix>-1.png`, `-2.png` and so on, and returns the paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const paths: string[] = [];
  for (let index = 0; index < screenshots.length; index += SCREENS_PER_SHEET) {
    const path = `${pathPrefix}-${paths.length + 1}.png`;
    await page.setContent(renderSheet(screenshots.slice(index, index + SCREENS_PER_SHEET)));
    await page.locator("body").screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
