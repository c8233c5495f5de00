import { fillPath, outlinePath, strokePath, type Layer } from "@/components/illustrations/geometry/layer";
import { repeatPath, traceEllipse, traceRectangle } from "@/components/illustrations/geometry/path";
import { drawSprout } from "@/components/illustrations/geometry/plant";
import type { Random } from "@/components/illustrations/geometry/random";
import type { Illustration } from "@/domain/varieties/variety";

// Mid-tones only: every object must be visible on both white and black.
export const PALETTE = {
  slateLight: "#7D8497",
  slate: "#5A6072",
  slateDark: "#3F4353",
  slateShadow: "#2F323F",
  soil: "#62422E",
  soilLight: "#8A6244",
  seed: "#D9AE6C",
  seedDark: "#A9743F",
  paper: "#FFFDF6",
  paperEdge: "#C5D3CB",
  kraft: "#EBCB98",
  kraftDark: "#D2A66A",
  teal: "#14A583",
  tealDark: "#0B8468",
  mint: "#CDF1E3",
  yellow: "#F8C846",
  yellowDark: "#E5A422",
  water: "#63BCEB",
  glass: "#9CC7DB",
  brick: "#CF6F4F",
  brickDark: "#A9523A",
  white: "#FFFFFF",
  black: "#000000",
};

export function drawShadow(centerX: number, y: number, radius: number): Layer {
  return fillPath(traceEllipse(centerX, y, radius, 3.5), PALETTE.black, 0.11);
}

/** Draws a tray 27 units high whose rim starts at (`x`, `y`). */
export function drawTray(x: number, y: number, width: number): Layer[] {
  const right = x + width;
  const ribCount = Math.round(width / 22);
  const ribSpacing = (width - 48) / (ribCount - 1);
  return [
    fillPath(`M${x + 6} ${y + 4}H${right - 6}l-6 19q-1.3 4 -6 4H${x + 18}q-4.7 0 -6 -4Z`, PALETTE.slateDark),
    fillPath(`M${x + 6} ${y + 4}H${right - 6}l-1.7 5.5H${x + 7.7}Z`, PALETTE.slateShadow),
    strokePath(
      repeatPath(ribCount, (index) => `M${Math.round(x + 24 + index * ribSpacing)} ${y + 13.5}v8`),
      PALETTE.slate,
      2.4,
      0.55,
    ),
    fillPath(traceRectangle(x, y, width, 6.5, 3.2), PALETTE.slate),
    strokePath(`M${x + 4} ${y + 1.4}H${right - 4}`, PALETTE.slateLight, 1.2),
  ];
}

type Area = { x: number; y: number; width: number; height: number };

function scatterEllipses(area: Area, count: number, radius: number, random: Random): string {
  return repeatPath(count, (index) => {
    const x = area.x + ((index + random(0, 1)) / count) * area.width;
    return traceEllipse(x, area.y + random(0, area.height), radius * random(0.9, 1.25), radius * 0.85);
  });
}

export function drawSeeds(area: Area, count: number, radius: number, random: Random): Layer[] {
  return [PALETTE.seedDark, PALETTE.seed].map((color) =>
    outlinePath(scatterEllipses(area, count / 2, radius, random), color, PALETTE.soilLight, 0.4),
  );
}

/** Draws the soil that shows above a tray with the same `x`, `y` and `width`. */
export function drawSoil(x: number, y: number, width: number, random: Random): Layer[] {
  const surface = { x: x + 12, y: y - 3.5, width: width - 24, height: 2 };
  return [
    fillPath(
      traceRectangle(x + 7, y - 4, width - 14, 8, 4) + scatterEllipses(surface, width / 5, 2.6, random),
      PALETTE.soil,
    ),
    fillPath(scatterEllipses(surface, width / 6, 0.8, random), PALETTE.soilLight),
  ];
}

/** Draws a packet of 56 by 76 units centered on the origin. */
export function drawSeedPacket(illustration: Illustration): Layer[] {
  return [
    fillPath(traceRectangle(-28, -38, 56, 76, 5), PALETTE.kraft),
    fillPath("M-28 -27V-33q0 -5 5 -5H23q5 0 5 5V-27Z", illustration.leafColor),
    strokePath(
      repeatPath(8, (index) => `M${index * 6 - 22.5} -32.5h3`),
      PALETTE.paper,
      1,
      0.8,
    ),
    fillPath(traceEllipse(0, -2, 21), PALETTE.paper),
    ...drawSprout(illustration, { base: [0, 15], height: 18, lean: 0, leafSize: 12.5 }),
    fillPath("M-10 16.5q10 -7 20 0q-10 5 -20 0Z", PALETTE.soilLight),
    strokePath("M-15 26H15M-9 31.5H9", PALETTE.kraftDark, 2.4),
  ];
}
