import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { INSIGHT_PERIODS, type InsightPeriod } from "@/domain/insights/period";

interface PeriodChoiceProps {
  value: InsightPeriod;
  onChange: (period: InsightPeriod) => void;
}

export function PeriodChoice({ value, onChange }: PeriodChoiceProps): ReactElement {
  const { t } = useTranslation("insights");
  return (
    <ChipRow label={t("period.label")}>
      {INSIGHT_PERIODS.map((period) => (
        <Chip
          key={period}
          role="radio"
          label={t(`period.${period}`)}
          isSelected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </ChipRow>
  );
}
