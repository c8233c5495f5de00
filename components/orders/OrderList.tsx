import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { EmptyState } from "@/components/common/EmptyState";
import { SearchField } from "@/components/common/SearchField";
import { SearchResultList } from "@/components/common/SearchResultList";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { OrderCard } from "@/components/orders/OrderCard";
import { OutdatedPackingBanner } from "@/components/sowingPlan/OutdatedPackingBanner";
import { selectWeekDeliveryCount, selectMatchingOrders, selectOrders } from "@/store/orders/orderSelectors";

const MIN_SEARCHABLE_ORDER_COUNT = 7;

export function OrderList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const [query, setQuery] = useState("");
  const orderCount = useAppSelector((state) => selectOrders(state).length);
  const summaries = useAppSelector((state) => selectMatchingOrders(state, query));
  const dueCount = useAppSelector(selectWeekDeliveryCount);

  return (
    <SearchResultList
      data={summaries}
      keyExtractor={(summary) => summary.order.id}
      renderItem={({ item }) => <OrderCard summary={item} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          <OutdatedPackingBanner />
          {(orderCount >= MIN_SEARCHABLE_ORDER_COUNT || query !== "") && (
            <SearchField label={t("list.search")} value={query} onChangeText={setQuery} />
          )}
          {orderCount > 0 && query === "" && (
            <AppText weight="semibold">{t("list.due", { count: dueCount })}</AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<SpotIllustration name={orderCount === 0 ? "orders" : "search"} />}
          title={t(orderCount === 0 ? "list.emptyTitle" : "common:noMatch.title")}
          message={t(orderCount === 0 ? "list.emptyMessage" : "common:noMatch.message")}
        />
      }
    />
  );
}
