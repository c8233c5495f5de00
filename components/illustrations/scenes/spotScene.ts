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
  traceEllipse,
  traceRectangle,
  traceSparkle,
} from "@/components/illustrations/geometry/path";
import { drawSprout } from "@/components/illustrations/geometry/plant";
import { createRandom } from "@/components/illustrations/geometry/random";
import { drawCanopy } from "@/components/illustrations/scenes/canopy";
import { drawSeedPacket, drawSeeds, drawTray, PALETTE } from "@/components/illustrations/scenes/equipment";
import { createSceneCache } from "@/components/illustrations/scenes/sceneCache";
import type { Illustration } from "@/domain/varieties/variety";

const GREENS: Illustration = { leafShape: "oval", stemColor: "#9FD070", leafColor: "#4AA648" };
const RADISH: Illustration = { leafShape: "heart", stemColor: "#E06A9A", leafColor: "#8653AD" };

function drawSproutAt(x: number, y: number, height: number, leafSize: number, lean = 0): Layer[] {
  return drawSprout(GREENS, { base: [x, y], height, lean, leafSize });
}

function drawGreens(
  illustration: Illustration,
  centerX: number,
  baseY: number,
  width: number,
  height: number,
): Layer[] {
  const canopy = {
    centerX,
    baseY,
    width,
    height,
    leafSize: 4 + height / 5,
    rowCount: 4,
    frontHeightRatio: 0.45,
  };
  return drawCanopy(illustration, canopy, createRandom(`${centerX} ${baseY}`));
}

function drawSeedling(x: number, y: number): Layer[] {
  return [...drawSproutAt(x, y - 2, 24, 14, 1), fillPath(`M${x - 14} ${y}q14 -13 28 0Z`, PALETTE.soilLight)];
}

function drawPaper(x: number, y: number, width: number, height: number): Layer {
  return outlinePath(traceRectangle(x, y, width, height, 7), PALETTE.paper, PALETTE.paperEdge, 1.6);
}

function drawRackShelf(illustration: Illustration, y: number): Layer[] {
  return [
    fillPath(`M50 ${y - 40}H110L120 ${y}H40Z`, PALETTE.yellow, 0.22),
    strokePath(`M52 ${y - 40}H108`, PALETTE.yellow, 3),
    ...drawGreens(illustration, 80, y - 9, 58, 17),
    ...transformLayers(`translate(45 ${y - 12}) scale(0.4)`, drawTray(0, 0, 175)),
  ];
}

function drawFinderPattern(x: number, y: number): Layer[] {
  return [
    strokePath(traceRectangle(x, y, 12, 12, 2), PALETTE.slateDark, 2.6),
    fillPath(traceRectangle(x + 3.5, y + 3.5, 5, 5, 1), PALETTE.slateDark),
  ];
}

const SPOT_PAINTERS = {
  search: (): Layer[] => [
    strokePath("M98 88L108 98", PALETTE.slateLight, 7),
    strokePath("M109 99L126 116", PALETTE.slate, 13),
    fillPath(traceEllipse(72, 62, 36), PALETTE.paper),
    ...drawSproutAt(72, 90, 28, 20),
    fillPath("M49 89Q72 76 95 89Q72 107 49 89Z", PALETTE.soilLight),
    strokePath(traceEllipse(72, 62, 36), PALETTE.teal, 8),
  ],
  notifications: (): Layer[] => [
    ...drawSproutAt(80, 46, 16, 16),
    fillPath(traceEllipse(80, 109, 11), PALETTE.yellowDark),
    fillPath(
      "M48 100C56 90 52 78 55 65C58 50 68 42 80 42S102 50 105 65C108 78 104 90 112 100Z",
      PALETTE.yellow,
    ),
    fillPath(
      "M88 43C97 46 103 54 105 65C108 78 104 90 112 100H98C92 84 101 58 88 43Z",
      PALETTE.yellowDark,
      0.45,
    ),
    strokePath("M47 103H113", PALETTE.yellowDark, 9),
    strokePath("M64 72q0 -13 8 -18", PALETTE.white, 3.5, 0.7),
    strokePath("M42 58q-6 11 -3 23M32 55q-8 15 -4 29M118 58q6 11 3 23M128 55q8 15 4 29", PALETTE.teal, 3),
  ],
  camera: (): Layer[] => [
    fillPath(
      "M58 48l6 -11q2 -3 6 -3h20q4 0 6 3l6 11Z" + traceRectangle(38, 39, 14, 10, 3),
      PALETTE.slateLight,
    ),
    fillPath(traceRectangle(28, 45, 104, 70, 13), PALETTE.slate),
    fillPath("M28 66H132V96H28Z", PALETTE.teal),
    outlinePath(traceEllipse(80, 80, 27), PALETTE.paper, PALETTE.slateDark, 6),
    ...drawSproutAt(80, 99, 19, 14),
    fillPath("M66 99.5Q80 91 94 99.5Q80 109 66 99.5Z", PALETTE.soilLight),
    fillPath(traceEllipse(119, 56, 4), PALETTE.yellow),
  ],
  sync: (): Layer[] => [
    drawPaper(20, 54, 34, 58),
    drawPaper(70, 36, 72, 50),
    strokePath(traceRectangle(20, 54, 34, 58, 8) + traceRectangle(70, 36, 72, 50, 6), PALETTE.slate, 4),
    ...transformLayers("translate(37 101) scale(0.75)", drawSeedling(0, 0)),
    ...transformLayers("translate(106 77) scale(0.8)", drawSeedling(0, 0)),
    strokePath("M33 60h8", PALETTE.slate, 2.4),
    strokePath("M106 87v11M93 99h26", PALETTE.slate, 4),
    strokePath("M34 43Q42 24 63 25M55 18l9 7l-8 7M98 111Q84 124 65 118M71 127l-7 -9l10 -5", PALETTE.teal, 4),
  ],
  orders: (): Layer[] => [
    ...drawGreens(GREENS, 76, 78, 66, 36),
    fillPath(traceRectangle(38, 74, 76, 44, 4), PALETTE.kraftDark),
    fillPath([72, 88, 104].map((y) => traceRectangle(34, y, 84, 13.5, 3)).join(""), PALETTE.kraft),
    fillPath(traceRectangle(64, 76, 24, 5.5, 2.7), PALETTE.soilLight),
    ...transformLayers("rotate(9 118 100)", [
      drawPaper(101, 78, 34, 42),
      strokePath("M107 90l2 2l4 -5M107 100l2 2l4 -5M107 110l2 2l4 -5", PALETTE.teal, 2),
      strokePath("M118 90h11M118 100h11M118 110h7", PALETTE.paperEdge, 2.6),
    ]),
  ],
  seeds: (): Layer[] => [
    ...transformLayers("translate(102 70) rotate(12) scale(0.92)", drawSeedPacket(RADISH)),
    ...transformLayers("translate(62 72) rotate(-8) scale(1.05)", drawSeedPacket(GREENS)),
    ...drawSeeds({ x: 84, y: 113, width: 44, height: 8 }, 12, 2.8, createRandom("seeds")),
  ],
  chart: (): Layer[] =>
    [
      { x: 48, top: 92, color: PALETTE.yellow },
      { x: 80, top: 74, color: PALETTE.teal },
      { x: 112, top: 54, color: PALETTE.tealDark },
    ]
      .flatMap(({ x, top, color }, index) => [
        ...drawSproutAt(x, top + 2, 13 + index * 4, 10 + index * 3),
        fillPath(traceRectangle(x - 12, top, 24, 118 - top, 4), color),
      ])
      .concat(strokePath("M28 117H132", PALETTE.slateLight, 4)),
  rack: (): Layer[] => [
    ...drawRackShelf(RADISH, 68),
    ...drawRackShelf(GREENS, 113),
    strokePath("M36 20V122M124 20V122M36 24H124M36 69H124M36 114H124", PALETTE.slateLight, 4),
  ],
  labels: (): Layer[] => [
    ...drawSproutAt(112, 62, 26, 17, 4),
    ...transformLayers("rotate(-6 80 82)", [
      drawPaper(26, 54, 108, 58),
      ...drawFinderPattern(37, 66),
      ...drawFinderPattern(59, 66),
      ...drawFinderPattern(37, 88),
      strokePath(
        "M54 68v4M54 78v5h-6M38 83h3M61 84h4M71 84v7h-5M55 90h5v6M55 100h1M66 100h5v-3",
        PALETTE.slateDark,
        2.8,
      ),
      strokePath("M84 70h38", PALETTE.teal, 5),
      strokePath("M84 84h32M84 96h20", PALETTE.paperEdge, 4),
    ]),
  ],
  spreadsheet: (): Layer[] => [
    drawPaper(30, 30, 86, 84),
    fillPath("M29 48V37q0 -8 8 -8h72q8 0 8 8V48Z", PALETTE.teal),
    fillPath("M31 48H58V113H37q-6 0 -6 -6Z", PALETTE.mint),
    strokePath(
      repeatPath(3, (index) => `M31 ${64 + index * 16.5}H115`) + "M58 49V113M87 49V113",
      PALETTE.paperEdge,
      1.4,
    ),
    strokePath(
      repeatPath(4, (index) => `M38 ${56 + index * 16.4}h13M66 ${56 + index * 16.4}h9`),
      PALETTE.slateLight,
      2.6,
    ),
    ...transformLayers("translate(118 120) scale(1.35)", drawSeedling(0, 0)),
  ],
  backup: (): Layer[] => [
    ...drawSproutAt(80, 64, 24, 21),
    fillPath(traceRectangle(40, 66, 80, 52, 7), PALETTE.teal),
    fillPath("M40 70H120V79H40Z", PALETTE.tealDark),
    fillPath(traceRectangle(33, 58, 94, 16, 5), PALETTE.kraft),
    fillPath(traceEllipse(80, 98, 14), PALETTE.paper),
    strokePath("M80 90v15M74 99l6 6l6 -6", PALETTE.tealDark, 3.2),
  ],
  warning: (): Layer[] => [
    outlinePath("M72 36L112 108H32Z", PALETTE.yellow, PALETTE.yellow, 16),
    strokePath("M72 59V84M72 99v0.1", PALETTE.slateDark, 8),
    ...drawSproutAt(122, 116, 36, 15, 9),
    fillPath("M105 119q17 -15 34 0Z", PALETTE.soilLight),
  ],
  done: (): Layer[] => [
    ...drawSproutAt(80, 58, 20, 20),
    fillPath(traceEllipse(80, 86, 35), PALETTE.tealDark),
    fillPath(traceEllipse(78.5, 84, 32.5), PALETTE.teal),
    strokePath("M64 87l11 11l21 -23", PALETTE.white, 8),
  ],
};

export type SpotName = keyof typeof SPOT_PAINTERS;

export const SPOT_NAMES = Object.keys(SPOT_PAINTERS) as SpotName[];

const getCachedScene = createSceneCache(SPOT_NAMES.length);

export function getSpotScene(name: SpotName): Scene {
  return getCachedScene(name, () => ({
    width: 160,
    height: 140,
    layers: [
      fillPath("M84 6C124 6 150 34 149 72S120 135 78 135S10 112 11 74S42 6 84 6Z", PALETTE.teal, 0.14),
      fillPath(traceSparkle(22, 26, 7) + traceSparkle(143, 20, 4.5), PALETTE.yellow),
      fillPath(traceEllipse(9, 44, 2) + traceEllipse(151, 108, 2.6), PALETTE.teal, 0.55),
      ...SPOT_PAINTERS[name](),
    ],
  }));
}
