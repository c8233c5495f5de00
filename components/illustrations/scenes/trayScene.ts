import {
  fillPath,
  outlinePath,
  strokePath,
  transformLayers,
  type Layer,
  type Scene,
} from "@/components/illustrations/geometry/layer";
import {
  repeatPath,
  traceCurve,
  traceEllipse,
  traceRectangle,
  traceSparkle,
} from "@/components/illustrations/geometry/path";
import { createRandom, type Random } from "@/components/illustrations/geometry/random";
import { blanchColors, drawCanopy } from "@/components/illustrations/scenes/canopy";
import {
  drawSeedPacket,
  drawSeeds,
  drawShadow,
  drawSoil,
  drawTray,
  PALETTE,
} from "@/components/illustrations/scenes/equipment";
import { createSceneCache, getIllustrationKey } from "@/components/illustrations/scenes/sceneCache";
import type { Stage } from "@/domain/plantings/stage";
import type { Illustration } from "@/domain/varieties/variety";

const WIDTH = 320;
const HEIGHT = 160;
const CENTER_X = WIDTH / 2;
const TRAY_X = 34;
const TRAY_WIDTH = 252;
const RIM_Y = 127;
const GROUND_Y = 154;
const GROWTH_STEP_COUNT = 10;
const TRAY_BED = { centerX: CENTER_X, baseY: RIM_Y, width: TRAY_WIDTH - 22 };

type StageInput = { illustration: Illustration; growth: number; random: Random };

function drawFilledTray(random: Random): Layer[] {
  return [...drawSoil(TRAY_X, RIM_Y, TRAY_WIDTH, random), ...drawTray(TRAY_X, RIM_Y, TRAY_WIDTH)];
}

function drawPlanned({ illustration, random }: StageInput): Layer[] {
  return [
    ...transformLayers("translate(124 76) rotate(-8) scale(1.3)", drawSeedPacket(illustration)),
    ...transformLayers("translate(228 124) rotate(7)", [
      fillPath(traceRectangle(-3, -34, 6, 38, 1), PALETTE.kraftDark),
      outlinePath(traceRectangle(-20, -54, 40, 26, 5), PALETTE.paper, PALETTE.paperEdge, 1.4),
      strokePath("M-11 -45H11", illustration.leafColor, 3),
      strokePath("M-11 -37H3", PALETTE.paperEdge, 3),
    ]),
    ...drawFilledTray(random),
    ...drawSeeds({ x: 168, y: 118.5, width: 48, height: 4 }, 16, 2.4, random),
  ];
}

function drawPresoak({ illustration, random }: StageInput): Layer[] {
  const jar = "M150 34v6c0 8 -16 10 -16 26v72q0 15 15 15h66q15 0 15 -15v-72c0 -16 -16 -18 -16 -26v-6Z";
  const bubbles = repeatPath(9, (index) => traceEllipse(152 + index * 8, random(76, 100), random(1.2, 3)));
  return [
    ...transformLayers("translate(102 114) rotate(-7)", drawSeedPacket(illustration)),
    fillPath(jar, PALETTE.white, 0.3),
    fillPath("M138 68q11 -5 22 0t22 0t22 0t22 0v69q0 12 -12 12h-64q-12 0 -12 -12Z", PALETTE.water, 0.62),
    fillPath("M139 116q43 -12 86 0v21q0 11 -11 11h-64q-11 0 -11 -11Z", PALETTE.soilLight),
    ...[140, 133, 126, 119, 112, 108].flatMap((y, index) => {
      const inset = index === 5 ? 16 : 0;
      return drawSeeds({ x: 143 + inset, y, width: 78 - inset * 2, height: 4 }, 22 - inset, 3.4, random);
    }),
    strokePath(bubbles, PALETTE.white, 1, 0.85),
    strokePath(jar, PALETTE.glass, 2.6),
    strokePath("M143 76v20M143 103v2", PALETTE.white, 3.4, 0.7),
    fillPath(traceRectangle(145, 20, 74, 16, 4), PALETTE.teal),
    strokePath(
      repeatPath(9, (index) => `M${154 + index * 7} 25v6`),
      PALETTE.tealDark,
      2,
    ),
    fillPath(
      "M252 62q9 12 9 17a9 9 0 0 1 -18 0q0 -5 9 -17ZM266 94q5 7 5 10a5 5 0 0 1 -10 0q0 -3 5 -10Z",
      PALETTE.water,
    ),
    ...drawSeeds({ x: 238, y: 149, width: 32, height: 3 }, 6, 3, random),
  ];
}

function drawBrick(x: number, y: number): Layer[] {
  return [
    fillPath(traceRectangle(x, y, 66, 23, 3), PALETTE.brick),
    fillPath(
      repeatPath(3, (index) => traceRectangle(x + 10 + index * 17, y + 7, 12, 9, 3)),
      PALETTE.brickDark,
    ),
    strokePath(`M${x + 4} ${y + 2}h58`, PALETTE.white, 1.2, 0.3),
  ];
}

function drawStack({ illustration, random }: StageInput): Layer[] {
  const shoots = { ...TRAY_BED, height: 9, leafSize: 5.2, rowCount: 2, frontHeightRatio: 0.8 };
  // Seed leaves are still folded under weight, so every variety uses the same simple outline.
  const seedlings = blanchColors({ ...illustration, leafShape: "oval" }, 0.2);
  const sownTray = [...drawCanopy(seedlings, shoots, random), ...drawFilledTray(random)];
  return [
    ...drawBrick(93, 50),
    ...drawBrick(161, 50),
    ...drawBrick(127, 26),
    ...drawTray(TRAY_X, RIM_Y - 56, TRAY_WIDTH),
    ...transformLayers("translate(0 -28)", sownTray),
    ...sownTray,
  ];
}

function drawBlackout({ illustration, random }: StageInput): Layer[] {
  const shoots = {
    ...TRAY_BED,
    centerX: 172,
    width: 196,
    height: 32,
    leafSize: 8,
    rowCount: 4,
    frontHeightRatio: 0.55,
  };
  return [
    fillPath("M44 128V116L274 80L278 128Z", PALETTE.slateShadow),
    ...drawCanopy(blanchColors(illustration, 0.08), shoots, random),
    ...drawFilledTray(random),
    ...transformLayers("translate(35 124) rotate(-10) scale(-1 -1.5) translate(-254 0)", drawTray(0, 0, 254)),
    fillPath("M84 20a19 19 0 1 0 20 27a16 16 0 0 1 -20 -27Z", "#A996F2"),
    fillPath(traceSparkle(116, 26, 7) + traceSparkle(48, 56, 5) + traceSparkle(138, 42, 4), PALETTE.yellow),
  ];
}

function drawLight({ illustration, growth, random }: StageInput): Layer[] {
  const canopy = {
    ...TRAY_BED,
    height: 34 + growth * 42,
    leafSize: 9 + growth * 4,
    rowCount: 5 + Math.round(growth * 2),
    frontHeightRatio: 0.52,
  };
  return [
    ...[0, 14, 28].map((spread) =>
      fillPath(
        `M${96 - spread / 2} 14H${224 + spread / 2}L${252 + spread} 126H${68 - spread}Z`,
        PALETTE.yellow,
        0.09,
      ),
    ),
    fillPath(traceRectangle(80, 9, 160, 8, 4), PALETTE.yellow),
    fillPath(traceRectangle(72, 5, 176, 8, 4), PALETTE.slate),
    ...drawCanopy(blanchColors(illustration, Math.min(1, 0.3 + growth * 1.1)), canopy, random),
    ...drawFilledTray(random),
  ];
}

function drawHarvest({ illustration, random }: StageInput): Layer[] {
  const canopy = { ...TRAY_BED, height: 94, leafSize: 15.5, rowCount: 9, frontHeightRatio: 0.45 };
  return [...drawCanopy(illustration, canopy, random), ...drawFilledTray(random)];
}

function drawHarvested({ illustration, random }: StageInput): Layer[] {
  const traceStubble = (): string =>
    repeatPath(38, (index) => {
      const x = 36 + index * 4.2 + random(-1.5, 1.5);
      const tip = [x + random(-2, 2), RIM_Y - random(9, 16)] as const;
      return traceCurve([[x, RIM_Y], [x, RIM_Y - 5], tip, tip]);
    });
  const greens = {
    centerX: 228,
    baseY: 120,
    width: 88,
    height: 42,
    leafSize: 13,
    rowCount: 9,
    frontHeightRatio: 0.16,
  };
  return [
    strokePath(traceStubble(), illustration.leafColor, 1.8, 0.7),
    strokePath(traceStubble(), illustration.stemColor, 2),
    ...drawSoil(24, RIM_Y, 180, random),
    ...drawTray(24, RIM_Y, 180),
    ...transformLayers("translate(100 70) rotate(18)", [
      fillPath("M-14 -10L4 -4L44 14Q16 13 -2 3ZM-14 10L4 4L44 -14Q16 -13 -2 -3Z", PALETTE.glass),
      strokePath(traceEllipse(-23, -12, 10, 7.5) + traceEllipse(-23, 12, 10, 7.5), PALETTE.brick, 4),
      fillPath(traceEllipse(2, 0, 2), PALETTE.slate),
    ]),
    ...drawCanopy(illustration, greens, random),
    fillPath(traceRectangle(208, 146, 40, 8, 3), PALETTE.kraftDark),
    fillPath("M170 112H286C285 136 266 150 244 150H212C190 150 171 136 170 112Z", PALETTE.kraft),
    fillPath("M274 112H286C285 136 266 150 244 150H222C252 148 272 136 274 112Z", PALETTE.kraftDark, 0.55),
    strokePath("M170 112H286", PALETTE.kraftDark, 4),
    strokePath("M181 121q4 12 15 18", PALETTE.paper, 2.6, 0.7),
  ];
}

function drawDiscarded({ random }: StageInput): Layer[] {
  const ribs = repeatPath(11, (index) => `M${80 + index * 16} 107L${62 + index * 19.6} 127`);
  return [
    outlinePath("M62 96H258L281 129H39Z", PALETTE.slateShadow, PALETTE.slate, 4),
    fillPath("M70 105H250L264 127H56Z", PALETTE.slateDark),
    strokePath(ribs, PALETTE.slateShadow, 2),
    fillPath(
      repeatPath(14, () => traceEllipse(random(76, 244), random(110, 123), random(1, 2.6), 1.2)),
      PALETTE.soilLight,
    ),
    ...drawTray(TRAY_X, RIM_Y, TRAY_WIDTH),
  ];
}

const STAGE_PAINTERS: Record<Stage, (input: StageInput) => Layer[]> = {
  planned: drawPlanned,
  presoak: drawPresoak,
  stack: drawStack,
  blackout: drawBlackout,
  light: drawLight,
  harvest: drawHarvest,
  harvested: drawHarvested,
  discarded: drawDiscarded,
};

const getCachedScene = createSceneCache(16);

/** `growth` applies to the "light" stage only; it is clamped to [0, 1] and quantized for caching. */
export function getTrayScene(illustration: Illustration, stage: Stage, growth = 0.6): Scene {
  const seed = getIllustrationKey(illustration);
  const step = stage === "light" ? Math.round(Math.min(1, Math.max(0, growth || 0)) * GROWTH_STEP_COUNT) : 0;
  return getCachedScene(`${seed}${stage}${step}`, () => {
    const input = { illustration, growth: step / GROWTH_STEP_COUNT, random: createRandom(seed) };
    const layers = [drawShadow(CENTER_X, GROUND_Y, 128), ...STAGE_PAINTERS[stage](input)];
    return { width: WIDTH, height: HEIGHT, layers };
  });
}
