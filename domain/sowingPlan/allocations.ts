import { sumBy } from "@/domain/numbers/arithmetic";
import { FLOAT_TOLERANCE } from "@/domain/numbers/roundUp";
import type { Order } from "@/domain/orders/order";
import type { Portion } from "@/domain/orders/portions";
import type { Allocation, Planting } from "@/domain/plantings/planting";
import type { Requirement } from "@/domain/sowingPlan/requirement";
import { isManagedAllocation, type PlanInput } from "@/domain/sowingPlan/sowingPlan";
import { type Amount, calculateGrams, drawFromSupplies, type Supply } from "@/domain/sowingPlan/supply";

/** Far below what a kitchen scale shows. */
const MIN_ALLOCATION_GRAMS = 0.001;
const MIN_UNALLOCATED_GRAMS = 1;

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
  const { demand, mistimedSupplies } = requirement;
  const supplies = [...requirement.supplies, ...addedSupplies];
  const { amounts, remainder } = drawFromSupplies(demand, supplies, "safeGramsPerTray");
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

function listStoredAllocations({ deliveryDate }: Requirement, supplies: readonly Supply[]): Allocation[] {
  return supplies.flatMap(({ planting }) =>
    planting.allocations.filter((allocation) => allocation.deliveryDate === deliveryDate),
  );
}

/** The stored allocations that count toward the requirement. */
export function listSuppliedAllocations(requirement: Requirement): Allocation[] {
  return listStoredAllocations(requirement, requirement.supplies);
}

export function sumAllocations(allocations: readonly Allocation[]): Amount {
  return {
    grams: sumBy(allocations, ({ grams, trayCount }) => (trayCount === undefined ? grams : 0)),
    trayCount: sumBy(allocations, ({ trayCount }) => trayCount ?? 0),
  };
}

/** Customers who already have an allocation come first, so a new order never displaces them. */
function copyPortionsByPriority(requirement: Requirement): Portion[] {
  const orderIds = new Set(listSuppliedAllocations(requirement).map(({ orderId }) => orderId));
  return requirement.demand.portions
    .map((portion) => ({ ...portion }))
    .sort((first, second) => Number(orderIds.has(second.orderId)) - Number(orderIds.has(first.orderId)));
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

/** Whether the requirement's plantings can give more than their stored allocations say. */
export function hasUnallocatedSupply(requirement: Requirement): boolean {
  if (requirement.supplies.length === 0) return false;
  const { demand, shortage } = requirement;
  const stored = sumAllocations(listSuppliedAllocations(requirement));
  return (
    demand.grams - shortage.grams - stored.grams > MIN_UNALLOCATED_GRAMS ||
    demand.trayCount - shortage.trayCount - stored.trayCount > FLOAT_TOLERANCE
  );
}

export function involvesOrder(requirement: Requirement, orderIds: ReadonlySet<string>): boolean {
  const stored = listStoredAllocations(requirement, [
    ...requirement.supplies,
    ...requirement.mistimedSupplies,
  ]);
  return [...stored, ...requirement.demand.portions].some(({ orderId }) => orderIds.has(orderId));
}

/** Returns the plantings whose allocations change, and the orders that release one. No other field changes. */
export function reallocate(
  reallocations: readonly Reallocation[],
  input: Pick<PlanInput, "today" | "ordersById">,
): PlanChanges {
  const plantings = new Map<string, Planting>();
  const orders = new Map<string, Order>();

  function releasePlanting(plantingId: string, { orderId, deliveryDate }: Allocation): void {
    const order = orders.get(orderId) ?? input.ordersById.get(orderId);
    if (order === undefined) return;
    const others = (order.releasedPlantings ?? []).filter(
      (entry) => entry.deliveryDate >= input.today && entry.plantingId !== plantingId,
    );
    orders.set(orderId, { ...order, releasedPlantings: [...others, { plantingId, deliveryDate }] });
  }

  for (const reallocation of reallocations) {
    const { deliveryDate } = reallocation.requirement;
    const portions = copyPortionsByPriority(reallocation.requirement);
    for (const [supply, quota] of calculateQuotas(reallocation)) {
      const planting = plantings.get(supply.planting.id) ?? supply.planting;
      const previous = planting.allocations.filter(
        (allocation) => allocation.deliveryDate === deliveryDate && isManagedAllocation(allocation, input),
      );
      const next = takeAllocations(portions, quota, deliveryDate);
      if (JSON.stringify(previous) === JSON.stringify(next)) continue;
      if (next.length === 0 && previous[0]) releasePlanting(planting.id, previous[0]);
      const kept = planting.allocations.filter((allocation) => !previous.includes(allocation));
      plantings.set(planting.id, { ...planting, allocations: [...kept, ...next] });
    }
  }
  return { plantings: [...plantings.values()], orders: [...orders.values()] };
}
