import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { useAppNavigation } from "@/components/navigation/routes";
import { useOrderText } from "@/components/orders/useOrderText";
import { CropSummary } from "@/components/sowingPlan/CropSummary";
import { getSchedule } from "@/domain/plantings/schedule";
import { isUnsown } from "@/domain/plantings/status";
import type { Stock } from "@/domain/sowingPlan/stock";
import { findMissedDeliveryDate, removeSpareTrays } from "@/domain/sowingPlan/spareTrays";
import { selectToday } from "@/store/clock/todaySlice";
import { dropSurplusTrays } from "@/store/sowingPlan/sowingPlanThunks";

export function SurplusCard({ surplus }: { surplus: Stock }): ReactElement {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const { formatDate, formatDateRange, formatNumber } = useFormatters();
  const { formatTrays } = useOrderText();
  const { planting } = surplus;
  const canChange = isUnsown(planting, useAppSelector(selectToday));
  const { harvestStart, harvestEnd } = getSchedule(planting).dates;
  const missedDate = findMissedDeliveryDate(surplus);
  const reduced = removeSpareTrays(surplus);
  const amount = t("surplus.amount", {
    spare: formatNumber(surplus.trayCount),
    trays: formatTrays(planting.trayCount),
  });

  function dropTrays(): void {
    showUndoToast(
      t(reduced.deleted ? "surplus.dropped" : "surplus.shrunk"),
      dispatch(dropSurplusTrays([planting.id])),
      "warning",
    );
  }

  return (
    <Card padding="compact" className="mb-3 gap-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate("PlantingDetail", { plantingId: planting.id })}
        className="active:opacity-60"
      >
        <CropSummary
          varietyId={planting.varietyId}
          name={planting.varietySnapshot.name}
          figure={<Tag label={amount} tone="presoak" />}
          subtitle={
            canChange
              ? t("surplus.unsown", { date: formatDate(planting.plantDate) })
              : t("surplus.sown", { range: formatDateRange(harvestStart, harvestEnd) })
          }
        >
          <AppText variant="caption" color="textMuted">
            {missedDate === undefined
              ? t("surplus.unneeded")
              : t("surplus.missed", { date: formatDate(missedDate) })}
          </AppText>
        </CropSummary>
      </Pressable>
      {canChange && (
        <Button
          variant="secondary"
          isCompact
          label={
            reduced.deleted
              ? t("surplus.drop")
              : t("surplus.shrink", { trays: formatTrays(reduced.trayCount) })
          }
          onPress={dropTrays}
        />
      )}
    </Card>
  );
}
