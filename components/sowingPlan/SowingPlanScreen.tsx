import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";
import { MarginSheet } from "@/components/sowingPlan/MarginSheet";
import { PlanList, type PlanView } from "@/components/sowingPlan/PlanList";
import type { PlanWeek } from "@/domain/sowingPlan/planWeek";
import { offerNotificationsAfterSave } from "@/store/notifications/permissionThunks";
import { selectOrders } from "@/store/orders/orderSelectors";
import { selectPlanWeeks, selectSurpluses } from "@/store/sowingPlan/sowingPlanSelectors";
import { createWeekPlantings } from "@/store/sowingPlan/sowingPlanThunks";

function CreatePlantingsButton({ week, weekIndex }: { week: PlanWeek; weekIndex: number }): ReactElement {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const count = week.plantingCount;
  const needsAllocation = week.unallocated.length > 0;
  const idleLabel = t(needsAllocation ? "plan.updatePacking" : "plan.nothingToCreate");

  function acceptWeek(): void {
    const receipt = dispatch(createWeekPlantings(weekIndex));
    if (receipt.length === 0) return;
    showUndoToast(count > 0 ? t("plan.created", { count }) : t("plan.packingUpdated"), receipt);
    if (count > 0) void dispatch(offerNotificationsAfterSave());
  }

  return (
    <Button
      label={count > 0 ? t("plan.create", { count }) : idleLabel}
      isDisabled={count === 0 && !needsAllocation}
      onPress={acceptWeek}
    />
  );
}

export default function SowingPlanScreen(): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const [view, setView] = useState<PlanView>("sowing");
  const [weekIndex, setWeekIndex] = useState(0);
  const [isMarginOpen, setIsMarginOpen] = useState(false);
  const week = useAppSelector(selectPlanWeeks)[weekIndex];
  const isEmpty = useAppSelector((state) => selectOrders(state).length + selectSurpluses(state).length === 0);

  if (isEmpty || week === undefined) {
    return (
      <Screen
        header={<Header title={t("plan.title")} />}
        footer={
          <Button icon="plus" label={t("list.newOrder")} onPress={() => navigation.navigate("OrderEditor")} />
        }
      >
        <EmptyState
          illustration={<SpotIllustration name="orders" />}
          title={t("plan.emptyTitle")}
          message={t("plan.emptyMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("plan.title")}
          action={
            <IconButton
              icon="percent-outline"
              label={t("margin.title")}
              onPress={() => setIsMarginOpen(true)}
            />
          }
        />
      }
      footer={view === "sowing" && <CreatePlantingsButton week={week} weekIndex={weekIndex} />}
    >
      <PlanList
        view={view}
        week={week}
        weekIndex={weekIndex}
        onChangeView={setView}
        onChangeWeek={setWeekIndex}
      />
      {isMarginOpen && <MarginSheet onClose={() => setIsMarginOpen(false)} />}
    </Screen>
  );
}
