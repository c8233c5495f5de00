import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { CheckboxRow } from "@/components/common/CheckboxRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { RestoreEntry } from "@/domain/backup/restorePlan";
import type { UserRecord } from "@/domain/records/collections";
import { joinDetails } from "@/i18n/joinDetails";

function getRecordName(record: UserRecord): string | undefined {
  if ("varietySnapshot" in record) return record.varietySnapshot.name;
  if ("supplierName" in record) return record.supplierName;
  if ("customerName" in record) return record.customerName;
  return "name" in record ? record.name : undefined;
}

interface DeletedRecordRowProps {
  entry: RestoreEntry;
  isChecked: boolean;
  onToggle: () => void;
}

export function DeletedRecordRow({
  entry: { collectionName, saved },
  isChecked,
  onToggle,
}: DeletedRecordRowProps): ReactElement {
  const { t } = useTranslation("backup");
  const { formatDateWithYear } = useFormatters();
  const kind = t(`kind.${collectionName}`);
  const name = getRecordName(saved) ?? kind;
  const details =
    "plantDate" in saved ? [kind, formatDateWithYear(saved.plantDate), saved.trayLabel] : [kind];
  return (
    <Card padding="rows" className="mt-2">
      <CheckboxRow title={name} subtitle={joinDetails(details)} isChecked={isChecked} onPress={onToggle} />
    </Card>
  );
}
