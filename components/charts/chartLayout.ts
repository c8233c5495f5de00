import { GRAMS_PER_OUNCE, GRAMS_PER_POUND, type WeightUnit } from "@/domain/numbers/weight";

const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
/** In pixels at a `widthScale` of 1: a generous average for dates in the micro text variant. */
const CHARACTER_WIDTH = 6.2;
const MIN_LABEL_GAP = 12;

/** Returns the top of a scale that contains `maxValue`. Half of it is a round, whole number. */
export function getScaleMaximum(maxValue: number): number {
  const minStep = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map((factor) => factor * magnitude).filter(Number.isInteger);
  return (steps.find((step) => step >= minStep) ?? 10 * magnitude) * 2;
}

/** In grams, and round in the unit in which `maxGrams` is shown. */
export function getWeightScaleMaximum(maxGrams: number, weightUnit: WeightUnit): number {
  if (weightUnit === "g") return getScaleMaximum(maxGrams);
  const gramsPerUnit = maxGrams > GRAMS_PER_POUND ? GRAMS_PER_POUND : GRAMS_PER_OUNCE;
  return getScaleMaximum(maxGrams / gramsPerUnit) * gramsPerUnit;
}

/**
 * Returns the indexes of the bars to label: the first, the last and, if `width` has room, the middle one.
 * The outer labels are aligned with the edges, and the middle one is centered on its bar.
 */
export function listLabeledIndexes(labels: readonly string[], width: number, widthScale: number): number[] {
  const lastIndex = labels.length - 1;
  const middleIndex = Math.floor(labels.length / 2);
  const estimateWidth = (index: number): number =>
    (labels[index] ?? "").length * CHARACTER_WIDTH * widthScale;
  const center = ((middleIndex + 0.5) * width) / labels.length;
  const freeWidth = Math.min(center - estimateWidth(0), width - center - estimateWidth(lastIndex));
  const isMiddleFitting = freeWidth >= estimateWidth(middleIndex) / 2 + MIN_LABEL_GAP;
  return isMiddleFitting ? [0, middleIndex, lastIndex] : [0, lastIndex];
}
