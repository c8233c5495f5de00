import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Planting } from "@/domain/plantings/planting";
import type { Requirement } from "@/domain/sowingPlan/requirement";
import type { SowingPlan } from "@/domain/sowingPlan/sowingPlan";
import type { Stock } from "@/domain/sowingPlan/stock";
import { isInHarvestWindow } from "@/domain/sowingPlan/supply";

/** Returns the spare trays that were planned for an order. A planting made by hand is not surplus. */
export function listSurpluses({ spareStocks }: SowingPlan): Stock[] {
  return spareStocks
    .filter((stock) => stock.deliveryDates.length > 0)
    .sort((first, second) => compareDates(second.planting.plantDate, first.planting.plantDate));
}

/** Returns the first delivery that is allocated to `stock` and falls outside its harvest window. */
export function findMissedDeliveryDate({ planting, managedAllocations }: Stock): LocalDate | undefined {
  return managedAllocations
    .map(({ deliveryDate }) => deliveryDate)
    .find((deliveryDate) => !isInHarvestWindow(planting, deliveryDate));
}

/** Shrinks the planting by its spare trays, or deletes it when all are spare. */
export function removeSpareTrays({ planting, trayCount }: Stock): Planting {
  return trayCount < planting.trayCount
    ? { ...planting, trayCount: planting.trayCount - trayCount }
    : { ...planting, deleted: true };
}

/**
 * Returns the spare trays that are ready on the delivery day, oldest first. Deliveries draw in date order,
 * so a planting that serves a later one qualifies only if its spare trays fill the whole gap.
 */
export function listMatchingSpareStocks(requirement: Requirement, { spareStocks }: SowingPlan): Stock[] {
  const { crop, deliveryDate, missingTrayCount } = requirement;
  if (requirement.needsYield) return [];
  const candidates = spareStocks
    .filter(
      ({ planting, deliveryDates, lastDrawDate = deliveryDate, trayCount }) =>
        planting.varietyId === crop.variety.id &&
        !deliveryDates.includes(deliveryDate) &&
        isInHarvestWindow(planting, deliveryDate) &&
        (lastDrawDate <= deliveryDate || trayCount >= missingTrayCount),
    )
    .sort((first, second) => compareDates(first.planting.plantDate, second.planting.plantDate));

  const selectedStocks: Stock[] = [];
  for (const stock of candidates) {
    const remainingTrayCount = missingTrayCount - sumBy(selectedStocks, ({ trayCount }) => trayCount);
    if (remainingTrayCount > 0)
      selectedStocks.push({ ...stock, trayCount: Math.min(stock.trayCount, remainingTrayCount) });
  }
  return selectedStocks;
}
