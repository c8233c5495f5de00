import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getEarlierDate,
  type LocalDate,
} from "@/domain/dates/localDate";
import type { Order } from "@/domain/orders/order";

const INTERVAL_DAYS = { weekly: DAYS_PER_WEEK, biweekly: 2 * DAYS_PER_WEEK };
const LAST_SUPPORTED_DATE = "2999-12-31";

export type OrderStatus = "active" | "paused" | "ended";

/** Lists the order's dates from `startDate` through `endDate`, ignoring skips and a pause. */
export function listScheduledDates(
  order: Pick<Order, "firstDeliveryDate" | "frequency" | "endDate">,
  startDate: LocalDate,
  endDate: LocalDate = LAST_SUPPORTED_DATE,
  maxCount = Infinity,
): LocalDate[] {
  const { firstDeliveryDate, frequency } = order;
  const lastDate = getEarlierDate(order.endDate ?? endDate, endDate);
  if (frequency === "once") {
    return firstDeliveryDate >= startDate && firstDeliveryDate <= lastDate ? [firstDeliveryDate] : [];
  }
  const intervalDays = INTERVAL_DAYS[frequency];
  const elapsedDays = Math.max(countDaysBetween(firstDeliveryDate, startDate), 0);
  const dates: LocalDate[] = [];
  let date = addDays(firstDeliveryDate, Math.ceil(elapsedDays / intervalDays) * intervalDays);
  while (date <= lastDate && dates.length < maxCount) {
    dates.push(date);
    date = addDays(date, intervalDays);
  }
  return dates;
}

/** Lists the dates on which the order is really delivered. */
export function listDeliveryDates(order: Order, startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  if (order.isPaused || order.deleted) return [];
  return listScheduledDates(order, startDate, endDate).filter((date) => !order.skippedDates.includes(date));
}

export function findNextDeliveryDate(order: Order, today: LocalDate): LocalDate | undefined {
  if (order.isPaused) return undefined;
  return listScheduledDates(order, today, undefined, order.skippedDates.length + 1).find(
    (date) => !order.skippedDates.includes(date),
  );
}

export function getOrderStatus(order: Order, today: LocalDate): OrderStatus {
  if (listScheduledDates(order, today, undefined, 1).length === 0) return "ended";
  return order.isPaused ? "paused" : "active";
}

export function toggleSkippedDate(order: Order, date: LocalDate): Order {
  const otherDates = order.skippedDates.filter((skippedDate) => skippedDate !== date);
  return { ...order, skippedDates: order.skippedDates.includes(date) ? otherDates : [...otherDates, date] };
}
