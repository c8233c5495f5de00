import type { Blend } from "@/domain/orders/blend";
import type { Order, OrderLine } from "@/domain/orders/order";

/** What one order takes of one variety at each delivery. */
export interface Portion {
  orderId: string;
  customerName: string;
  varietyId: string;
  grams: number;
  /** Whole trays. A blend's share can be a fraction. */
  trayCount: number;
}

/** Splits blends into their varieties, and merges the lines of one variety. A missing blend adds nothing. */
export function listPortions(order: Order, blendsById: ReadonlyMap<string, Blend>): Portion[] {
  const portions: Portion[] = [];

  function addAmount(varietyId: string, unit: "grams" | "trays", amount: number): void {
    let portion = portions.find((candidate) => candidate.varietyId === varietyId);
    if (portion === undefined) {
      portion = { orderId: order.id, customerName: order.customerName, varietyId, grams: 0, trayCount: 0 };
      portions.push(portion);
    }
    if (unit === "grams") portion.grams += amount;
    else portion.trayCount += amount;
  }

  for (const { productKind, productId, unit, amount } of order.lines) {
    if (productKind === "variety") addAmount(productId, unit, amount);
    else {
      for (const { varietyId, percent } of blendsById.get(productId)?.parts ?? []) {
        addAmount(varietyId, unit, (amount * percent) / 100);
      }
    }
  }
  return portions;
}

export function usesBlend(order: Order, blendId: string): boolean {
  return order.lines.some((line) => line.productKind === "blend" && line.productId === blendId);
}

/** Returns the id of a variety, or the ids of a blend's parts. A missing blend has none. */
export function listProductVarietyIds(
  { productKind, productId }: Pick<OrderLine, "productKind" | "productId">,
  blendsById: ReadonlyMap<string, Blend>,
): string[] {
  if (productKind === "variety") return [productId];
  return blendsById.get(productId)?.parts.map((part) => part.varietyId) ?? [];
}
