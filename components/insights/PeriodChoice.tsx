import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/common/SegmentedControl";
import { INSIGHT_PERIODS, type InsightPeriod } from "@/domain/insights/period";

interface PeriodChoiceProps {
  value: InsightPeriod;
  onChange: (period: InsightPeriod) => void;
}

export function PeriodChoice({ value, onChange }: PeriodChoiceProps): ReactElement {
  const { t } = useTranslation("insights");
  return (
    <SegmentedControl
      label={t("period.label")}
      options={INSIGHT_PERIODS.map((period) => ({ value: period, label: t(`period.${period}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
