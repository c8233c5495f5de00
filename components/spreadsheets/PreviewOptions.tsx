import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Card } from "@/components/common/Card";
import { Disclosure } from "@/components/common/Disclosure";
import { Section } from "@/components/common/Section";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { SwitchRow } from "@/components/common/SwitchRow";
import { ColumnFields } from "@/components/spreadsheets/ColumnFields";
import type { PreviewProps } from "@/components/spreadsheets/previewProps";
import { QuestionCard } from "@/components/spreadsheets/QuestionCard";
import { findColumnField, SHEET_KINDS } from "@/domain/spreadsheets/columns";
import { countPastPlantings, createDefaultChoices, listUsedColumns } from "@/domain/spreadsheets/importPlan";
import { describeMissingFields, shortenCell } from "@/store/spreadsheets/importText";

export function PreviewOptions({ table, preview, choices, onChange }: PreviewProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const pastCount = useMemo(() => countPastPlantings(preview), [preview]);
  const usedColumns = useMemo(() => listUsedColumns(table), [table]);
  const ignoredHeadings = usedColumns
    .filter(({ index }) => findColumnField(choices.columns, index) === undefined)
    .map(({ heading, index }) => shortenCell(heading) || t("preview.unnamedColumn", { number: index + 1 }));

  return (
    <View className="gap-3 px-5 pb-2.5">
      <SegmentedControl
        label={t("preview.kind")}
        value={choices.kind}
        options={SHEET_KINDS.map((kind) => ({ value: kind, label: t(`preview.${kind}`) }))}
        onChange={(kind) => onChange(createDefaultChoices(table, kind))}
      />
      {preview.missingFields.length > 0 && (
        <Banner tone="danger" message={describeMissingFields(preview.missingFields)} />
      )}
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={choices.answers[question.id]}
          onChange={(answer) =>
            onChange({ ...choices, answers: { ...choices.answers, [question.id]: answer } })
          }
        />
      ))}
      <Card padding="rows">
        <Disclosure
          icon="table-column"
          tone="accent"
          title={t("preview.columns")}
          subtitle={
            ignoredHeadings.length === 0
              ? t("preview.allColumnsMatched")
              : t("preview.ignoredColumns", { headings: ignoredHeadings.join(", ") })
          }
          isInitiallyExpanded={preview.missingFields.length > 0}
        >
          <ColumnFields usedColumns={usedColumns} choices={choices} onChange={onChange} />
        </Disclosure>
        {pastCount > 0 && (
          <SwitchRow
            title={t("preview.closePast")}
            subtitle={t("preview.closePastHint", { count: pastCount })}
            isChecked={choices.closesPastPlantings}
            onChange={(closesPastPlantings) => onChange({ ...choices, closesPastPlantings })}
          />
        )}
      </Card>
      {preview.unknownCrops.length > 0 && <Section title={t("preview.crops")} />}
    </View>
  );
}
