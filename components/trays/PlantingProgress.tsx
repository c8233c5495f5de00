import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { ProgressRing } from "@/components/common/ProgressRing";
import { useFormatters } from "@/components/hooks/useFormatters";
import { OVERDUE_APPEARANCE, STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { useAppearance } from "@/components/theme/useAppearance";
import { getDateParts, type LocalDate } from "@/domain/dates/localDate";
import { getYieldGrams, isFinished } from "@/domain/plantings/harvests";
import { getFinishDate } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { getGrowthDay, getGrowthProgress, getStage, isOverdue } from "@/domain/plantings/status";

function Figure({ value, caption }: { value?: string; caption: string }): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <View className={isLargeText ? "" : "items-end"}>
      {value !== undefined && <AppText weight="semibold">{value}</AppText>}
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

/** A ring while the planting grows, its date before that, and its yield afterwards. */
export function PlantingProgress({
  planting,
  today,
}: {
  planting: Planting;
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation("plantings");
  const { isLargeText } = useAppearance();
  const { formatShortDate, formatDateWithYear, formatWeight } = useFormatters();

  if (isFinished(planting)) {
    const date = getFinishDate(planting);
    const grams = getYieldGrams(planting);
    const isThisYear = getDateParts(date).year === getDateParts(today).year;
    return (
      <Figure
        value={grams === undefined ? undefined : formatWeight(grams)}
        caption={isThisYear ? formatShortDate(date) : formatDateWithYear(date)}
      />
    );
  }

  const day = getGrowthDay(planting, today);
  if (day < 0)
    return (
      <Figure value={formatShortDate(planting.plantDate)} caption={t("trays.startsIn", { count: -day })} />
    );
  if (isLargeText) return <Figure caption={t("day", { day })} />;

  const { tone } = isOverdue(planting, today)
    ? OVERDUE_APPEARANCE
    : STAGE_APPEARANCE[getStage(planting, today)];
  return (
    <ProgressRing
      size={58}
      tone={tone}
      label={t("day", { day })}
      progress={getGrowthProgress(planting, today)}
    />
  );
}
