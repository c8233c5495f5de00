import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { Disclosure } from "@/components/common/Disclosure";
import { useAppearance } from "@/components/theme/useAppearance";
import { type HandbookFilters, hasActiveFilter } from "@/domain/varieties/handbookFilter";
import { DIFFICULTIES } from "@/domain/varieties/variety";

interface HandbookFilterChipsProps {
  filters: HandbookFilters;
  onChange: (filters: HandbookFilters) => void;
}

/** The filters of HandbookOptionsButton have a chip only while they are active, so that the row stays one line. */
export function HandbookFilterChips({ filters, onChange }: HandbookFilterChipsProps): ReactElement {
  const { t } = useTranslation("handbook");
  const { isLargeText } = useAppearance();

  function renderChip(label: string, isSelected: boolean, change: Partial<HandbookFilters>): ReactElement {
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => {
          onChange({ ...filters, ...change });
        }}
      />
    );
  }

  const { difficulties, needsPresoak, isCustomOnly } = filters;
  const chips = (
    <ChipRow label={t("filters.label")}>
      {DIFFICULTIES.map((difficulty) => {
        const isSelected = difficulties.includes(difficulty);
        const others = difficulties.filter((other) => other !== difficulty);
        return renderChip(t(`difficulty.${difficulty}`), isSelected, {
          difficulties: isSelected ? others : [...others, difficulty],
        });
      })}
      {renderChip(t("filters.presoak"), needsPresoak === true, { needsPresoak: needsPresoak ? null : true })}
      {needsPresoak === false && renderChip(t("filters.noPresoak"), true, { needsPresoak: null })}
      {isCustomOnly && renderChip(t("filters.custom"), true, { isCustomOnly: false })}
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
