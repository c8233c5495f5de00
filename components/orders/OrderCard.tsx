import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { ProductPicture } from "@/components/orders/ProductPicture";
import { useOrderText } from "@/components/orders/useOrderText";
import { selectToday } from "@/store/clock/todaySlice";
import { type OrderSummary, selectProductName } from "@/store/orders/orderSelectors";

function OrderStatusTag({ status, nextDeliveryDate }: OrderSummary): ReactElement {
  const { t } = useTranslation("orders");
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  if (status === "paused") return <Tag label={t("status.paused")} tone="light" icon="pause" />;
  if (status === "ended") return <Tag label={t("status.ended")} icon="flag-checkered" />;
  if (nextDeliveryDate === undefined) return <Tag label={t("coverage.skipped")} icon="debug-step-over" />;
  if (nextDeliveryDate === today) return <Tag label={t("status.today")} tone="accent" icon="truck-outline" />;
  return <Tag label={t("status.next", { date: formatShortDate(nextDeliveryDate) })} tone="presoak" />;
}

export function OrderCard({ summary }: { summary: OrderSummary }): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const { formatLineAmount, formatNames, formatSchedule } = useOrderText();
  const { order } = summary;
  const names = useAppSelector(
    (state) => order.lines.map((line) => selectProductName(state, line)),
    shallowEqual,
  );
  const lineTexts = order.lines.map(
    (line, index) => `${formatLineAmount(line)} ${names[index] ?? t("deletedProduct")}`,
  );
  const [firstLine] = order.lines;

  return (
    <Card
      padding="compact"
      className="mb-3 flex-row items-center gap-3"
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    >
      <ProductPicture
        varietyId={firstLine?.productKind === "variety" ? firstLine.productId : undefined}
        size={56}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold" className="shrink">
            {order.customerName}
          </AppText>
          <OrderStatusTag {...summary} />
        </View>
        <AppText variant="caption">{formatSchedule(order)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatNames(lineTexts)}
        </AppText>
      </View>
    </Card>
  );
}
