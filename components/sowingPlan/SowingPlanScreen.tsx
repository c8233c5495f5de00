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
import type { Stock } from "@/domain/sowingPlan/stock";
import { selectOrders } from "@/store/orders/orderSelectors";
import {
  selectPlanWeeks,
  selectSurpluses,
  selectUnsownSurpluses,
} from "@/store/sowingPlan/sowingPlanSelectors";
import { createWeekPlantings, dropSurplusTrays } from "@/store/sowingPlan/sowingPlanThunks";

function CreatePlantingsButton({ week, weekIndex }: { week: PlanWeek; weekIndex: number }): ReactElement {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const count = week.plantingCount;

  function acceptWeek(): void {
    const receipt = dispatch(createWeekPlantings(weekIndex));
    if (receipt.length === 0) return;
    showUndoToast(t("plan.created", { count }), receipt);
  }

  return (
    <Button
      label={count > 0 ? t("plan.create", { count }) : t("plan.nothingToCreate")}
      isDisabled={count === 0}
      onPress={acceptWeek}
    />
  );
}

function DropSurplusButton({ surpluses }: { surpluses: readonly Stock[] }): ReactElement {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();

  function dropAllTrays(): void {
    const receipt = dispatch(dropSurplusTrays(surpluses.map(({ planting }) => planting.id)));
    showUndoToast(t("surplus.droppedAll"), receipt, "warning");
  }

  return <Button label={t("surplus.dropAll")} onPress={dropAllTrays} />;
}

export default function SowingPlanScreen(): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const [view, setView] = useState<PlanView>("sowing");
  const [weekIndex, setWeekIndex] = useState(0);
  const [isMarginOpen, setIsMarginOpen] = useState(false);
  const week = useAppSelector(selectPlanWeeks)[weekIndex];
  const unsownSurpluses = useAppSelector(selectUnsownSurpluses);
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

  const footers = {
    sowing: <CreatePlantingsButton week={week} weekIndex={weekIndex} />,
    shortfall: null,
    surplus: unsownSurpluses.length > 1 && <DropSurplusButton surpluses={unsownSurpluses} />,
  };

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
      footer={footers[view]}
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
