import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { SearchSheet } from "@/components/common/SearchSheet";
import { useAppSelector } from "@/components/hooks/useStore";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { useAppNavigation } from "@/components/navigation/routes";
import { sortRecentFirst } from "@/domain/newPlanting/recentVarieties";
import { formatHarvestDayRange } from "@/domain/varieties/stageDurations";
import type { Variety } from "@/domain/varieties/variety";
import { searchVarieties } from "@/domain/varieties/varietySearch";
import { joinDetails } from "@/i18n/joinDetails";
import { selectRecentVarietyIds } from "@/store/newPlanting/recentVarietySelectors";
import type { RootState } from "@/store/storeTypes";
import { selectVarietySearchIndex } from "@/store/varieties/varietySearchSelectors";
import { selectVarieties } from "@/store/varieties/varietySelectors";

interface VarietySheetProps {
  isOpen: boolean;
  selectedVarietyId?: string | null;
  /** Called after `onClose`. */
  onSelect: (varietyId: string, variety: Variety) => void;
  onClose: () => void;
}

function OpenVarietySheet({ selectedVarietyId, onSelect, onClose }: VarietySheetProps): ReactElement {
  const { t } = useTranslation(["newPlanting", "steps"]);
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const searchIndex = useAppSelector(selectVarietySearchIndex);
  const recentIds = useAppSelector(selectRecentVarietyIds);

  /** Opens the editor, and selects the variety that it adds once this screen has the focus again. */
  function addVariety(name: string): void {
    const previousIds = new Set(selectVarieties(store.getState()).map((variety) => variety.id));
    const removeListener = navigation.addListener("focus", () => {
      removeListener();
      const addedVariety = selectVarieties(store.getState()).find((variety) => !previousIds.has(variety.id));
      if (addedVariety) onSelect(addedVariety.id, addedVariety);
    });
    onClose();
    navigation.navigate("VarietyEditor", { name });
  }

  function describeVariety(variety: Variety): string {
    return joinDetails([
      t("steps:dayRange", { range: formatHarvestDayRange(variety) }),
      variety.presoakHours > 0 && t("varietySheet.presoak", { hours: variety.presoakHours }),
      recentIds.includes(variety.id) && t("varietySheet.recent"),
    ]);
  }

  return (
    <SearchSheet
      isOpen
      title={t("varietySheet.title")}
      onClose={onClose}
      searchLabel={t("varietySheet.search")}
      searchItems={(query) =>
        sortRecentFirst(searchVarieties(searchIndex, query), query.trim() === "" ? recentIds : [])
      }
      getItemKey={(variety) => variety.id}
      renderItem={(variety) => (
        <ListRow
          title={variety.name}
          subtitle={describeVariety(variety)}
          leading={<VarietyThumbnail illustration={variety.illustration} size={48} />}
          trailing={variety.id === selectedVarietyId && <Icon name="check-circle" color="accent" />}
          onPress={() => {
            onClose();
            onSelect(variety.id, variety);
          }}
        />
      )}
      noMatchMessage={t("varietySheet.noMatch")}
      getNoMatchAction={(query) => ({
        label: t("varietySheet.addPlant"),
        variant: "secondary",
        icon: "plus",
        onPress: () => addVariety(query.trim()),
      })}
    />
  );
}

/** A searchable list of every variety, recently planted first. While closed, it runs no selector. */
export function VarietySheet(props: VarietySheetProps): ReactElement | null {
  return props.isOpen ? <OpenVarietySheet {...props} /> : null;
}
