import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useSeedText } from "@/components/seedSources/useSeedText";
import { formatSection, useShareLines } from "@/components/seedSources/useShareLines";
import type { Planting } from "@/domain/plantings/planting";
import type { LotBalance } from "@/domain/seeds/lotBalances";
import type { LotCustomer, LotTrace } from "@/domain/seeds/lotTrace";
import { joinDetails } from "@/i18n/joinDetails";
import { selectToday } from "@/store/clock/todaySlice";

interface LotReport {
  title: string;
  subtitle: string;
  varietyId: string | undefined;
  formatDeliveries: (customer: LotCustomer) => string;
  shareReport: () => void;
}

/** Without `lot`, whose purchase was deleted, the lot is described from its plantings. */
export function useLotReport(lot: LotBalance | undefined, trace: LotTrace): LotReport {
  const { t } = useTranslation("seedSources");
  const { formatDateWithYear } = useFormatters();
  const { formatLotName, formatVarietyName, formatLotBalance } = useSeedText();
  const shareLines = useShareLines();
  const today = useAppSelector(selectToday);
  const [latestPlanting] = trace.namedPlantings;
  const varietyId = lot?.source.varietyId ?? latestPlanting?.varietyId;
  const title = formatLotName(lot?.purchase.lotNumber ?? latestPlanting?.seedLot?.lotNumber ?? "");
  const subtitle = joinDetails([
    latestPlanting?.varietySnapshot.name ?? formatVarietyName(varietyId),
    lot?.source.supplierName,
  ]);

  function formatDeliveries({ deliveryCount, firstDate, lastDate }: LotCustomer): string {
    return t("lot.deliveries", {
      count: deliveryCount,
      firstDate: formatDateWithYear(firstDate),
      lastDate: formatDateWithYear(lastDate),
    });
  }

  function formatPlanting({
    plantDate,
    varietySnapshot,
    trayCount,
    trayLabel,
    harvests,
    allocations,
  }: Planting): string[] {
    const summary = t("lot.reportPlanting", {
      date: formatDateWithYear(plantDate),
      name: varietySnapshot.name,
      count: trayCount,
    });
    const cuts = harvests.map(({ date }) => t("lot.reportHarvest", { date: formatDateWithYear(date) }));
    return [
      `- ${joinDetails([summary, trayLabel, ...cuts])}`,
      ...allocations.map(
        ({ customerName, deliveryDate }) =>
          `    ${t("lot.reportAllocation", { name: customerName, date: formatDateWithYear(deliveryDate) })}`,
      ),
    ];
  }

  function shareReport(): void {
    // The price stays out: the report goes to customers and inspectors.
    const purchaseLines = lot
      ? [
          joinDetails([
            t("purchase.bought", { date: formatDateWithYear(lot.purchase.date) }),
            formatLotBalance(lot),
          ]),
        ]
      : [];
    shareLines(t("lot.reportFileName"), [
      t("lot.reportTitle", { date: formatDateWithYear(today) }),
      joinDetails([title, subtitle]),
      ...purchaseLines,
      ...formatSection(
        t("lot.customers"),
        trace.customers.map((customer) => `- ${joinDetails([customer.name, formatDeliveries(customer)])}`),
      ),
      ...formatSection(t("lot.plantings"), trace.namedPlantings.flatMap(formatPlanting)),
      ...formatSection(t("lot.inferred"), trace.inferredPlantings.flatMap(formatPlanting)),
    ]);
  }

  return { title, subtitle, varietyId, formatDeliveries, shareReport };
}
