// Renders the app icons into assets/images. Run from the project root: npx tsx dev/artwork/render.ts
import { readFileSync } from "node:fs";

import { screenshotPages, type HtmlPage } from "@/dev/artwork/screenshotPages";

const BACKGROUND = "background:linear-gradient(#00906F,#00654E)";
// Android keeps a circle of 66/108 of an adaptive icon's width, and the mark's radius is 0.56 of its width.
const ADAPTIVE_SCALE = 0.53;

type Icon = { name: string; source: string; size: number; scale: number; style?: string };

const ICONS: Icon[] = [
  { name: "icon", source: "mark", size: 1024, scale: 0.8, style: BACKGROUND },
  { name: "adaptive-icon", source: "mark", size: 1024, scale: ADAPTIVE_SCALE },
  { name: "monochrome-icon", source: "silhouette", size: 1024, scale: ADAPTIVE_SCALE },
  { name: "notification-icon", source: "silhouette", size: 96, scale: 1 },
  { name: "splash-icon", source: "mark", size: 1024, scale: 0.68, style: `${BACKGROUND};border-radius:50%` },
];

function createIconPage({ name, source, size, scale, style = "" }: Icon): HtmlPage {
  const svg = readFileSync(`dev/artwork/${source}.svg`, "utf8");
  const html = `<div style="display:grid;place-items:center;height:${size}px;${style}">
    <div style="display:grid;width:${size * scale}px">${svg}</div>
  </div>`;
  return { html, width: size, height: size, outputPath: `assets/images/${name}.png` };
}

void screenshotPages(ICONS.map(createIconPage));
