import { createSelector } from "@reduxjs/toolkit";

import { addDays, compareDates, DAYS_PER_WEEK, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Blend } from "@/domain/orders/blend";
import {
  findNextDeliveryDate,
  getOrderStatus,
  listDeliveryDates,
  type OrderStatus,
} from "@/domain/orders/deliveries";
import type { Order, OrderLine } from "@/domain/orders/order";
import { listProductVarietyIds, usesBlend } from "@/domain/orders/portions";
import { findLiveRecord, listLiveRecords } from "@/domain/records/record";
import { getEarliestDeliveryDate } from "@/domain/sowingPlan/crop";
import { listUpcomingDeliveries } from "@/domain/sowingPlan/deliveryCoverage";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";
import { selectToday } from "@/store/clock/todaySlice";
import { selectCropGetter, selectSowingPlan } from "@/store/sowingPlan/sowingPlanSelectors";
import type { RootState } from "@/store/storeTypes";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

const STATUS_RANKS: Record<OrderStatus, number> = { active: 0, paused: 1, ended: 2 };

export const selectOrders = createSelector([(state: RootState) => state.orders], (orders) =>
  listLiveRecords(orders),
);

export function selectOrderById(state: RootState, orderId: string): Order | undefined {
  return findLiveRecord(state.orders, orderId);
}

export const selectBlends = createSelector([(state: RootState) => state.blends], (blends) =>
  listLiveRecords(blends).sort((first, second) => first.name.localeCompare(second.name)),
);

export function selectBlendById(state: RootState, blendId: string): Blend | undefined {
  return findLiveRecord(state.blends, blendId);
}

export interface OrderSummary {
  order: Order;
  status: OrderStatus;
  nextDeliveryDate: LocalDate | undefined;
}

/** Active orders by their next delivery, then paused ones, then ended ones. */
const selectOrderSummaries = createSelector([selectOrders, selectToday], (orders, today) =>
  orders
    .map((order): OrderSummary => ({
      order,
      status: getOrderStatus(order, today),
      nextDeliveryDate: findNextDeliveryDate(order, today),
    }))
    .sort(
      (first, second) =>
        STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
        compareDates(first.nextDeliveryDate ?? today, second.nextDeliveryDate ?? today) ||
        first.order.customerName.localeCompare(second.order.customerName),
    ),
);

export const selectMatchingOrders = createSelector(
  [selectOrderSummaries, (_state: RootState, query: string) => query],
  (summaries, query) => {
    const isMatch = createSearchMatcher(query);
    return summaries.filter(({ order }) => isMatch(normalizeText(order.customerName)));
  },
);

/** The number of deliveries in the seven days from today. */
export const selectWeekDeliveryCount = createSelector([selectOrders, selectToday], (orders, today) =>
  sumBy(orders, (order) => listDeliveryDates(order, today, addDays(today, DAYS_PER_WEEK - 1)).length),
);

export const selectUpcomingDeliveries = createSelector(
  [(_state: RootState, order: Order) => order, selectSowingPlan],
  listUpcomingDeliveries,
);

export function selectOrderCountUsingBlend(state: RootState, blendId: string): number {
  return selectOrders(state).filter((order) => usesBlend(order, blendId)).length;
}

type Product = Pick<OrderLine, "productKind" | "productId">;

/** Undefined for a deleted variety or blend. */
export function selectProductName(state: RootState, { productKind, productId }: Product): string | undefined {
  return (productKind === "variety" ? selectVarietyById : selectBlendById)(state, productId)?.name;
}

/** Returns the first day by which everything in `products` can be grown from seed. */
export function selectEarliestDeliveryDate(state: RootState, products: readonly Product[]): LocalDate {
  const getCrop = selectCropGetter(state);
  const today = selectToday(state);
  return products
    .flatMap((product) => listProductVarietyIds(product, state.blends))
    .flatMap((varietyId) => getCrop(varietyId) ?? [])
    .map((crop) => getEarliestDeliveryDate(crop, today))
    .reduce(getLaterDate, today);
}
