import { createSelector } from "@reduxjs/toolkit";

import { addDays, compareDates, DAYS_PER_WEEK, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Blend } from "@/domain/orders/blend";
import {
  findNextDeliveryDate,
  getOrderStatus,
  listDeliveryDates,
  type OrderStatus,
} from "@/domain/orders/deliveries";
import type { Order } from "@/domain/orders/order";
import { selectToday } from "@/store/clock/todaySlice";
import { findLiveRecord, listLiveRecords } from "@/store/records/collectionReducer";
import type { RootState } from "@/store/storeTypes";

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
export const selectOrderSummaries = createSelector([selectOrders, selectToday], (orders, today) =>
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

/** The number of deliveries in the seven days from today. */
export const selectDeliveriesDueThisWeek = createSelector([selectOrders, selectToday], (orders, today) =>
  sumBy(orders, (order) => listDeliveryDates(order, today, addDays(today, DAYS_PER_WEEK - 1)).length),
);
