import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { useOrderText } from "@/components/orders/useOrderText";
import { CapacityWarning } from "@/components/rack/CapacityWarning";
import type { Crop } from "@/domain/sowingPlan/crop";
import {
  selectCropsWithoutYield,
  selectDraftsThroughWeek,
  selectShortfalls,
  selectSowingPlan,
} from "@/store/sowingPlan/sowingPlanSelectors";

interface PlanNoticesProps {
  weekIndex: number;
  onEnterYields: (crops: readonly Crop[]) => void;
}

export function PlanNotices({ weekIndex, onEnterYields }: PlanNoticesProps): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { formatNames } = useOrderText();
  const crops = useAppSelector(selectCropsWithoutYield);
  const shortfalls = useAppSelector(selectShortfalls);
  const drafts = useAppSelector((state) => selectDraftsThroughWeek(state, weekIndex));
  const [incompleteOrder] = useAppSelector(selectSowingPlan).incompleteOrders;
  const [firstShortfall] = shortfalls;

  return (
    <>
      {crops.length > 0 && (
        <Banner
          tone="light"
          icon="scale"
          message={t("yield.banner", { names: formatNames(crops.map((crop) => crop.variety.name)) })}
          action={{ label: t("yield.enter"), onPress: () => onEnterYields(crops) }}
        />
      )}
      {firstShortfall && weekIndex === 0 && (
        <Banner
          tone="danger"
          message={t("shortfall.banner", {
            count: shortfalls.length,
            name: firstShortfall.crop.variety.name,
            date: formatDate(firstShortfall.deliveryDate),
          })}
        />
      )}
      {incompleteOrder && (
        <Banner
          tone="danger"
          message={t("plan.incomplete", { name: incompleteOrder.customerName })}
          action={{
            label: t("plan.openOrder"),
            onPress: () => navigation.navigate("OrderDetail", { orderId: incompleteOrder.id }),
          }}
        />
      )}
      <CapacityWarning plantings={drafts} />
    </>
  );
}
