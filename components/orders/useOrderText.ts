import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import { FLOAT_TOLERANCE } from "@/domain/numbers/roundUp";
import type { Order, OrderLine } from "@/domain/orders/order";
import type { Requirement } from "@/domain/sowingPlan/requirement";
import type { Amount } from "@/domain/sowingPlan/supply";

const MAX_LISTED_NAME_COUNT = 3;

interface OrderText {
  formatTrays: (trayCount: number) => string;
  /** "1.2 kg", "3 trays" or "1.2 kg + 3 trays" */
  formatAmount: (amount: Amount) => string;
  formatLineAmount: (line: OrderLine) => string;
  formatSchedule: (order: Pick<Order, "frequency" | "firstDeliveryDate">) => string;
  /** "A, B, C and 4 more" */
  formatNames: (names: readonly string[]) => string;
  /** "1.2 kg for Wed, Sep 16: Harbor Bistro" */
  formatDelivery: (requirement: Requirement) => string;
}

export function useOrderText(): OrderText {
  const { t } = useTranslation("orders");
  const { formatDate, formatNumber, formatWeekday, formatWeight } = useFormatters();

  function formatTrays(count: number): string {
    return t("trays", { count, amount: formatNumber(count, 2) });
  }

  function formatAmount({ grams, trayCount }: Amount): string {
    if (trayCount <= FLOAT_TOLERANCE) return formatWeight(grams);
    if (grams <= FLOAT_TOLERANCE) return formatTrays(trayCount);
    return t("amountPair", { first: formatWeight(grams), second: formatTrays(trayCount) });
  }

  function formatNames(allNames: readonly string[]): string {
    const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
    const count = allNames.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t("moreNames", { names, count }) : names;
  }

  return {
    formatTrays,
    formatAmount,
    formatNames,
    formatLineAmount: ({ unit, amount }) => (unit === "grams" ? formatWeight(amount) : formatTrays(amount)),
    formatSchedule: ({ frequency, firstDeliveryDate }) =>
      t(`schedule.${frequency}`, {
        date: formatDate(firstDeliveryDate),
        weekday: formatWeekday(firstDeliveryDate, "long"),
      }),
    formatDelivery: ({ demand, deliveryDate }) =>
      t("sowing.delivery", {
        amount: formatAmount(demand),
        date: formatDate(deliveryDate),
        names: formatNames(demand.portions.map((portion) => portion.customerName)),
      }),
  };
}
