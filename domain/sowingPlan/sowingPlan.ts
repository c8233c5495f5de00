import { addDays, DAYS_PER_WEEK, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { roundUp } from "@/domain/numbers/roundUp";
import type { Blend } from "@/domain/orders/blend";
import { listDeliveryDates } from "@/domain/orders/deliveries";
import type { Order } from "@/domain/orders/order";
import type { Planting } from "@/domain/plantings/planting";
import type { Crop } from "@/domain/sowingPlan/crop";
import { type DemandByDate, sumDemand } from "@/domain/sowingPlan/demand";
import { createRequirement, type Requirement } from "@/domain/sowingPlan/requirement";
import { createStocks, getAvailableSupply, type Stock } from "@/domain/sowingPlan/stock";
import { countUncutTrays, drawFromSupplies, isInHarvestWindow } from "@/domain/sowingPlan/supply";
import { compareText } from "@/domain/text/compareText";

export const PLAN_WEEK_COUNT = 4;

export interface PlanInput {
  today: LocalDate;
  /** Tombstones included, so that a deleted order differs from another phone's order. */
  ordersById: ReadonlyMap<string, Order>;
  blendsById: ReadonlyMap<string, Blend>;
  /** The open plantings, and the finished ones that have an allocation or a release for today or later. */
  plantings: readonly Planting[];
  /** Returns undefined for a deleted variety. */
  getCrop: (varietyId: string) => Crop | undefined;
  safetyMarginPercent: number;
}

export interface SowingPlan {
  today: LocalDate;
  /** By delivery date. Includes a delivery that has plantings and no demand. */
  requirements: Requirement[];
  /** The plantings with uncut trays that no delivery needs. */
  spareStocks: Stock[];
  /** The orders that name a deleted variety or blend. */
  incompleteOrders: Order[];
}

/** Serves the deliveries of one crop in date order, and subtracts the trays that each takes from `stocks`. */
function planCrop(
  crop: Crop,
  demandByDate: DemandByDate | undefined,
  stocks: readonly Stock[],
  { today, marginFactor }: { today: LocalDate; marginFactor: number },
): Requirement[] {
  const dates = new Set([...(demandByDate?.keys() ?? []), ...stocks.flatMap((stock) => stock.deliveryDates)]);
  return [...dates].sort().map((deliveryDate) => {
    const demand = demandByDate?.get(deliveryDate) ?? { grams: 0, trayCount: 0, portions: [] };
    const linkedStocks = stocks.filter((stock) => stock.deliveryDates.includes(deliveryDate));
    const readyStocks = linkedStocks.filter((stock) => isInHarvestWindow(stock.planting, deliveryDate));
    const supplies = readyStocks.map((stock) => getAvailableSupply(stock, deliveryDate));
    const mistimedSupplies = linkedStocks
      .filter((stock) => !readyStocks.includes(stock))
      .map((stock) => getAvailableSupply(stock, deliveryDate));

    drawFromSupplies(demand, supplies, "safeGramsPerTray").amounts.forEach((amount, index) => {
      const stock = readyStocks[index];
      if (stock === undefined || amount.trayCount + amount.grams === 0) return;
      const isYieldUnknown = amount.grams > 0 && stock.safeGramsPerTray === Infinity;
      const drawnTrayCount = roundUp(amount.trayCount + amount.grams / stock.safeGramsPerTray);
      stock.trayCount = isYieldUnknown ? 0 : stock.trayCount - drawnTrayCount;
      stock.lastDrawDate = deliveryDate;
    });
    return createRequirement({ crop, deliveryDate, demand, marginFactor, supplies, mistimedSupplies }, today);
  });
}

/** Returns the last delivery date that a sowing within the plan's weeks, or an existing planting, can serve. */
function getLastDeliveryDate(input: PlanInput, stocks: readonly Stock[]): LocalDate {
  const productIds = new Set<string>();
  for (const order of input.ordersById.values())
    for (const line of order.lines) productIds.add(line.productId);
  for (const blend of input.blendsById.values())
    for (const part of blend.parts) productIds.add(part.varietyId);
  const growingDays = [...productIds].map((id) => input.getCrop(id)?.recipe.timings.harvestMinDays ?? 0);
  const lastDate = addDays(input.today, PLAN_WEEK_COUNT * DAYS_PER_WEEK + Math.max(0, ...growingDays));
  return stocks.flatMap((stock) => stock.deliveryDates).reduce(getLaterDate, lastDate);
}

function isIncomplete(order: Order, { blendsById, getCrop }: PlanInput): boolean {
  return order.lines.some(({ productKind, productId }) =>
    productKind === "variety"
      ? getCrop(productId) === undefined
      : (blendsById.get(productId)?.parts.some((part) => getCrop(part.varietyId) === undefined) ?? true),
  );
}

export function createSowingPlan(input: PlanInput): SowingPlan {
  const { today, ordersById, blendsById, getCrop } = input;
  const marginFactor = 1 + input.safetyMarginPercent / 100;
  const stocks = createStocks(input, marginFactor);
  const lastDate = getLastDeliveryDate(input, stocks);
  const demandByVarietyId = sumDemand(ordersById.values(), blendsById, today, lastDate);
  const varietyIds = new Set([
    ...demandByVarietyId.keys(),
    ...stocks.map((stock) => stock.planting.varietyId),
  ]);

  const requirements = [...varietyIds].flatMap((varietyId) => {
    const crop = getCrop(varietyId);
    if (crop === undefined) return [];
    const cropStocks = stocks.filter((stock) => stock.planting.varietyId === varietyId);
    return planCrop(crop, demandByVarietyId.get(varietyId), cropStocks, { today, marginFactor });
  });
  for (const stock of stocks) stock.trayCount = countUncutTrays(stock);

  return {
    today,
    requirements: requirements.sort((first, second) => compareText(first.id, second.id)),
    spareStocks: stocks.filter((stock) => stock.trayCount > 0),
    incompleteOrders: [...ordersById.values()].filter(
      (order) => isIncomplete(order, input) && listDeliveryDates(order, today, lastDate).length > 0,
    ),
  };
}
