import { mixColors } from "@/components/illustrations/geometry/color";
import type { Layer } from "@/components/illustrations/geometry/layer";
import { paintPlants, tracePlant } from "@/components/illustrations/geometry/plant";
import type { Random } from "@/components/illustrations/geometry/random";
import type { Illustration, LeafShape } from "@/domain/varieties/variety";

type Canopy = {
  centerX: number;
  baseY: number;
  width: number;
  height: number;
  leafSize: number;
  rowCount: number;
  /** The height of the front row as a fraction of `height`. */
  frontHeightRatio: number;
};

// Multiples of Canopy.leafSize. Plants with more leaves need fewer stems for the same coverage.
const PLANT_SPACING: Record<LeafShape, number> = {
  heart: 1.15,
  oval: 1.15,
  round: 1.05,
  pointed: 1.3,
  narrow: 0.95,
  frond: 1.45,
  tendril: 1.3,
  blade: 0.75,
  thread: 0.5,
};

// Alternating the brightness of adjacent rows separates their overlapping leaves.
const ROW_CONTRAST = 0.045;
const MIN_DETAILED_LEAF_SIZE = 7;

/** Returns the colors of shoots grown in the dark at `greenness` 0, and the variety's own at 1. */
export function blanchColors(illustration: Illustration, greenness: number): Illustration {
  return {
    leafShape: illustration.leafShape,
    stemColor: mixColors("#F3EDCB", illustration.stemColor, 0.3 + greenness * 0.7),
    leafColor: mixColors("#DCCF5A", illustration.leafColor, greenness),
  };
}

/** Draws rows from back to front, each shorter and brighter than the previous one. */
export function drawCanopy(illustration: Illustration, canopy: Canopy, random: Random): Layer[] {
  const { centerX, baseY, width, height, leafSize, rowCount, frontHeightRatio } = canopy;
  const spacing = leafSize * PLANT_SPACING[illustration.leafShape];
  const backRowPlantCount = width / spacing;

  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const proximity = rowIndex / (rowCount - 1);
    const plantCount = Math.round(backRowPlantCount * (1 - proximity * 0.36));
    // Offsetting alternate rows by half a step prevents visible columns.
    const stagger = (rowIndex % 2) / 2;
    const rowHeight = height * (1 - proximity * (1 - frontHeightRatio));
    const paths = Array.from({ length: plantCount }, (_, plantIndex) => {
      const position = ((plantIndex + stagger + random(0, 0.5)) / plantCount) * 2 - 1;
      const plantHeight =
        rowHeight *
        (1 - 0.18 * position ** 4 - 0.06 * position ** 2) *
        random(0.92 - proximity * 0.1, 1.06 + proximity * 0.1);
      const plant = {
        base: [centerX + (position * width) / 2, baseY] as const,
        height: plantHeight,
        lean: plantHeight * (position ** 3 * 0.2 + random(-0.11, 0.11)),
        leafSize: leafSize * random(0.82, 1.1) * (0.92 + proximity * 0.16),
      };
      return tracePlant(illustration.leafShape, plant, random);
    }).flat();
    const contrast = (rowCount - rowIndex) % 2 === 1 ? ROW_CONTRAST : -ROW_CONTRAST;
    return paintPlants(paths, illustration, {
      brightness: 0.72 + proximity * 0.31 + contrast,
      stemWidth: 0.7 + leafSize * 0.085,
      hasDetail: proximity > 0.4 && leafSize >= MIN_DETAILED_LEAF_SIZE,
    });
  }).flat();
}
