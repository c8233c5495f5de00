import { addDays, getLaterDate, type LocalDate } from "@/domain/dates/localDate";
import { listDeliveryDates } from "@/domain/orders/deliveries";
import { listPortions } from "@/domain/orders/portions";
import { getEarliestDeliveryDate } from "@/domain/sowingPlan/crop";
import type { PlanInput } from "@/domain/sowingPlan/sowingPlan";

/** Returns, by delivery date, the customers who ordered a variety that can no longer be sown for that date. */
export function groupCustomersPastSowingDate({
  today,
  ordersById,
  blendsById,
  getCrop,
}: Pick<PlanInput, "today" | "ordersById" | "blendsById" | "getCrop">): Map<LocalDate, string[]> {
  const namesByDate = new Map<LocalDate, string[]>();
  for (const order of ordersById.values()) {
    const earliestDate = listPortions(order, blendsById)
      .flatMap(({ varietyId }) => getCrop(varietyId) ?? [])
      .map((crop) => getEarliestDeliveryDate(crop, today))
      .reduce(getLaterDate, today);
    for (const date of listDeliveryDates(order, today, addDays(earliestDate, -1))) {
      const names = namesByDate.get(date) ?? [];
      if (!names.includes(order.customerName)) namesByDate.set(date, [...names, order.customerName]);
    }
  }
  return namesByDate;
}
