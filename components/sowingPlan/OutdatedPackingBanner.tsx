import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { selectOutdatedRequirements } from "@/store/sowingPlan/sowingPlanSelectors";
import { updateAllocations } from "@/store/sowingPlan/sowingPlanThunks";

/** Renders nothing while the allocations agree with the orders. */
export function OutdatedPackingBanner(): ReactElement | null {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { formatDate } = useFormatters();
  const date = useAppSelector((state) => selectOutdatedRequirements(state)[0]?.deliveryDate);
  if (date === undefined) return null;
  return (
    <Banner
      tone="light"
      icon="package-variant-closed"
      message={t("packing.outdated", { date: formatDate(date) })}
      action={{
        label: t("packing.update"),
        onPress: () => showUndoToast(t("packing.updated"), dispatch(updateAllocations())),
      }}
    />
  );
}
