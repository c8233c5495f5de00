import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { Field } from "@/components/common/Field";
import { IconButton } from "@/components/common/IconButton";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Sheet } from "@/components/common/Sheet";
import { SwitchRow } from "@/components/common/SwitchRow";
import { HANDBOOK_SORTS, type HandbookFilters, type HandbookSort } from "@/domain/varieties/handbookFilter";

interface HandbookOptionsButtonProps {
  sort: HandbookSort;
  onSortChange: (sort: HandbookSort) => void;
  filters: HandbookFilters;
  onFiltersChange: (filters: HandbookFilters) => void;
  resultCount: number;
}

/** Opens a sheet with the sort order and the less common filters. */
export function HandbookOptionsButton({
  sort,
  onSortChange,
  filters,
  onFiltersChange,
  resultCount,
}: HandbookOptionsButtonProps): ReactElement {
  const { t } = useTranslation("handbook");
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t("options.title")}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        title={t("options.title")}
        onClose={closeSheet}
        footer={<Button label={t("options.showResults", { count: resultCount })} onPress={closeSheet} />}
      >
        <Field label={t("options.sortBy")}>
          <SegmentedControl
            label={t("options.sortBy")}
            options={HANDBOOK_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
            value={sort}
            onChange={onSortChange}
          />
        </Field>
        <Field label={t("options.showOnly")}>
          <View className="px-1">
            <SwitchRow
              title={t("filters.noPresoak")}
              isChecked={filters.needsPresoak === false}
              onChange={(isChecked) => {
                onFiltersChange({ ...filters, needsPresoak: isChecked ? false : null });
              }}
            />
            <SwitchRow
              title={t("filters.custom")}
              isChecked={filters.isCustomOnly}
              onChange={(isCustomOnly) => {
                onFiltersChange({ ...filters, isCustomOnly });
              }}
            />
          </View>
        </Field>
      </Sheet>
    </>
  );
}
