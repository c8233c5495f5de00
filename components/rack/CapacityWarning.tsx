import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import type { Planting } from "@/domain/plantings/planting";
import type { RackDay } from "@/domain/rack/rackUsage";
import { selectFirstDayOverCapacity, selectRackSlotCount } from "@/store/rack/rackSelectors";

export function OverCapacityBanner({ day }: { day: RackDay }): ReactElement {
  const { t } = useTranslation("rack");
  const { formatDate, formatNumber } = useFormatters();
  const slotCount = useAppSelector(selectRackSlotCount) ?? 0;
  return (
    <Banner
      tone="light"
      icon="alert-outline"
      title={t("warning.title", { date: formatDate(day.date) })}
      message={t("warning.message", {
        needed: formatNumber(day.usedSlotCount),
        available: formatNumber(slotCount),
      })}
    />
  );
}

/** Names the first day that the unsaved `plantings` put over the rack's capacity, if there is one. */
export function CapacityWarning({ plantings }: { plantings: readonly Planting[] }): ReactElement | null {
  const day = useAppSelector((state) => selectFirstDayOverCapacity(state, plantings));
  return day ? <OverCapacityBanner day={day} /> : null;
}
