import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/common/SelectField";
import type { PreviewProps } from "@/components/spreadsheets/previewProps";
import { assignColumn, type Field, FIELDS_BY_KIND, findColumnField } from "@/domain/spreadsheets/columns";
import type { UsedColumn } from "@/domain/spreadsheets/importPlan";
import { shortenCell } from "@/store/spreadsheets/importText";

interface ColumnFieldsProps extends Pick<PreviewProps, "choices" | "onChange"> {
  usedColumns: readonly UsedColumn[];
}

export function ColumnFields({ usedColumns, choices, onChange }: ColumnFieldsProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const options = [
    { value: "ignored" as const, label: t("preview.ignoredColumn") },
    ...FIELDS_BY_KIND[choices.kind].map((field) => ({ value: field, label: t(`field.${field}`) })),
  ];
  return (
    <>
      {usedColumns.map(({ index, heading, example }) => (
        <SelectField<Field | "ignored">
          key={index}
          label={shortenCell(heading) || t("preview.unnamedColumn", { number: index + 1 })}
          hint={example && t("preview.columnExample", { example: shortenCell(example) })}
          options={options}
          value={findColumnField(choices.columns, index) ?? "ignored"}
          onChange={(field) =>
            onChange({
              ...choices,
              columns: assignColumn(choices.columns, index, field === "ignored" ? undefined : field),
            })
          }
        />
      ))}
    </>
  );
}
