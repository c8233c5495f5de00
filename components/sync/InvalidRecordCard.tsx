import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import type { InvalidRecord } from "@/domain/sync/invalidRecord";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

export function InvalidRecordCard({ record }: { record: InvalidRecord }): ReactElement {
  const { t } = useTranslation("sync");
  const { formatDateWithYear } = useFormatters();
  const { field, id, name, varietyId = "", trayLabel, plantDate } = record;
  const varietyName = useAppSelector((state) => selectVarietyById(state, varietyId)?.name);
  const lines = [
    trayLabel,
    plantDate && t("replaced.plantedOn", { date: formatDateWithYear(plantDate) }),
    t("invalidRecord.field", { field: t(`replaced.field.${field}`, { defaultValue: field }) }),
  ];
  return (
    <Card padding="rows">
      <ListRow
        icon="file-alert-outline"
        tone="light"
        title={name ?? varietyName ?? id ?? t("invalidRecord.unnamed")}
        subtitle={lines.filter(Boolean).join("\n")}
      />
    </Card>
  );
}
