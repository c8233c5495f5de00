import type { LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { roundUp } from "@/domain/numbers/roundUp";
import { countRemainingTrays, listFirstCuts } from "@/domain/plantings/harvests";
import type { Allocation, Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import type { Crop } from "@/domain/sowingPlan/crop";

/** Trays of one planting, and what each is expected to give. Both rates are Infinity without a yield. */
export interface Supply {
  planting: Planting;
  trayCount: number;
  gramsPerTray: number;
  /** The grams that a tray can be relied on for: a weighed cut in full, an estimate less the margin. */
  safeGramsPerTray: number;
}

/** A supply as one delivery day sees it. */
export interface DeliverySupply extends Supply {
  /** The planting's stored allocations for that day that the plan may rewrite. */
  allocations: Allocation[];
}

/** Counts the growing and the cut trays of `planting`. */
export function createSupply(planting: Planting, crop: Crop, marginFactor: number): Supply {
  const trayCount = Math.max(planting.trayCount - sumBy(planting.losses, (loss) => loss.trayCount), 0);
  const estimatedGramsPerTray = (crop.planningYield?.gramsPer1020 ?? Infinity) * planting.trayAreaRatio;
  const weighedCuts = listFirstCuts(planting).filter((cut) => cut.grams !== undefined);
  const weighedGrams = sumBy(weighedCuts, (cut) => cut.grams ?? 0);
  const divisor = Math.max(trayCount, 1);
  const estimatedTrayCount = divisor - sumBy(weighedCuts, (cut) => cut.trayCount);
  const estimatedGrams = calculateGrams(estimatedTrayCount, estimatedGramsPerTray);
  return {
    planting,
    trayCount,
    gramsPerTray: (weighedGrams + estimatedGrams) / divisor,
    safeGramsPerTray: (weighedGrams + estimatedGrams / marginFactor) / divisor,
  };
}

/** Avoids the NaN of 0 * Infinity. */
export function calculateGrams(trayCount: number, gramsPerTray: number): number {
  return trayCount > 0 ? trayCount * gramsPerTray : 0;
}

export function countAllocatedTrays(supply: Supply, allocations: readonly Allocation[]): number {
  return roundUp(sumBy(allocations, ({ trayCount, grams }) => trayCount ?? grams / supply.safeGramsPerTray));
}

export function countUncutTrays(supply: Supply): number {
  return Math.min(supply.trayCount, countRemainingTrays(supply.planting));
}

export function isInHarvestWindow(planting: Planting, date: LocalDate): boolean {
  const { harvestStart, harvestEnd } = getSchedule(planting).dates;
  return date >= harvestStart && date <= harvestEnd;
}

export interface Amount {
  grams: number;
  trayCount: number;
}

export interface Draw {
  /** What each supply gives, in the order of the supplies. */
  amounts: Amount[];
  remainder: Amount;
}

/** Takes `demand` from `supplies` in order: whole trays first, then grams at the rate that `rateName` selects. */
export function drawFromSupplies(
  demand: Amount,
  supplies: readonly Supply[],
  rateName: "gramsPerTray" | "safeGramsPerTray",
): Draw {
  const remainder = { grams: demand.grams, trayCount: demand.trayCount };
  const amounts = supplies.map((supply) => {
    const trayCount = Math.min(supply.trayCount, remainder.trayCount);
    const grams = Math.min(calculateGrams(supply.trayCount - trayCount, supply[rateName]), remainder.grams);
    remainder.trayCount -= trayCount;
    remainder.grams -= grams;
    return { grams, trayCount };
  });
  return { amounts, remainder };
}

export function sumAllocations(allocations: readonly Allocation[]): Amount {
  return {
    grams: sumBy(allocations, ({ grams, trayCount }) => (trayCount === undefined ? grams : 0)),
    trayCount: sumBy(allocations, ({ trayCount }) => trayCount ?? 0),
  };
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return {
    grams: sumBy(amounts, ({ grams }) => grams),
    trayCount: sumBy(amounts, ({ trayCount }) => trayCount),
  };
}
