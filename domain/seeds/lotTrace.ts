import { groupBy } from "@/domain/collections/groupBy";
import { compareDates, getEarlierDate, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Planting } from "@/domain/plantings/planting";

export interface LotCustomer {
  name: string;
  deliveryCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Where a lot's seed went. The plantings are newest first. */
export interface LotTrace {
  namedPlantings: Planting[];
  /** The plantings that drew on the lot without naming it. A recall must not miss them. */
  inferredPlantings: Planting[];
  plantingCount: number;
  trayCount: number;
  /** Of both lists, by name. */
  customers: LotCustomer[];
}

function listCustomers(plantings: readonly Planting[]): LotCustomer[] {
  const allocations = plantings.flatMap((planting) => planting.allocations);
  return [...groupBy(allocations, ({ customerName }) => customerName)]
    .map(([name, customerAllocations]) => {
      const dates = [...new Set(customerAllocations.map(({ deliveryDate }) => deliveryDate))];
      return {
        name,
        deliveryCount: dates.length,
        firstDate: dates.reduce(getEarlierDate),
        lastDate: dates.reduce(getLaterDate),
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function traceLot(
  plantings: readonly Planting[],
  purchaseId: string,
  inferredPlantingIds: readonly string[],
): LotTrace {
  const inferredIds = new Set(inferredPlantingIds);
  const traced = plantings
    .filter(({ id, seedLot }) => seedLot?.purchaseId === purchaseId || inferredIds.has(id))
    .sort((first, second) => compareDates(second.plantDate, first.plantDate));
  return {
    namedPlantings: traced.filter(({ id }) => !inferredIds.has(id)),
    inferredPlantings: traced.filter(({ id }) => inferredIds.has(id)),
    plantingCount: traced.length,
    trayCount: sumBy(traced, (planting) => planting.trayCount),
    customers: listCustomers(traced),
  };
}
