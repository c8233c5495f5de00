import type { Planting } from "@/domain/plantings/planting";

export interface MeasuredYield {
  gramsPer1020: number;
  /** The plantings that have a weighed first cut. */
  plantingCount: number;
}

/** Divides the weight of all weighed first cuts by their area in 1020 trays. Undefined when none is weighed. */
export function calculateMeasuredYield(plantings: readonly Planting[]): MeasuredYield | undefined {
  let totalGrams = 0;
  let totalArea = 0;
  let plantingCount = 0;
  for (const planting of plantings) {
    const previousArea = totalArea;
    for (const { grams, isSecondCut, trayCount } of planting.harvests) {
      if (isSecondCut || grams === undefined) continue;
      totalGrams += grams;
      totalArea += trayCount * planting.trayAreaRatio;
    }
    if (totalArea > previousArea) plantingCount += 1;
  }
  return plantingCount === 0 ? undefined : { gramsPer1020: totalGrams / totalArea, plantingCount };
}
