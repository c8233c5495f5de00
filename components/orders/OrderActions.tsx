import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { useSaveOrder } from "@/components/orders/useSaveOrder";
import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { getOrderStatus } from "@/domain/orders/deliveries";
import type { Order } from "@/domain/orders/order";
import { selectToday } from "@/store/clock/todaySlice";
import { selectUpcomingDeliveries } from "@/store/orders/orderSelectors";

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const saveOrder = useSaveOrder();
  const today = useAppSelector(selectToday);
  const deliveries = useAppSelector((state) => selectUpcomingDeliveries(state, order));
  const [overlay, setOverlay] = useState<"end" | "delete" | null>(null);
  const isRunning = getOrderStatus(order, today) !== "ended";
  const isRecurring = order.frequency !== "once";

  function endOrder(endDate: LocalDate): void {
    saveOrder({ ...order, endDate }, t("detail.ended"));
  }

  function togglePause(): void {
    saveOrder(
      { ...order, isPaused: !order.isPaused },
      t(order.isPaused ? "detail.resumed" : "detail.paused"),
    );
  }

  function deleteOrder(): void {
    navigation.goBack();
    saveOrder({ ...order, deleted: true }, t("detail.deleted"));
  }

  return (
    <Card padding="rows">
      {isRunning && (isRecurring || order.isPaused) && (
        <ListRow
          icon={order.isPaused ? "play" : "pause"}
          tone="light"
          title={t(order.isPaused ? "detail.resume" : "detail.pause")}
          subtitle={t("detail.pauseHint")}
          hasChevron={false}
          onPress={togglePause}
        />
      )}
      {isRunning && isRecurring && (
        <ListRow
          icon="flag-checkered"
          tone="neutral"
          title={t("detail.end")}
          subtitle={t("detail.endHint")}
          onPress={() => setOverlay("end")}
        />
      )}
      {order.endDate !== undefined && (
        <ListRow
          icon="restart"
          title={t("detail.restart")}
          hasChevron={false}
          onPress={() => saveOrder({ ...order, endDate: undefined }, t("detail.resumed"))}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t("detail.delete")}
        hasChevron={false}
        onPress={() => setOverlay("delete")}
      />
      <ActionSheet
        isOpen={overlay === "end"}
        title={t("detail.end")}
        onClose={() => setOverlay(null)}
        actions={[
          { label: t("detail.endNow"), icon: "flag-checkered", onPress: () => endOrder(addDays(today, -1)) },
          ...deliveries.map(({ date }) => ({
            label: t("detail.endAfter", { date: formatDate(date) }),
            icon: "truck-outline" as const,
            onPress: () => endOrder(date),
          })),
        ]}
      />
      <ConfirmDialog
        isOpen={overlay === "delete"}
        isDestructive
        title={t("detail.deleteTitle")}
        message={t("detail.deleteMessage", { name: order.customerName })}
        confirmLabel={t("common:delete")}
        onConfirm={deleteOrder}
        onClose={() => setOverlay(null)}
      />
    </Card>
  );
}
