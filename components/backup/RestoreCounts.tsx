import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { countOutcome, type RestoreEntry } from "@/domain/backup/restorePlan";

const OUTCOME_ROWS = [
  { outcome: "added", icon: "plus", tone: "accent" },
  { outcome: "updated", icon: "update", tone: "presoak" },
  { outcome: "removed", icon: "delete-outline", tone: "danger" },
  { outcome: "kept", icon: "check", tone: "neutral" },
] as const;

export const RestoreCounts = memo(function RestoreCounts({
  entries,
}: {
  entries: RestoreEntry[];
}): ReactElement {
  const { t } = useTranslation("backup");
  const rows = OUTCOME_ROWS.map((row) => ({ ...row, counts: countOutcome(entries, row.outcome) })).filter(
    (row) => row.counts.length > 0,
  );
  return (
    <Card padding="rows">
      {rows.length === 0 && <ListRow icon="check" title={t("preview.nothingNew")} />}
      {rows.map(({ outcome, icon, tone, counts }) => (
        <ListRow
          key={outcome}
          icon={icon}
          tone={tone}
          title={t(`preview.${outcome}`)}
          subtitle={counts.map(([name, count]) => t(`count.${name}`, { count })).join(", ")}
        />
      ))}
    </Card>
  );
});
