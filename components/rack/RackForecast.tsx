import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BarChart, type ChartBar } from "@/components/charts/BarChart";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Disclosure } from "@/components/common/Disclosure";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { OverCapacityBanner } from "@/components/rack/CapacityWarning";
import { findPeakDay, isOverCapacity, type RackDay } from "@/domain/rack/rackUsage";

const CHART_HEIGHT = 150;

interface RackForecastProps {
  days: readonly RackDay[];
  slotCount: number | null;
}

export function RackForecast({ days, slotCount }: RackForecastProps): ReactElement {
  const { t } = useTranslation("rack");
  const { formatDate, formatShortDate, formatNumber } = useFormatters();
  const peakDay = findPeakDay(days);
  const firstDayOverCapacity = days.find((day) => isOverCapacity(day, slotCount));
  const limit =
    slotCount === null
      ? undefined
      : { value: slotCount, label: t("limit", { amount: formatNumber(slotCount) }) };

  function formatUsage(day: RackDay): string {
    const slots = t("slotCount", { count: day.usedSlotCount });
    return isOverCapacity(day, slotCount) ? t("overCapacity", { slots }) : slots;
  }

  function createBar(day: RackDay, index: number): ChartBar {
    const bar = { label: formatShortDate(day.date), value: day.usedSlotCount, valueText: formatUsage(day) };
    if (isOverCapacity(day, slotCount)) return { ...bar, emphasis: "danger" };
    return index === 0 ? { ...bar, emphasis: "highlight" } : bar;
  }

  return (
    <>
      {firstDayOverCapacity && <OverCapacityBanner day={firstDayOverCapacity} />}
      <Card className="gap-1">
        <AppText weight="semibold" isHeading>
          {t("chartTitle")}
        </AppText>
        <AppText variant="caption" color="textMuted" className="pb-2">
          {peakDay.usedSlotCount === 0
            ? t("noTrays")
            : t("peak", { date: formatDate(peakDay.date), slots: formatUsage(peakDay) })}
        </AppText>
        <BarChart title={t("chartTitle")} bars={days.map(createBar)} limit={limit} height={CHART_HEIGHT} />
        {limit && (
          <AppText variant="caption" color="textMuted">
            {limit.label}
          </AppText>
        )}
      </Card>
      <Card padding="rows">
        <Disclosure title={t("dayByDay")} icon="format-list-bulleted">
          {days.map((day) => (
            <ListRow
              key={day.date}
              title={formatDate(day.date)}
              value={formatUsage(day)}
              tone={isOverCapacity(day, slotCount) ? "danger" : undefined}
            />
          ))}
        </Disclosure>
      </Card>
    </>
  );
}
