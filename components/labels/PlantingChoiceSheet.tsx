import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { CheckboxRow } from "@/components/common/CheckboxRow";
import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { EmptyState } from "@/components/common/EmptyState";
import { SearchField } from "@/components/common/SearchField";
import { SearchResultList } from "@/components/common/SearchResultList";
import { Sheet } from "@/components/common/Sheet";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { PlantingSelection } from "@/components/labels/usePlantingSelection";
import { ProductPicture } from "@/components/orders/ProductPicture";
import type { Planting } from "@/domain/plantings/planting";
import { searchPlantings } from "@/domain/trays/plantingSearch";
import { joinDetails } from "@/i18n/joinDetails";

interface PlantingChoiceSheetProps {
  selection: PlantingSelection;
  onClose: () => void;
}

export function PlantingChoiceSheet({ selection, onClose }: PlantingChoiceSheetProps): ReactElement {
  const { t } = useTranslation(["labels", "steps", "common"]);
  const { formatDate } = useFormatters();
  const [query, setQuery] = useState("");
  const matches = searchPlantings(selection.candidates, query);

  function renderRow({ item: planting }: { item: Planting }): ReactElement {
    const details = joinDetails([
      formatDate(planting.plantDate),
      t("steps:trayCount", { count: planting.trayCount }),
      planting.trayLabel,
    ]);
    return (
      <CheckboxRow
        title={planting.varietySnapshot.name}
        subtitle={details}
        leading={<ProductPicture varietyId={planting.varietyId} />}
        isChecked={selection.selectedIds.has(planting.id)}
        onPress={() => selection.togglePlanting(planting)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t("plantings.label")}
      onClose={onClose}
      footer={<Button label={t("plantings.done", { count: selection.plantings.length })} onPress={onClose} />}
    >
      <SearchResultList
        searchKey={query}
        data={matches}
        keyExtractor={(planting) => planting.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="gap-1.5 pb-1">
            <SearchField label={t("plantings.search")} value={query} onChangeText={setQuery} />
            <ChipRow>
              <Chip label={t("plantings.thisWeek")} onPress={selection.selectThisWeek} />
              <Chip label={t("plantings.all")} onPress={() => selection.selectOnly(matches)} />
              <Chip label={t("plantings.none")} onPress={() => selection.selectOnly([])} />
            </ChipRow>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t("common:noMatch.title")}
            message={t("common:noMatch.message")}
          />
        }
      />
    </Sheet>
  );
}
