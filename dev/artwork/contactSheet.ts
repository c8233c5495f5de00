// Renders every illustration into screenshots/. Run from the project root: npx tsx dev/artwork/contactSheet.ts
import { escape } from "html-escaper";

import handbook from "@/assets/varieties.json";
import type { Layer, Scene } from "@/components/illustrations/geometry/layer";
import { getIllustrationTint } from "@/components/illustrations/illustrationColors";
import { getSpotScene, SPOT_NAMES } from "@/components/illustrations/scenes/spotScene";
import { getThumbnailScene } from "@/components/illustrations/scenes/thumbnailScene";
import { getTrayScene } from "@/components/illustrations/scenes/trayScene";
import { screenshotPages, type HtmlPage } from "@/dev/artwork/screenshotPages";
import type { Stage } from "@/domain/plantings/stage";
import {
  DEFAULT_ILLUSTRATION,
  LEAF_SHAPES,
  varietySchema,
  type Illustration,
} from "@/domain/varieties/variety";

const SHEET_WIDTH = 1800;

const THEME_STYLES = {
  light: "background:#FFFFFF;color:#070707",
  dark: "background:#121212;color:#F5F5F5",
};

const STAGE_SAMPLES: [stage: Stage, growth?: number][] = [
  ["planned"],
  ["presoak"],
  ["stack"],
  ["blackout"],
  ["light", 0],
  ["light", 0.5],
  ["light", 1],
  ["harvest"],
  ["harvested"],
  ["discarded"],
];

const varieties = varietySchema.array().parse(handbook);

const shapeSamples = LEAF_SHAPES.map(
  (leafShape) =>
    varieties.findLast(({ illustration }) => illustration.leafShape === leafShape)?.illustration ?? {
      ...DEFAULT_ILLUSTRATION,
      leafShape,
    },
);

function renderLayer({
  d,
  fill,
  stroke = "none",
  strokeWidth = 0,
  opacity = 1,
  transform = "",
}: Layer): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}" transform="${transform}"/>`;
}

function renderFigure({ width, height, layers }: Scene, caption: string, background = "none"): string {
  return `<div>
    <svg viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round"
      style="display:block;border-radius:20px;background:${background}">${layers.map(renderLayer).join("")}</svg>
    ${escape(caption)}
  </div>`;
}

function renderTray(illustration: Illustration, caption: string, stage: Stage, growth?: number): string {
  return renderFigure(getTrayScene(illustration, stage, growth), caption, getIllustrationTint(illustration));
}

const SHEETS = [
  {
    name: "varieties",
    columnCount: 14,
    figures: varieties.map(({ name, illustration }) => renderFigure(getThumbnailScene(illustration), name)),
  },
  {
    name: "canopies",
    columnCount: 5,
    figures: varieties.map(({ name, illustration }) => renderTray(illustration, name, "harvest")),
  },
  {
    name: "stages",
    columnCount: 5,
    figures: shapeSamples.flatMap((illustration) =>
      STAGE_SAMPLES.map(([stage, growth]) =>
        renderTray(illustration, `${illustration.leafShape}: ${stage} ${growth ?? ""}`, stage, growth),
      ),
    ),
  },
  {
    name: "spots",
    columnCount: 7,
    figures: SPOT_NAMES.map((name) => renderFigure(getSpotScene(name), name)),
  },
];

const pages = SHEETS.flatMap(({ name, columnCount, figures }) =>
  Object.entries(THEME_STYLES).map(([theme, style]): HtmlPage => {
    const grid = `display:grid;grid-template-columns:repeat(${columnCount},1fr);gap:14px;padding:20px`;
    return {
      html: `<div style="${grid};font:13px/1.5 sans-serif;text-align:center;${style}">${figures.join("")}</div>`,
      width: SHEET_WIDTH,
      height: 1,
      outputPath: `screenshots/illustrations-${name}-${theme}.png`,
    };
  }),
);

void screenshotPages(pages);
