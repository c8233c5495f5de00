import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useAppNavigation } from "@/components/navigation/routes";
import { BlendList } from "@/components/orders/BlendList";
import { OrderList } from "@/components/orders/OrderList";

const VIEWS = ["orders", "blends"] as const;

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("orders");
  const isOrderView = view === "orders";
  const viewSwitch = (
    <SegmentedControl
      label={t("list.view")}
      options={VIEWS.map((value) => ({ value, label: t(`list.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("list.title")}
          action={
            <IconButton
              icon="calendar-arrow-left"
              label={t("list.openPlan")}
              onPress={() => navigation.navigate("SowingPlan")}
            />
          }
        />
      }
      footer={
        <Button
          icon="plus"
          label={t(isOrderView ? "list.newOrder" : "list.newBlend")}
          onPress={() => navigation.navigate(isOrderView ? "OrderEditor" : "BlendEditor")}
        />
      }
    >
      {isOrderView ? <OrderList header={viewSwitch} /> : <BlendList header={viewSwitch} />}
    </Screen>
  );
}
