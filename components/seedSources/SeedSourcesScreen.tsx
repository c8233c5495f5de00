import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { SearchResultList } from "@/components/common/SearchResultList";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import type { ScreenProps } from "@/components/navigation/routes";
import { BundledSuppliers } from "@/components/seedSources/BundledSuppliers";
import { SeedSourceCard } from "@/components/seedSources/SeedSourceCard";
import { PLAN_WEEK_COUNT } from "@/domain/sowingPlan/sowingPlan";
import { selectMatchingSeedSources, selectSeedSources } from "@/store/seeds/seedSourceSelectors";
import { selectLowSeedCount } from "@/store/seeds/stockSelectors";

function ShoppingListCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("seedSources");
  const lowCount = useAppSelector(selectLowSeedCount);
  return (
    <Card padding="rows">
      <ListRow
        icon="cart-outline"
        tone={lowCount > 0 ? "light" : "accent"}
        title={t("shopping.title")}
        subtitle={
          lowCount > 0
            ? t("list.lowCount", { count: lowCount })
            : t("list.shoppingHint", { count: PLAN_WEEK_COUNT })
        }
        onPress={onPress}
      />
    </Card>
  );
}

export default function SeedSourcesScreen({ navigation }: ScreenProps<"SeedSources">): ReactElement {
  const { t } = useTranslation(["seedSources", "common"]);
  const [query, setQuery] = useState("");
  const hasSources = useAppSelector((state) => selectSeedSources(state).length > 0);
  const sources = useAppSelector((state) => selectMatchingSeedSources(state, query));
  const shoppingListCard = (
    <ShoppingListCard
      onPress={() => {
        navigation.navigate("ShoppingList");
      }}
    />
  );
  const addButton = (
    <Button
      label={t("addSource")}
      icon="plus"
      onPress={() => {
        navigation.navigate("SeedSourceEditor");
      }}
    />
  );

  if (!hasSources) {
    return (
      <Screen header={<Header title={t("title")} />} footer={addButton}>
        <EmptyState
          illustration={<SpotIllustration name="seeds" />}
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
        />
        {shoppingListCard}
        <BundledSuppliers />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={t("title")} />} footer={addButton} isScrollable={false}>
      <SearchResultList
        data={sources}
        keyExtractor={(source) => source.id}
        renderItem={({ item }) => <SeedSourceCard source={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SearchField label={t("list.search")} value={query} onChangeText={setQuery} />
            {query === "" && shoppingListCard}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<SpotIllustration name="search" />}
            title={t("common:noMatch.title")}
            message={t("common:noMatch.message")}
          />
        }
        ListFooterComponent={<View className="pb-6">{query === "" && <BundledSuppliers />}</View>}
      />
    </Screen>
  );
}
