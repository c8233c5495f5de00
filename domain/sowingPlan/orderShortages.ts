import { listSuppliedAllocations, sumAllocations } from "@/domain/sowingPlan/allocations";
import { calculateCoveredAmount, type Requirement } from "@/domain/sowingPlan/requirement";
import type { Amount } from "@/domain/sowingPlan/supply";

/**
 * Splits `requirement.shortage` by order id. The supply serves the stored allocations first, in their
 * order, and then what each order takes beyond them.
 */
export function calculateOrderShortages(requirement: Requirement): Map<string, Amount> {
  const { portions } = requirement.demand;
  const shortages = new Map(portions.map(({ orderId, grams, trayCount }) => [orderId, { grams, trayCount }]));
  const available = calculateCoveredAmount(requirement);
  const allocated = listSuppliedAllocations(requirement).map((allocation) => ({
    orderId: allocation.orderId,
    ...sumAllocations([allocation]),
  }));
  for (const request of [...allocated, ...portions]) {
    const shortage = shortages.get(request.orderId);
    if (shortage === undefined) continue;
    for (const unit of ["grams", "trayCount"] as const) {
      const servedAmount = Math.min(request[unit], shortage[unit], available[unit]);
      shortage[unit] -= servedAmount;
      available[unit] -= servedAmount;
    }
  }
  return shortages;
}
