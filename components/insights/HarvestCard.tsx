import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { Disclosure } from "@/components/common/Disclosure";
import { Divider } from "@/components/common/Divider";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { HarvestChart } from "@/components/insights/HarvestChart";
import type { OutcomeSummary } from "@/domain/insights/insights";
import type { InsightPeriod } from "@/domain/insights/period";

/** The harvest chart, and its figures as a list, newest first. */
export function HarvestCard({
  summary,
  period,
}: {
  summary: OutcomeSummary;
  period: InsightPeriod;
}): ReactElement {
  const { t } = useTranslation("insights");
  const { formatWeight, formatDateWithYear } = useFormatters();
  const { buckets, weeksPerBucket } = summary.harvest;
  return (
    <Card padding="none" className="px-4 pt-4">
      <HarvestChart summary={summary} period={period} />
      <View className="pt-3">
        <Divider />
      </View>
      <Disclosure title={t("harvest.table", { count: weeksPerBucket })}>
        <View>
          {[...buckets].reverse().map(({ startDate, grams, trayCount }) => (
            <ListRow
              key={startDate}
              title={t("harvest.bucket", { count: weeksPerBucket, date: formatDateWithYear(startDate) })}
              subtitle={t("harvest.traysCut", { count: trayCount })}
              value={grams > 0 ? formatWeight(grams) : undefined}
            />
          ))}
        </View>
      </Disclosure>
    </Card>
  );
}
