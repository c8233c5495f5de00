import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import type { IconName } from "@/components/common/Icon";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useOrderText } from "@/components/orders/useOrderText";
import { useSaveOrder } from "@/components/orders/useSaveOrder";
import type { Tone } from "@/components/theme/colors";
import { toggleSkippedDate } from "@/domain/orders/deliveries";
import type { Order } from "@/domain/orders/order";
import type { UpcomingDelivery } from "@/domain/sowingPlan/deliveryCoverage";
import { selectUpcomingDeliveries } from "@/store/orders/orderSelectors";

const STATUS_STYLES: Record<UpcomingDelivery["status"], { tone: Tone; icon: IconName }> = {
  skipped: { tone: "neutral", icon: "debug-step-over" },
  paused: { tone: "neutral", icon: "pause" },
  tooSoon: { tone: "danger", icon: "clock-alert-outline" },
  short: { tone: "danger", icon: "alert-circle-outline" },
  toSow: { tone: "presoak", icon: "seed-outline" },
  covered: { tone: "accent", icon: "check" },
  unplanned: { tone: "neutral", icon: "calendar-blank-outline" },
};

function DeliveryRow({ order, delivery }: { order: Order; delivery: UpcomingDelivery }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate } = useFormatters();
  const { formatNames } = useOrderText();
  const saveOrder = useSaveOrder();
  const { status, varietyNames } = delivery;
  const date = formatDate(delivery.date);
  const isSkipped = status === "skipped";

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
      <View className="shrink gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText weight="semibold">{date}</AppText>
          <Tag label={t(`coverage.${status}`)} {...STATUS_STYLES[status]} />
        </View>
        {STATUS_STYLES[status].tone === "danger" && (
          <AppText variant="caption" color="textMuted">
            {formatNames(varietyNames)}
          </AppText>
        )}
      </View>
      <Button
        variant="text"
        label={t(isSkipped ? "detail.unskip" : "detail.skip")}
        accessibilityLabel={t(isSkipped ? "detail.unskipLabel" : "detail.skipLabel", { date })}
        onPress={() =>
          saveOrder(
            toggleSkippedDate(order, delivery.date),
            t(isSkipped ? "detail.unskipped" : "detail.skipped", { date }),
          )
        }
      />
    </View>
  );
}

export function UpcomingDeliveries({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation("orders");
  const deliveries = useAppSelector((state) => selectUpcomingDeliveries(state, order));
  if (deliveries.length === 0) return null;
  return (
    <Section title={t("detail.deliveries")}>
      <Card padding="rows">
        {deliveries.map((delivery, index) => (
          <Fragment key={delivery.date}>
            {index > 0 && <Divider />}
            <DeliveryRow order={order} delivery={delivery} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
