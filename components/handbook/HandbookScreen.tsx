import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { SearchResultList } from "@/components/common/SearchResultList";
import { TabHeader } from "@/components/common/TabHeader";
import { useAnnouncement } from "@/components/common/useAnnouncement";
import { HandbookFilterChips } from "@/components/handbook/HandbookFilterChips";
import { HandbookOptionsButton } from "@/components/handbook/HandbookOptionsButton";
import { VarietyRow } from "@/components/handbook/VarietyRow";
import { useDebouncedValue } from "@/components/hooks/useDebouncedValue";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";
import { useAppearance } from "@/components/theme/useAppearance";
import {
  type HandbookSort,
  hasActiveFilter,
  listHandbookVarieties,
  NO_FILTERS,
} from "@/domain/varieties/handbookFilter";
import type { Variety } from "@/domain/varieties/variety";
import { selectVarietySearchIndex } from "@/store/varieties/varietySearchSelectors";

function renderVariety({ item }: { item: Variety }): ReactElement {
  return <VarietyRow variety={item} />;
}

export default function HandbookScreen(): ReactElement {
  const { t } = useTranslation("handbook");
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const index = useAppSelector(selectVarietySearchIndex);
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<HandbookSort>("name");
  const query = useDebouncedValue(searchText.trim());
  const varieties = useMemo(
    () => listHandbookVarieties(index, { query, filters, sort }),
    [index, query, filters, sort],
  );
  const isFiltered = hasActiveFilter(filters);
  const isNarrowed = isFiltered || query !== "";
  const caption = isNarrowed
    ? t("list.matchCount", { count: varieties.length, totalCount: index.length })
    : t("list.caption", { count: index.length });
  useAnnouncement(isNarrowed ? caption : undefined);

  const listHeader = (
    <View className="gap-1.5 pb-2.5">
      <HandbookFilterChips filters={filters} onChange={setFilters} />
      {!isNarrowed && (
        <Card padding="rows">
          <ListRow
            icon="book-open-page-variant"
            title={t("list.guideTitle")}
            subtitle={isLargeText ? undefined : t("list.guideSubtitle")}
            onPress={() => {
              navigation.navigate("Guide");
            }}
          />
        </Card>
      )}
    </View>
  );

  const noMatch = (
    <View className="pb-4">
      <EmptyState
        illustration={<SpotIllustration name="search" />}
        title={query === "" ? t("noMatch.title") : t("noMatch.titleWithQuery", { query })}
        message={t(isFiltered ? "noMatch.filteredMessage" : "noMatch.message")}
        action={{
          label: t("addPlant"),
          accessibilityLabel: query === "" ? undefined : t("noMatch.addNamed", { query }),
          icon: "plus",
          onPress: () => {
            navigation.navigate("VarietyEditor", { name: query });
          },
        }}
      />
      {isFiltered && (
        <Button
          variant="text"
          label={t("noMatch.clearFilters")}
          onPress={() => {
            setFilters(NO_FILTERS);
          }}
        />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={
        <TabHeader
          title={t("title")}
          caption={sort === "name" ? caption : t("list.fastestFirst", { caption })}
          action={
            <IconButton
              icon="plus"
              variant="primary"
              label={t("addPlant")}
              onPress={() => {
                navigation.navigate("VarietyEditor");
              }}
            />
          }
        />
      }
    >
      <View className="flex-row items-center gap-2 px-5 pb-1.5 pt-1">
        <View className="flex-1">
          <SearchField label={t("list.search")} value={searchText} onChangeText={setSearchText} />
        </View>
        <HandbookOptionsButton
          sort={sort}
          onSortChange={setSort}
          filters={filters}
          onFiltersChange={setFilters}
          resultCount={varieties.length}
        />
      </View>
      <SearchResultList
        searchKey={JSON.stringify([query, filters, sort])}
        data={varieties}
        renderItem={renderVariety}
        keyExtractor={(variety) => variety.id}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={noMatch}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 12 }}
      />
    </Screen>
  );
}
