import { groupBy } from "@/domain/collections/groupBy";
import { compareInstants } from "@/domain/dates/compareInstants";
import type { LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Order, Release } from "@/domain/orders/order";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Allocation, Planting } from "@/domain/plantings/planting";
import type { PlanInput } from "@/domain/sowingPlan/sowingPlan";
import {
  countAllocatedTrays,
  createSupply,
  type DeliverySupply,
  isInHarvestWindow,
  type Supply,
} from "@/domain/sowingPlan/supply";

/** The trays of a planting that no delivery has taken. */
export interface Stock extends Supply {
  /** The allocations that the plan may rewrite. */
  managedAllocations: Allocation[];
  releases: Release[];
  /** The coming deliveries that the planting is allocated to, or was released from. */
  deliveryDates: LocalDate[];
  /** The latest delivery that takes trays from it. */
  lastDrawDate?: LocalDate;
}

/**
 * False for a past delivery and for another phone's order. Also false for today's delivery once `planting`
 * is cut and the order is paused or deleted: it may have been delivered, and a lot trace must list it.
 */
export function isManagedAllocation(
  { orderId, deliveryDate }: Allocation,
  planting: Planting,
  { today, ordersById }: Pick<PlanInput, "today" | "ordersById">,
): boolean {
  const order = ordersById.get(orderId);
  if (order === undefined || deliveryDate < today) return false;
  if (deliveryDate > today || planting.harvests.length === 0) return true;
  return order.skippedDates.includes(today) || !(order.isPaused || order.deleted);
}

/** Returns the releases for `today` or later, by planting id. */
export function groupReleases(
  ordersById: ReadonlyMap<string, Order>,
  today: LocalDate,
): Map<string, Release[]> {
  const releases = [...ordersById.values()].flatMap((order) => order.releasedPlantings ?? []);
  return groupBy(
    releases.filter(({ deliveryDate }) => deliveryDate >= today),
    ({ plantingId }) => plantingId,
  );
}

/** Oldest first: stocks are drawn in this order, so a later top-up is the one that becomes surplus. */
export function createStocks(input: PlanInput, marginFactor: number): Stock[] {
  const releasesByPlantingId = groupReleases(input.ordersById, input.today);
  const stocks: Stock[] = [];
  for (const planting of input.plantings) {
    const crop = input.getCrop(planting.varietyId);
    if (crop === undefined) continue;
    const supply = createSupply(planting, crop, marginFactor);
    const managedAllocations: Allocation[] = [];
    const fixedAllocations: Allocation[] = [];
    for (const allocation of planting.allocations) {
      if (isManagedAllocation(allocation, planting, input)) managedAllocations.push(allocation);
      else if (isInHarvestWindow(planting, allocation.deliveryDate)) fixedAllocations.push(allocation);
    }
    const releases = releasesByPlantingId.get(planting.id) ?? [];
    // A returning delivery does not take back a planting that now serves another day.
    const links = managedAllocations.length > 0 ? managedAllocations : releases;
    stocks.push({
      ...supply,
      trayCount: Math.max(supply.trayCount - countAllocatedTrays(supply, fixedAllocations), 0),
      managedAllocations,
      releases,
      deliveryDates: [...new Set(links.map(({ deliveryDate }) => deliveryDate))],
    });
  }
  return stocks.sort((first, second) => compareInstants(first.planting.createdAt, second.planting.createdAt));
}

function countTraysAllocatedAfter(stock: Stock, date: LocalDate): number {
  const laterAllocations = stock.managedAllocations.filter(({ deliveryDate }) => deliveryDate > date);
  const deliveries = [...groupBy(laterAllocations, ({ deliveryDate }) => deliveryDate).values()];
  return sumBy(deliveries, (allocations) => countAllocatedTrays(stock, allocations));
}

/**
 * Cut trays count only as far as they are, or were, allocated to `deliveryDate`: the rest may have been sold.
 * Beyond its own allocations, a delivery gets no tray that is allocated to a later one.
 */
export function getAvailableSupply(stock: Stock, deliveryDate: LocalDate): DeliverySupply {
  const { planting, gramsPerTray, safeGramsPerTray } = stock;
  const allocations = stock.managedAllocations.filter((entry) => entry.deliveryDate === deliveryDate);
  const releases = stock.releases.filter((entry) => entry.deliveryDate === deliveryDate);
  const allocatedTrayCount = countAllocatedTrays(stock, allocations);
  const unreservedTrayCount = stock.trayCount - countTraysAllocatedAfter(stock, deliveryDate);
  const maxTrayCount = Math.max(
    countRemainingTrays(planting),
    allocatedTrayCount,
    ...releases.map(({ trayCount }) => trayCount),
  );
  const trayCount = Math.min(
    stock.trayCount,
    maxTrayCount,
    Math.max(unreservedTrayCount, allocatedTrayCount),
  );
  return { planting, gramsPerTray, safeGramsPerTray, trayCount, allocations };
}
