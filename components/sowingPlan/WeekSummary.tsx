import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { HeroCard } from "@/components/common/HeroCard";
import { IconButton } from "@/components/common/IconButton";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useOrderText } from "@/components/orders/useOrderText";
import type { PlanWeek } from "@/domain/sowingPlan/planWeek";
import { PLAN_WEEK_COUNT } from "@/domain/sowingPlan/sowingPlan";

interface WeekSummaryProps {
  week: PlanWeek;
  weekIndex: number;
  onChangeWeek: (weekIndex: number) => void;
}

export function WeekSummary({ week, weekIndex, onChangeWeek }: WeekSummaryProps): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDateRange, formatWeight } = useFormatters();
  const { formatTrays } = useOrderText();
  const weekName =
    [t("plan.thisWeek"), t("plan.nextWeek")][weekIndex] ?? t("plan.laterWeek", { count: weekIndex });
  const idleTitle = t(
    week.requirements.some(({ needsYield }) => needsYield) ? "plan.waitingForYield" : "plan.nothingToSow",
  );

  return (
    <HeroCard className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <AppText weight="semibold" color="onHero" isHeading>
            {weekName}
          </AppText>
          <AppText variant="caption" color="onHero">
            {formatDateRange(week.startDate, week.endDate)}
          </AppText>
        </View>
        <View className="flex-row gap-2">
          <IconButton
            icon="chevron-left"
            label={t("plan.previous")}
            isDisabled={weekIndex === 0}
            onPress={() => onChangeWeek(weekIndex - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t("plan.next")}
            isDisabled={weekIndex === PLAN_WEEK_COUNT - 1}
            onPress={() => onChangeWeek(weekIndex + 1)}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="display" color="onHero" className="shrink">
          {week.trayCount > 0 ? t("plan.toSow", { trays: formatTrays(week.trayCount) }) : idleTitle}
        </AppText>
        {week.trayCount > 0 && (
          <AppText color="onHero" className="shrink">
            {t("plan.seedTotal", { weight: formatWeight(week.seedGrams) })}
          </AppText>
        )}
      </View>
    </HeroCard>
  );
}
