import type { LocalDate } from "@/domain/dates/localDate";
import type { Blend } from "@/domain/orders/blend";
import { listDeliveryDates } from "@/domain/orders/deliveries";
import type { Order } from "@/domain/orders/order";
import { listPortions, type Portion } from "@/domain/orders/portions";
import type { Amount } from "@/domain/sowingPlan/supply";

/** The total that is ordered of one variety for one day. */
export interface Demand extends Amount {
  portions: Portion[];
}

export type DemandByDate = Map<LocalDate, Demand>;

/** Returns the demand from `startDate` through `endDate`, by variety id. */
export function sumDemand(
  orders: Iterable<Order>,
  blendsById: ReadonlyMap<string, Blend>,
  startDate: LocalDate,
  endDate: LocalDate,
): Map<string, DemandByDate> {
  const demandByVarietyId = new Map<string, DemandByDate>();
  for (const order of orders) {
    const dates = listDeliveryDates(order, startDate, endDate);
    if (dates.length === 0) continue;
    for (const portion of listPortions(order, blendsById)) {
      let demandByDate = demandByVarietyId.get(portion.varietyId);
      if (demandByDate === undefined) {
        demandByDate = new Map();
        demandByVarietyId.set(portion.varietyId, demandByDate);
      }
      for (const date of dates) {
        const demand = demandByDate.get(date);
        if (demand === undefined) {
          demandByDate.set(date, { grams: portion.grams, trayCount: portion.trayCount, portions: [portion] });
        } else {
          demand.grams += portion.grams;
          demand.trayCount += portion.trayCount;
          demand.portions.push(portion);
        }
      }
    }
  }
  return demandByVarietyId;
}
