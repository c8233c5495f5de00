import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { HeroCard } from "@/components/common/HeroCard";
import { IconButton } from "@/components/common/IconButton";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import type { ScreenProps } from "@/components/navigation/routes";
import { OrderActions } from "@/components/orders/OrderActions";
import { ProductPicture } from "@/components/orders/ProductPicture";
import { UpcomingDeliveries } from "@/components/orders/UpcomingDeliveries";
import { useOrderText } from "@/components/orders/useOrderText";
import { getNameVariant } from "@/components/theme/getNameVariant";
import { getOrderStatus } from "@/domain/orders/deliveries";
import type { Order, OrderLine } from "@/domain/orders/order";
import { joinDetails } from "@/i18n/joinDetails";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOrderById, selectProductName } from "@/store/orders/orderSelectors";

function OrderHero({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate } = useFormatters();
  const { formatSchedule } = useOrderText();
  const status = getOrderStatus(order, useAppSelector(selectToday));
  const facts = [
    formatSchedule(order),
    status !== "active" && t(`status.${status}`),
    status !== "ended" && order.endDate && t("detail.lastDelivery", { date: formatDate(order.endDate) }),
  ];
  return (
    <HeroCard className="gap-1">
      <AppText variant={getNameVariant(order.customerName)} weight="bold" color="onHero" isHeading>
        {order.customerName}
      </AppText>
      <AppText color="onHero">{joinDetails(facts)}</AppText>
      {order.notes !== "" && (
        <AppText variant="caption" color="onHero">
          {order.notes}
        </AppText>
      )}
    </HeroCard>
  );
}

function OrderLineRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatLineAmount } = useOrderText();
  const name = useAppSelector((state) => selectProductName(state, line));
  return (
    <ListRow
      title={name ?? t("deletedProduct")}
      value={formatLineAmount(line)}
      leading={
        <ProductPicture varietyId={line.productKind === "variety" ? line.productId : undefined} size={38} />
      }
    />
  );
}

export default function OrderDetailScreen({ navigation, route }: ScreenProps<"OrderDetail">): ReactElement {
  const { t } = useTranslation("orders");
  const { orderId } = route.params;
  const order = useAppSelector((state) => selectOrderById(state, orderId));
  const editButton = order && (
    <IconButton
      icon="pencil-outline"
      label={t("detail.edit")}
      onPress={() => navigation.navigate("OrderEditor", { orderId })}
    />
  );

  return (
    <Screen header={<Header title={t("detail.title")} action={editButton} />}>
      {order ? (
        <>
          <OrderHero order={order} />
          <Section title={t("detail.eachDelivery")}>
            <Card padding="rows">
              {order.lines.map((line, index) => (
                <OrderLineRow key={index} line={line} />
              ))}
            </Card>
          </Section>
          <UpcomingDeliveries order={order} />
          <OrderActions order={order} />
        </>
      ) : (
        <EmptyState
          illustration={<SpotIllustration name="warning" />}
          title={t("detail.missingTitle")}
          message={t("detail.missingMessage")}
        />
      )}
    </Screen>
  );
}
