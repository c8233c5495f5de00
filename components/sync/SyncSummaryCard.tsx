import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { useAnnouncement } from "@/components/common/useAnnouncement";
import { joinDetails } from "@/i18n/joinDetails";
import type { SyncSummary } from "@/store/sync/syncNow";

export function SyncSummaryCard({ summary }: { summary: SyncSummary }): ReactElement {
  const { t } = useTranslation("sync", { keyPrefix: "result" });
  useAnnouncement(t("title"));

  function describeCounts(counts: SyncSummary["sent"]): string {
    const parts = (["planting", "seedSource"] as const)
      .filter((kind) => counts[kind] > 0)
      .map((kind) => t(kind, { count: counts[kind] }));
    return parts.length === 0 ? t("none") : joinDetails(parts);
  }

  return (
    <Section title={t("title")}>
      <Card padding="rows">
        <ListRow icon="arrow-up" title={t("sent")} subtitle={describeCounts(summary.sent)} />
        <Divider />
        <ListRow
          icon="arrow-down"
          tone="presoak"
          title={t("received")}
          subtitle={describeCounts(summary.received)}
        />
      </Card>
    </Section>
  );
}
