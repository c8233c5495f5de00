import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { Disclosure } from "@/components/common/Disclosure";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { useAppearance } from "@/components/theme/useAppearance";
import { type HandbookFilters, type HandbookSort, hasActiveFilter } from "@/domain/varieties/handbookFilter";
import { DIFFICULTIES } from "@/domain/varieties/variety";

const PRESOAK_CHIPS = [
  { needsPresoak: true, labelKey: "filters.presoak", icon: STAGE_APPEARANCE.presoak.icon },
  { needsPresoak: false, labelKey: "filters.noPresoak", icon: undefined },
] as const;

interface HandbookFilterChipsProps {
  filters: HandbookFilters;
  onChange: (filters: HandbookFilters) => void;
  sort: HandbookSort;
  onSortChange: (sort: HandbookSort) => void;
}

export function HandbookFilterChips({
  filters,
  onChange,
  sort,
  onSortChange,
}: HandbookFilterChipsProps): ReactElement {
  const { t } = useTranslation("handbook");
  const { isLargeText } = useAppearance();
  const chips = (
    <ChipRow label={t("filters.label")}>
      {DIFFICULTIES.map((difficulty) => {
        const isSelected = filters.difficulties.includes(difficulty);
        return (
          <Chip
            key={difficulty}
            label={t(`difficulty.${difficulty}`)}
            isSelected={isSelected}
            onPress={() => {
              const others = filters.difficulties.filter((other) => other !== difficulty);
              onChange({ ...filters, difficulties: isSelected ? others : [...others, difficulty] });
            }}
          />
        );
      })}
      <Chip
        label={t("filters.custom")}
        isSelected={filters.isCustomOnly}
        onPress={() => {
          onChange({ ...filters, isCustomOnly: !filters.isCustomOnly });
        }}
      />
      {PRESOAK_CHIPS.map(({ needsPresoak, labelKey, icon }) => {
        const isSelected = filters.needsPresoak === needsPresoak;
        return (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            icon={icon}
            isSelected={isSelected}
            onPress={() => {
              onChange({ ...filters, needsPresoak: isSelected ? null : needsPresoak });
            }}
          />
        );
      })}
      <Chip
        icon="swap-vertical"
        label={t(`sort.${sort}`)}
        accessibilityLabel={t(`sort.toggleLabel.${sort}`)}
        onPress={() => {
          onSortChange(sort === "name" ? "harvestDays" : "name");
        }}
      />
    </ChipRow>
  );
  if (!isLargeText) return chips;
  // Large chips would push the first result off a small screen.
  return (
    <Disclosure title={t(hasActiveFilter(filters) ? "filters.activeLabel" : "filters.label")}>
      {chips}
    </Disclosure>
  );
}
