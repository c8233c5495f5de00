import { FLOAT_TOLERANCE } from "@/domain/numbers/roundUp";
import type { Portion } from "@/domain/orders/portions";
import type { Allocation } from "@/domain/plantings/planting";
import type { Demand } from "@/domain/sowingPlan/demand";
import {
  type Amount,
  type DeliverySupply,
  type Draw,
  drawFromSupplies,
  sumAllocations,
  sumAmounts,
  type Supply,
} from "@/domain/sowingPlan/supply";

interface Delivery {
  demand: Demand;
  supplies: readonly DeliverySupply[];
}

/** The stored allocations that count toward the delivery. */
export function listSuppliedAllocations({ supplies }: Delivery): Allocation[] {
  return supplies.flatMap((supply) => supply.allocations);
}

/**
 * Returns what each order still lacks once `available` is shared out, by order id. It goes to the stored
 * allocations first, in their order, and then to what each order takes beyond them.
 */
export function calculateOrderShortages(delivery: Delivery, available: Amount): Map<string, Amount> {
  const { portions } = delivery.demand;
  const shortages = new Map(portions.map(({ orderId, grams, trayCount }) => [orderId, { grams, trayCount }]));
  const remainder = { ...available };
  const allocated = listSuppliedAllocations(delivery).map((allocation) => ({
    orderId: allocation.orderId,
    ...sumAllocations([allocation]),
  }));
  for (const request of [...allocated, ...portions]) {
    const shortage = shortages.get(request.orderId);
    if (shortage === undefined) continue;
    for (const unit of ["grams", "trayCount"] as const) {
      const servedAmount = Math.min(request[unit], shortage[unit], remainder[unit]);
      shortage[unit] -= servedAmount;
      remainder[unit] -= servedAmount;
    }
  }
  return shortages;
}

/** Returns each order's share of `available`. The orders that have a stored allocation come first. */
export function listServedPortions(delivery: Delivery, available: Amount): Portion[] {
  const shortages = calculateOrderShortages(delivery, available);
  const orderIds = new Set(listSuppliedAllocations(delivery).map(({ orderId }) => orderId));
  return delivery.demand.portions
    .map((portion) => {
      const served = { ...portion };
      for (const unit of ["grams", "trayCount"] as const) {
        const missingAmount = shortages.get(portion.orderId)?.[unit] ?? 0;
        if (missingAmount > FLOAT_TOLERANCE) served[unit] -= missingAmount;
      }
      return served;
    })
    .sort((first, second) => Number(orderIds.has(second.orderId)) - Number(orderIds.has(first.orderId)));
}

/** Returns the part of the demand that has stored allocations. */
function calculateAllocatedAmount(delivery: Delivery): Amount {
  const allocations = listSuppliedAllocations(delivery);
  const amounts = delivery.demand.portions.map(({ orderId, grams, trayCount }) => {
    const allocated = sumAllocations(allocations.filter((allocation) => allocation.orderId === orderId));
    return { grams: Math.min(allocated.grams, grams), trayCount: Math.min(allocated.trayCount, trayCount) };
  });
  return sumAmounts(amounts);
}

/** Returns the trays that whole-tray orders may take without displacing an allocation by weight. */
function getWholeTrayLimit(delivery: Delivery, supplies: readonly Supply[]): number {
  if (delivery.demand.trayCount === 0 || delivery.demand.grams === 0) return Infinity;
  const allocated = calculateAllocatedAmount(delivery);
  // Whole trays are drawn from the first supplies, so the grams are reserved in the last ones.
  const reversedSupplies = [...supplies].reverse();
  const { amounts } = drawFromSupplies(
    { grams: allocated.grams, trayCount: 0 },
    reversedSupplies,
    "safeGramsPerTray",
  );
  let freeTrayCount = FLOAT_TOLERANCE;
  reversedSupplies.forEach(({ trayCount, safeGramsPerTray }, index) => {
    freeTrayCount += trayCount - (amounts[index]?.grams ?? 0) / safeGramsPerTray;
  });
  return delivery.demand.trayCount <= freeTrayCount
    ? Infinity
    : Math.max(allocated.trayCount, Math.floor(freeTrayCount));
}

/** Like `drawFromSupplies`, but the whole trays beyond `getWholeTrayLimit` stay in the remainder. */
export function drawByPriority(
  delivery: Delivery,
  supplies: readonly Supply[],
  rateName: "gramsPerTray" | "safeGramsPerTray",
): Draw {
  const { grams, trayCount } = delivery.demand;
  const permittedTrayCount = Math.min(trayCount, getWholeTrayLimit(delivery, supplies));
  const draw = drawFromSupplies({ grams, trayCount: permittedTrayCount }, supplies, rateName);
  draw.remainder.trayCount += trayCount - permittedTrayCount;
  return draw;
}
