import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { SearchField } from "@/components/common/SearchField";
import { SearchResultList } from "@/components/common/SearchResultList";
import { TabHeader } from "@/components/common/TabHeader";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { useAppearance } from "@/components/theme/useAppearance";
import { PlantingCard } from "@/components/trays/PlantingCard";
import { EmptyGroup, NoMatch } from "@/components/trays/TrayListEmptyState";
import type { Planting } from "@/domain/plantings/planting";
import { TRAY_GROUPS, type TrayGroup } from "@/domain/trays/trayGroups";
import { selectHasPlantings } from "@/store/calendar/calendarSelectors";
import { selectGroupTotals, selectTrayList } from "@/store/trays/traySelectors";

function renderRow({ item }: { item: Planting }): ReactElement {
  return (
    <View className="px-5 pb-2.5">
      <PlantingCard planting={item} />
    </View>
  );
}

export default function TraysScreen(): ReactElement {
  const { t } = useTranslation(["plantings", "steps"]);
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const [group, setGroup] = useState<TrayGroup>("growing");
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());
  const hasPlantings = useAppSelector(selectHasPlantings);
  const plantings = useAppSelector((state) => selectTrayList(state, group, query));
  const { trayCount, plantingCount } = useAppSelector((state) => selectGroupTotals(state, group));

  function openNewPlanting(): void {
    navigation.navigate("NewPlanting");
  }

  const summary = t("trays.summary", {
    trays: t("steps:trayCount", { count: trayCount }),
    plantings: t("trays.plantingCount", { count: plantingCount }),
  });
  const filters = !hasPlantings ? null : (
    <View className="gap-1.5 px-5 pb-2 pt-1">
      <SearchField label={t("trays.search")} value={searchText} onChangeText={setSearchText} />
      <ChipRow label={t("trays.filter")}>
        {TRAY_GROUPS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`trays.group.${option}`)}
            isSelected={option === group}
            onPress={() => {
              setGroup(option);
            }}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={
        <TabHeader
          title={t("trays.title")}
          caption={plantingCount > 0 ? summary : t("trays.emptySummary")}
          action={
            <IconButton
              icon="plus"
              variant="primary"
              label={t("trays.newPlanting")}
              onPress={openNewPlanting}
            />
          }
        />
      }
    >
      {/* With large text, pinned filters would leave no room for a row. */}
      {!isLargeText && filters}
      <SearchResultList
        searchKey={`${group}:${query}`}
        data={plantings}
        keyExtractor={(planting) => planting.id}
        renderItem={renderRow}
        ListHeaderComponent={isLargeText ? filters : null}
        ListEmptyComponent={
          <View className="px-5">
            {query === "" ? (
              <EmptyGroup group={group} onPlant={openNewPlanting} />
            ) : (
              <NoMatch query={query} onSelectGroup={setGroup} />
            )}
          </View>
        }
      />
    </Screen>
  );
}
