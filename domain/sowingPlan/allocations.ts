import { FLOAT_TOLERANCE } from "@/domain/numbers/roundUp";
import type { Order, Release } from "@/domain/orders/order";
import type { Portion } from "@/domain/orders/portions";
import type { Allocation, Planting } from "@/domain/plantings/planting";
import {
  drawByPriority,
  listServedPortions,
  listSuppliedAllocations,
} from "@/domain/sowingPlan/allocationPriority";
import { calculateCoveredAmount, type Requirement } from "@/domain/sowingPlan/requirement";
import type { PlanInput } from "@/domain/sowingPlan/sowingPlan";
import { isManagedAllocation } from "@/domain/sowingPlan/stock";
import {
  type Amount,
  calculateGrams,
  countAllocatedTrays,
  drawFromSupplies,
  sumAllocations,
  sumAmounts,
  type Supply,
} from "@/domain/sowingPlan/supply";

/** Far below what a kitchen scale shows. */
const MIN_ALLOCATION_GRAMS = 0.001;
const MIN_MISMATCH_GRAMS = 1;

/** A requirement whose allocations are to be written again, with the trays that join it. */
export interface Reallocation {
  requirement: Requirement;
  addedSupplies?: readonly Supply[];
}

export interface PlanChanges {
  plantings: Planting[];
  orders: Order[];
}

/** Fills each supply up to its safe rate, then uses the margins. Mistimed plantings keep what is left. */
function calculateQuotas({ requirement, addedSupplies = [] }: Reallocation): [Supply, Amount][] {
  const { mistimedSupplies } = requirement;
  const supplies = [...requirement.supplies, ...addedSupplies];
  const { amounts, remainder } = drawByPriority(requirement, supplies, "safeGramsPerTray");
  amounts.forEach((amount, index) => {
    const supply = supplies[index];
    if (supply === undefined) return;
    const capacityGrams = calculateGrams(supply.trayCount - amount.trayCount, supply.gramsPerTray);
    const extraGrams = Math.min(capacityGrams - amount.grams, remainder.grams);
    amount.grams += extraGrams;
    remainder.grams -= extraGrams;
  });
  amounts.push(...drawFromSupplies(remainder, mistimedSupplies, "gramsPerTray").amounts);
  return [...supplies, ...mistimedSupplies].map((supply, index) => [
    supply,
    amounts[index] ?? { grams: 0, trayCount: 0 },
  ]);
}

function listStoredAllocations({ supplies, mistimedSupplies }: Requirement): Allocation[] {
  return [...supplies, ...mistimedSupplies].flatMap((supply) => supply.allocations);
}

/** Moves up to `quota` out of `portions` into allocations. A whole-tray allocation has no grams. */
function takeAllocations(portions: Portion[], quota: Amount, deliveryDate: string): Allocation[] {
  const allocations: Allocation[] = [];
  for (const portion of portions) {
    const { orderId, customerName } = portion;
    const trayCount = Math.min(portion.trayCount, quota.trayCount);
    const grams = portion.grams - quota.grams < FLOAT_TOLERANCE ? portion.grams : quota.grams;
    if (trayCount > FLOAT_TOLERANCE)
      allocations.push({ orderId, customerName, deliveryDate, grams: 0, trayCount });
    if (grams > MIN_ALLOCATION_GRAMS) allocations.push({ orderId, customerName, deliveryDate, grams });
    portion.trayCount -= trayCount;
    portion.grams -= grams;
    quota.trayCount -= trayCount;
    quota.grams -= grams;
  }
  return allocations;
}

export function exceedsAmount(amount: Amount, limit: Amount): boolean {
  return (
    amount.grams - limit.grams > MIN_MISMATCH_GRAMS || amount.trayCount - limit.trayCount > FLOAT_TOLERANCE
  );
}

/** Whether the requirement's plantings can give more than their stored allocations say. */
function hasUnallocatedSupply(requirement: Requirement): boolean {
  if (requirement.supplies.length === 0) return false;
  return exceedsAmount(
    calculateCoveredAmount(requirement),
    sumAllocations(listSuppliedAllocations(requirement)),
  );
}

/** Whether an order is allocated more than it takes, or under a former customer name. */
function hasStaleAllocation(requirement: Requirement): boolean {
  const allocations = listStoredAllocations(requirement);
  return allocations.some(({ orderId, customerName }) => {
    const portion = requirement.demand.portions.find((candidate) => candidate.orderId === orderId);
    if (portion?.customerName !== customerName) return true;
    return exceedsAmount(sumAllocations(allocations.filter((other) => other.orderId === orderId)), portion);
  });
}

/**
 * A restore or a sync changes orders and plantings separately, so their allocations can disagree. Either
 * side can be the older one, which is why only the grower starts the correction.
 */
export function hasOutdatedAllocations(requirement: Requirement): boolean {
  return hasStaleAllocation(requirement) || hasUnallocatedSupply(requirement);
}

export function involvesOrder(requirement: Requirement, orderIds: ReadonlySet<string>): boolean {
  return [...listStoredAllocations(requirement), ...requirement.demand.portions].some(({ orderId }) =>
    orderIds.has(orderId),
  );
}

/** Returns the plantings whose allocations change, and the orders that release one. No other field changes. */
export function reallocate(
  reallocations: readonly Reallocation[],
  input: Pick<PlanInput, "today" | "ordersById">,
): PlanChanges {
  const plantings = new Map<string, Planting>();
  const orders = new Map<string, Order>();

  function recordRelease(orderId: string, release: Release): void {
    const order = orders.get(orderId) ?? input.ordersById.get(orderId);
    if (order === undefined) return;
    const others = (order.releasedPlantings ?? []).filter(
      (entry) => entry.deliveryDate >= input.today && entry.plantingId !== release.plantingId,
    );
    orders.set(orderId, { ...order, releasedPlantings: [...others, release] });
  }

  for (const reallocation of reallocations) {
    const { deliveryDate } = reallocation.requirement;
    const quotas = calculateQuotas(reallocation);
    const portions = listServedPortions(
      reallocation.requirement,
      sumAmounts(quotas.map(([, quota]) => quota)),
    );
    for (const [supply, quota] of quotas) {
      const planting = plantings.get(supply.planting.id) ?? supply.planting;
      const previous = planting.allocations.filter(
        (allocation) =>
          allocation.deliveryDate === deliveryDate && isManagedAllocation(allocation, planting, input),
      );
      const next = takeAllocations(portions, quota, deliveryDate);
      if (JSON.stringify(previous) === JSON.stringify(next)) continue;
      const release = {
        plantingId: planting.id,
        deliveryDate,
        trayCount: countAllocatedTrays(supply, previous),
      };
      for (const { orderId } of previous) {
        if (!next.some((allocation) => allocation.orderId === orderId)) recordRelease(orderId, release);
      }
      const kept = planting.allocations.filter((allocation) => !previous.includes(allocation));
      plantings.set(planting.id, { ...planting, allocations: [...kept, ...next] });
    }
  }
  return { plantings: [...plantings.values()], orders: [...orders.values()] };
}
