import { listDeliveryDates } from "@/domain/orders/deliveries";
import type { Order, OrderLine } from "@/domain/orders/order";
import { listProductVarietyIds } from "@/domain/orders/portions";
import { calculateOrderShortages } from "@/domain/sowingPlan/allocationPriority";
import { exceedsAmount } from "@/domain/sowingPlan/allocations";
import { calculateCoveredAmount, hasShortage } from "@/domain/sowingPlan/requirement";
import type { PlanInput, SowingPlan } from "@/domain/sowingPlan/sowingPlan";
import { type Amount, sumAmounts } from "@/domain/sowingPlan/supply";
import { buildPackingLists, type PackingList } from "@/domain/workSheet/packingLists";

export type PackingContext = Pick<PlanInput, "today" | "ordersById" | "blendsById" | "getCrop"> &
  Pick<SowingPlan, "requirements">;

export interface ProductAmount extends Amount {
  /** Undefined for a deleted variety or blend. */
  name: string | undefined;
}

export interface PackingItem extends ProductAmount {
  /** Empty unless the item is a blend. */
  parts: ProductAmount[];
  /** False only for an allocation without its order. An order has `shortages` instead. */
  isAvailable: boolean;
}

export interface PackingShortage extends Amount {
  varietyName: string;
  canSowInTime: boolean;
}

export interface PackingContents {
  items: PackingItem[];
  shortages: PackingShortage[];
}

/** Empty for a past delivery, because the order may have changed since. */
function listDeliveredOrders({ customerName, deliveryDate }: PackingList, context: PackingContext): Order[] {
  if (deliveryDate < context.today) return [];
  return [...context.ordersById.values()].filter(
    (order) =>
      order.customerName === customerName && listDeliveryDates(order, deliveryDate, deliveryDate).length > 0,
  );
}

function createItem(line: OrderLine, { blendsById, getCrop }: PackingContext): PackingItem {
  const { productKind, productId, unit } = line;
  const createAmount = (amount: number): Amount =>
    unit === "grams" ? { grams: amount, trayCount: 0 } : { grams: 0, trayCount: amount };
  const blend = productKind === "blend" ? blendsById.get(productId) : undefined;
  return {
    name: (blend ?? getCrop(productId)?.variety)?.name,
    ...createAmount(line.amount),
    parts: (blend?.parts ?? []).map(({ varietyId, percent }) => ({
      name: getCrop(varietyId)?.variety.name,
      ...createAmount((line.amount * percent) / 100),
    })),
    isAvailable: true,
  };
}

function listShortages(
  orders: readonly Order[],
  requirements: SowingPlan["requirements"],
): PackingShortage[] {
  return requirements
    .filter(hasShortage)
    .map((requirement) => {
      const shortagesByOrderId = calculateOrderShortages(requirement, calculateCoveredAmount(requirement));
      const amounts = orders.flatMap(({ id }) => shortagesByOrderId.get(id) ?? []);
      return {
        varietyName: requirement.crop.variety.name,
        canSowInTime: requirement.canSowInTime,
        ...sumAmounts(amounts),
      };
    })
    .filter((shortage) => exceedsAmount(shortage, { grams: 0, trayCount: 0 }));
}

/**
 * Returns the customer's lines as ordered, then the allocations whose order `context` lacks. On a harvest
 * day before the delivery, it keeps only the lines with a variety whose harvest opens on that day.
 */
export function buildPackingContents(list: PackingList, context: PackingContext): PackingContents {
  const { deliveryDate, entries } = list;
  const orders = listDeliveredOrders(list, context);
  const earlyVarietyIds = entries.filter(({ date }) => date < deliveryDate).map(({ varietyId }) => varietyId);
  const orderLines = orders
    .flatMap((order) => order.lines)
    .filter(
      (line) =>
        earlyVarietyIds.length === 0 ||
        listProductVarietyIds(line, context.blendsById).some((id) => earlyVarietyIds.includes(id)),
    );
  const varietyIds = new Set(orderLines.flatMap((line) => listProductVarietyIds(line, context.blendsById)));
  const requirements = context.requirements.filter(
    (requirement) => requirement.deliveryDate === deliveryDate && varietyIds.has(requirement.crop.variety.id),
  );

  const otherEntries = entries.filter(
    ({ orderId, varietyId }) => !varietyIds.has(varietyId) || !orders.some(({ id }) => id === orderId),
  );
  const allocatedItems = buildPackingLists(otherEntries)
    .flatMap(({ lines }) => lines)
    .map(({ varietyName, ...line }): PackingItem => ({ ...line, name: varietyName, parts: [] }));
  return {
    items: orderLines.map((line) => createItem(line, context)).concat(allocatedItems),
    shortages: listShortages(orders, requirements),
  };
}
