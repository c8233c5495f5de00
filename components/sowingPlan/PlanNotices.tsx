import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { useOrderText } from "@/components/orders/useOrderText";
import { CapacityWarning } from "@/components/rack/CapacityWarning";
import { OutdatedPackingBanner } from "@/components/sowingPlan/OutdatedPackingBanner";
import type { Crop } from "@/domain/sowingPlan/crop";
import {
  selectCropsWithoutYield,
  selectPlantingsThroughWeek,
  selectShortfalls,
  selectSowingPlan,
} from "@/store/sowingPlan/sowingPlanSelectors";

interface PlanNoticesProps {
  weekIndex: number;
  onEnterYields: (crops: readonly Crop[]) => void;
  onShowShortfalls: () => void;
}

export function PlanNotices({ weekIndex, onEnterYields, onShowShortfalls }: PlanNoticesProps): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { formatNames } = useOrderText();
  const crops = useAppSelector(selectCropsWithoutYield);
  const shortfalls = useAppSelector(selectShortfalls);
  const plantings = useAppSelector((state) => selectPlantingsThroughWeek(state, weekIndex));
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
          action={{ label: t("shortfall.show"), onPress: onShowShortfalls }}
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
      <OutdatedPackingBanner />
      <CapacityWarning plantings={plantings} />
    </>
  );
}
