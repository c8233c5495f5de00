import {
  placePoints,
  traceCurve,
  type Placement,
  type Point,
} from "@/components/illustrations/geometry/path";
import type { LeafShape } from "@/domain/varieties/variety";

/** Path data by layer. `stalks` take the stem color and `tendrils` and `threads` the leaf color. */
export type PlantPaths = Partial<
  Record<"stalks" | "tendrils" | "threads" | "leaves" | "highlights" | "veins" | "seedCoats", string>
>;

/** A "thread" leaf is a stroke, and has no outline. */
export type OutlinedLeafShape = Exclude<LeafShape, "thread">;

// The right half of each outline from base to tip, as cubic Bézier points in unit space.
// prettier-ignore
const HALF_OUTLINES: Record<OutlinedLeafShape, Point[]> = {
  heart: [[0, 0], [0.24, 0.03], [0.62, 0.3], [0.6, 0.68], [0.58, 1.02], [0.18, 1.08], [0, 0.85]],
  oval: [[0, 0], [0.2, 0.08], [0.35, 0.36], [0.32, 0.62], [0.29, 0.85], [0.13, 0.98], [0, 1]],
  round: [[0, 0], [0.3, -0.04], [0.5, 0.2], [0.5, 0.48], [0.5, 0.78], [0.27, 1], [0, 1]],
  pointed: [[0, 0], [0.3, -0.03], [0.45, 0.2], [0.38, 0.44], [0.31, 0.68], [0.1, 0.8], [0, 1]],
  narrow: [[0, 0], [0.17, 0.22], [0.23, 0.7], [0, 1]],
  frond: [
    [0, 0], [0.01, 0.03], [0.02, 0.06], [0.03, 0.09],
    [0.16, 0.03], [0.4, 0.04], [0.38, 0.2], [0.58, 0.22], [0.58, 0.42], [0.42, 0.44],
    [0.42, 0.6], [0.2, 0.54], [0.07, 0.4], [0.34, 0.6], [0.38, 0.86], [0.15, 0.83],
    [0.15, 0.94], [0.07, 1], [0, 1],
  ],
  tendril: [[0, 0], [0.3, -0.04], [0.44, 0.25], [0.37, 0.52], [0.31, 0.76], [0.14, 0.9], [0, 1]],
  blade: [[0, 0], [0.2, 0.25], [0.24, 0.7], [0, 1]],
};

// prettier-ignore
const MIDRIB: Point[] = [[0, 0], [0, 0.22], [0, 0.44], [0, 0.66]];

/** Both halves wind in the same direction, so overlapping leaves of one path leave no holes. */
export function traceLeaf(shape: OutlinedLeafShape, placement: Placement): PlantPaths {
  const outline = HALF_OUTLINES[shape];
  const right = placePoints(outline, placement);
  const left = placePoints(outline, { ...placement, width: -placement.width }).reverse();
  const upperHalf = Math.sin(placement.angle) > 0 ? left : right;
  return {
    leaves: `${traceCurve([...right, ...left.slice(1)])}Z`,
    highlights: `${traceCurve([...upperHalf, ...traceAxis(upperHalf === left, outline, placement)])}Z`,
    veins: shape === "blade" ? "" : traceCurve(placePoints(MIDRIB, placement)),
  };
}

/** Returns the segment that closes a half outline along the bent axis of the leaf. */
function traceAxis(isFromBase: boolean, outline: Point[], placement: Placement): Point[] {
  const tipY = outline.at(-1)?.[1] ?? 1;
  const fractions = isFromBase ? [1 / 3, 2 / 3, 1] : [2 / 3, 1 / 3, 0];
  return placePoints(
    fractions.map((fraction) => [0, fraction * tipY]),
    placement,
  );
}
