import { getEarlierDate, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Harvest, Loss, Planting } from "@/domain/plantings/planting";
import { calculateMeasuredYield } from "@/domain/plantings/yieldStatistics";

export function listFirstCuts(planting: Planting): Harvest[] {
  return planting.harvests.filter((harvest) => !harvest.isSecondCut);
}

export function countCutTrays(planting: Planting): number {
  return sumBy(listFirstCuts(planting), (harvest) => harvest.trayCount);
}

/** Returns the trays that are neither cut nor lost. A second cut does not change the count. */
export function countRemainingTrays(planting: Planting): number {
  let trayCount = planting.trayCount;
  for (const harvest of planting.harvests) if (!harvest.isSecondCut) trayCount -= harvest.trayCount;
  for (const loss of planting.losses) trayCount -= loss.trayCount;
  return Math.max(trayCount, 0);
}

/** Returns the trays that were not lost before `date`. */
export function countTraysOnDate(planting: Planting, date: LocalDate): number {
  let trayCount = planting.trayCount;
  for (const loss of planting.losses) if (loss.date < date) trayCount -= loss.trayCount;
  return Math.max(trayCount, 0);
}

/** A planting is finished, as harvested or as discarded, once no tray remains. */
export function isFinished(planting: Planting): boolean {
  return countRemainingTrays(planting) === 0;
}

export function getFirstHarvestDate(planting: Planting): LocalDate | undefined {
  const dates = planting.harvests.map((harvest) => harvest.date);
  return dates.length === 0 ? undefined : dates.reduce(getEarlierDate);
}

/** Returns the day of the last first cut of a finished planting. */
export function getHarvestedOn(planting: Planting): LocalDate | undefined {
  const dates = listFirstCuts(planting).map((harvest) => harvest.date);
  return dates.length > 0 && isFinished(planting) ? dates.reduce(getLaterDate) : undefined;
}

/** Returns the total of all weighed cuts, or undefined when none is weighed. */
export function getYieldGrams(planting: Planting): number | undefined {
  const totalGrams = sumBy(planting.harvests, (harvest) => harvest.grams ?? 0);
  return totalGrams > 0 ? totalGrams : undefined;
}

/** Counts only weighed first cuts. The result is for the planting's own tray size. */
export function getYieldGramsPerTray(planting: Planting): number | undefined {
  const measuredYield = calculateMeasuredYield([planting]);
  return measuredYield && measuredYield.gramsPer1020 * planting.trayAreaRatio;
}

function assertTrayCountAtMost(trayCount: number, maximum: number): void {
  if (trayCount > maximum) {
    throw new RangeError(`trayCount must be at most ${maximum}, received ${trayCount}`);
  }
}

export function addHarvest(planting: Planting, harvest: Harvest): Planting {
  const availableTrayCount = harvest.isSecondCut ? countCutTrays(planting) : countRemainingTrays(planting);
  assertTrayCountAtMost(harvest.trayCount, availableTrayCount);
  return { ...planting, harvests: [...planting.harvests, harvest] };
}

export function addLoss(planting: Planting, loss: Loss): Planting {
  assertTrayCountAtMost(loss.trayCount, countRemainingTrays(planting));
  return { ...planting, losses: [...planting.losses, loss] };
}

/** Removes the harvest or the loss with `entryId`, which returns its trays to the planting. */
export function removeHarvestOrLoss(planting: Planting, entryId: string): Planting {
  return {
    ...planting,
    harvests: planting.harvests.filter((harvest) => harvest.id !== entryId),
    losses: planting.losses.filter((loss) => loss.id !== entryId),
  };
}

/** Removes the latest first cut or loss: the one that finished the planting. */
export function reopenPlanting(planting: Planting): Planting {
  const entries = [...listFirstCuts(planting), ...planting.losses];
  if (entries.length === 0) return planting;
  const latestEntry = entries.reduce((latest, entry) => (entry.date >= latest.date ? entry : latest));
  return removeHarvestOrLoss(planting, latestEntry.id);
}
