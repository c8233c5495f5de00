import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { PreviewOptions } from "@/components/spreadsheets/PreviewOptions";
import type { PreviewProps } from "@/components/spreadsheets/previewProps";
import { AddedRowCard, SkippedRowCard, UnknownCropCard } from "@/components/spreadsheets/RowCards";
import { VarietySheet } from "@/components/varieties/VarietySheet";
import type { AddedRow, SkippedRow, UnknownCrop } from "@/domain/spreadsheets/importTypes";

type Tab = "added" | "skipped";
type Item = UnknownCrop | "tabs" | AddedRow | SkippedRow;

function getItemKey(item: Item): string {
  if (item === "tabs") return item;
  return "key" in item ? `crop:${item.key}` : `row:${item.rowNumber}`;
}

function getItemType(item: Item): string {
  if (item === "tabs") return item;
  if ("key" in item) return "crop";
  return "reason" in item ? "skipped" : "added";
}

/** The unknown crops are list items too, because a wrongly matched column makes thousands of them. */
export function PreviewList(props: PreviewProps): ReactElement {
  const { preview, choices, onChange } = props;
  const { t } = useTranslation("spreadsheets");
  const [chosenTab, setChosenTab] = useState<Tab>();
  const [cropKey, setCropKey] = useState<string | null>(null);
  const tab = chosenTab ?? (preview.addedRows.length > 0 ? "added" : "skipped");
  const rows = tab === "added" ? preview.addedRows : preview.skippedRows;
  const items = useMemo(
    (): Item[] => (preview.missingFields.length > 0 ? [] : [...preview.unknownCrops, "tabs", ...rows]),
    [preview, rows],
  );

  function renderContent(item: Item): ReactElement {
    if (item === "tabs") {
      return (
        <View className="gap-4 pt-2">
          <SegmentedControl<Tab>
            label={t("preview.rows")}
            value={tab}
            onChange={setChosenTab}
            options={[
              { value: "added", label: t("preview.toAdd", { count: preview.addedRows.length }) },
              { value: "skipped", label: t("preview.skipped", { count: preview.skippedRows.length }) },
            ]}
          />
          {rows.length === 0 && (
            <AppText color="textMuted" className="text-center">
              {t(tab === "added" ? "preview.nothingToAdd" : "preview.nothingSkipped")}
            </AppText>
          )}
        </View>
      );
    }
    if ("key" in item) {
      return (
        <UnknownCropCard
          crop={item}
          varietyId={choices.varietyIdsByCrop.get(item.key)}
          onPress={() => setCropKey(item.key)}
        />
      );
    }
    return "reason" in item ? <SkippedRowCard row={item} /> : <AddedRowCard row={item} />;
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<PreviewOptions {...props} />}
        renderItem={({ item }) => <View className="px-5 pb-2.5">{renderContent(item)}</View>}
      />
      {cropKey !== null && (
        <VarietySheet
          isOpen
          selectedVarietyId={choices.varietyIdsByCrop.get(cropKey)}
          onSelect={(varietyId) =>
            onChange({
              ...choices,
              varietyIdsByCrop: new Map(choices.varietyIdsByCrop).set(cropKey, varietyId),
            })
          }
          onClose={() => setCropKey(null)}
        />
      )}
    </>
  );
}
