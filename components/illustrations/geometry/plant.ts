import { mixColors, scaleBrightness } from "@/components/illustrations/geometry/color";
import { fillPath, outlinePath, strokePath, type Layer } from "@/components/illustrations/geometry/layer";
import { traceLeaf, type OutlinedLeafShape, type PlantPaths } from "@/components/illustrations/geometry/leaf";
import {
  offsetPoint,
  placePoints,
  traceCurve,
  traceEllipse,
  type Point,
} from "@/components/illustrations/geometry/path";
import type { Random } from "@/components/illustrations/geometry/random";
import type { Illustration, LeafShape } from "@/domain/varieties/variety";

/** `lean` is the horizontal offset of the stem's tip from `base`. */
export type Plant = { base: Point; height: number; lean: number; leafSize: number };

type LeafArrangement = { length: number; petiole: number; spread: number; bend: number };

// `length` and `petiole` are multiples of Plant.leafSize; `spread` is in radians from the stem's axis.
const ARRANGEMENTS: Record<Exclude<OutlinedLeafShape, "blade">, LeafArrangement> = {
  heart: { length: 0.84, petiole: 0.26, spread: 0.98, bend: 0.08 },
  oval: { length: 1.2, petiole: 0.06, spread: 0.92, bend: 0.16 },
  round: { length: 0.84, petiole: 0.2, spread: 1.05, bend: 0.04 },
  pointed: { length: 1, petiole: 0.3, spread: 1.25, bend: -0.06 },
  narrow: { length: 1.3, petiole: 0.04, spread: 0.6, bend: 0.24 },
  frond: { length: 0.95, petiole: 0.3, spread: 1.2, bend: 0.12 },
  tendril: { length: 0.8, petiole: 0.03, spread: 1, bend: 0.08 },
};

// prettier-ignore
const TENDRIL: Point[] = [
  [0, 0], [0, 0.3], [-0.08, 0.62], [0.08, 0.86], [0.24, 1.08], [0.58, 0.98], [0.55, 0.74],
  [0.52, 0.55], [0.26, 0.56], [0.27, 0.72], [0.28, 0.8], [0.37, 0.81], [0.39, 0.75],
];

// An allium seedling rises in a crook that ends in its seed coat.
// prettier-ignore
const THREAD: Point[] = [[0, 0], [-0.1, 0.3], [-0.25, 0.62], [0.05, 0.88], [0.22, 1.04], [0.85, 1.04], [1, 0.86]];

const SEED_COAT_COLOR = "#26221F";
const SIDES = [-1, 1];
const SUNLIGHT_COLOR = "#FFF2A0";

function traceLeafPair(
  shape: keyof typeof ARRANGEMENTS,
  node: Point,
  tilt: number,
  size: number,
  random: Random,
): PlantPaths[] {
  const { length, petiole, spread, bend } = ARRANGEMENTS[shape];
  return SIDES.map((side) => {
    const angle = tilt + side * spread * random(0.85, 1.2);
    const origin = offsetPoint(node, angle - side * 0.2, petiole * size);
    const leafLength = length * size * random(0.9, 1.08);
    const width = leafLength * random(0.8, 1.02);
    return {
      ...traceLeaf(shape, { origin, angle, length: leafLength, width, bend: side * bend }),
      stalks: traceCurve([node, node, origin, origin]),
    };
  });
}

function traceBlades({ base, height, lean, leafSize }: Plant, random: Random): PlantPaths[] {
  const angle = lean / height / 2;
  const node = offsetPoint(base, angle, height * 0.24);
  const origin = offsetPoint(base, angle, height * 0.14);
  const blades = SIDES.map((side) =>
    traceLeaf("blade", {
      origin,
      angle: angle + side * random(0, 0.05),
      length: (height * 0.86 + leafSize) * random(0.74, 1),
      width: leafSize * 0.85,
      bend: angle * 0.6 + side * random(0.02, 0.13),
    }),
  );
  return [{ stalks: traceCurve([base, base, node, node]) }, ...blades];
}

function traceThreads({ base, height, lean, leafSize }: Plant, random: Random): PlantPaths[] {
  const length = (height + leafSize * 0.8) * random(0.88, 1.04);
  const direction = Math.sign(lean + random(-0.3, 0.3) * leafSize) || 1;
  const angle = lean / height / 2;
  const width = direction * leafSize * random(0.35, 0.7);
  const origin = offsetPoint(base, angle, length * 0.26);
  const points = placePoints(THREAD, { origin, angle, length: length * 0.74, width, bend: angle * 0.4 });
  const [tipX, tipY] = points.at(-1) ?? origin;
  return [
    {
      stalks: traceCurve([base, base, origin, origin]),
      threads: traceCurve(points),
      seedCoats: traceEllipse(tipX, tipY, leafSize * 0.13, leafSize * 0.17),
    },
  ];
}

function traceTendrils(tip: Point, tilt: number, size: number, random: Random): PlantPaths[] {
  return SIDES.map((side) => {
    const length = size * random(0.8, 1.25);
    const placement = { origin: tip, angle: tilt + side * 0.2, length, width: side * length, bend: 0 };
    return { tendrils: traceCurve(placePoints(TENDRIL, placement)) };
  });
}

export function tracePlant(shape: LeafShape, plant: Plant, random: Random): PlantPaths[] {
  if (shape === "blade") return traceBlades(plant, random);
  if (shape === "thread") return traceThreads(plant, random);

  const { base, lean, leafSize } = plant;
  // These shapes have tendrils or leaves above the stem's tip.
  const height = plant.height * (["tendril", "frond", "pointed"].includes(shape) ? 0.88 : 1);
  const [x, y] = base;
  const sway = random(-0.09, 0.09) * height;
  const tip: Point = [x + lean, y - height];
  const tilt = lean / height + random(-0.22, 0.22);
  const stem = traceCurve([base, [x + sway, y - height / 3], [x + lean / 2 - sway, y - height / 1.5], tip]);
  const paths = [{ stalks: stem }, ...traceLeafPair(shape, tip, tilt, leafSize, random)];

  if (shape === "tendril") {
    const node: Point = [x + (lean * 5) / 16, y - height / 2];
    paths.push(...traceLeafPair(shape, node, -tilt, leafSize * 0.85, random));
    paths.push(...traceTendrils(tip, tilt, leafSize, random));
  }
  if (shape === "pointed") {
    // In the mint family, a smaller pair of leaves stands above the first.
    const node = offsetPoint(tip, tilt, leafSize * 0.4);
    const upperLeaf = { origin: node, length: leafSize * 0.6, width: leafSize * 0.48, bend: 0 };
    paths.push({ stalks: traceCurve([tip, tip, node, node]) });
    paths.push(...SIDES.map((side) => traceLeaf(shape, { ...upperLeaf, angle: tilt + side * 0.55 })));
  }
  if (shape === "frond") {
    const length = leafSize * 0.95;
    const origin = offsetPoint(tip, tilt, leafSize * 0.42);
    paths.push({
      ...traceLeaf(shape, { origin, angle: tilt, length, width: length * 0.85, bend: 0 }),
      stalks: traceCurve([tip, tip, origin, origin]),
    });
  }
  return paths;
}

/** `brightness` below 1 shades plants that are further from the viewer; `hasDetail` adds veins and undersides. */
type PlantStyle = { brightness: number; stemWidth: number; hasDetail: boolean };

/** Merges any number of plants into at most one layer for each part, and one for the undersides. */
export function paintPlants(paths: PlantPaths[], colors: Illustration, style: PlantStyle): Layer[] {
  const { brightness, stemWidth, hasDetail } = style;
  const joinPaths = (part: keyof PlantPaths): string => paths.map((path) => path[part] ?? "").join("");
  const shade = Math.max(0, 1 - brightness);
  const sunlight = Math.max(0, brightness - 1);
  const leafColor = mixColors(scaleBrightness(colors.leafColor, brightness), SUNLIGHT_COLOR, sunlight);
  const highlightColor = mixColors(scaleBrightness(leafColor, 1.07), SUNLIGHT_COLOR, 0.15 - shade * 0.2);
  // Blending in the leaf color keeps white stems visible on a white background.
  const stemColor = scaleBrightness(mixColors(colors.stemColor, leafColor, 0.12 + shade), 1 - shade * 0.45);
  const leaves = joinPaths("leaves");
  const underside = fillPath(hasDetail ? leaves : "", scaleBrightness(leafColor, 0.66));
  return [
    strokePath(joinPaths("stalks"), stemColor, stemWidth),
    strokePath(joinPaths("tendrils"), highlightColor, stemWidth * 0.55),
    strokePath(joinPaths("threads"), leafColor, stemWidth * 0.85),
    // The outline keeps the seed coats visible on a dark background.
    outlinePath(joinPaths("seedCoats"), SEED_COAT_COLOR, stemColor, stemWidth * 0.22),
    { ...underside, transform: `translate(0 ${(stemWidth * 0.45).toFixed(1)})` },
    fillPath(leaves, leafColor),
    fillPath(joinPaths("highlights"), highlightColor),
    strokePath(hasDetail ? joinPaths("veins") : "", stemColor, stemWidth * 0.3, 0.7),
  ].filter((layer) => layer.d !== "");
}

/** Draws one upright plant, for emblems and spot illustrations. */
export function drawSprout(illustration: Illustration, plant: Plant): Layer[] {
  const getMidpoint: Random = (min, max) => (min + max) / 2;
  const style = { brightness: 1, stemWidth: plant.leafSize * 0.16, hasDetail: true };
  return paintPlants(tracePlant(illustration.leafShape, plant, getMidpoint), illustration, style);
}
