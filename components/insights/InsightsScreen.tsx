import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useAppSelector } from "@/components/hooks/useStore";
import { HarvestCard } from "@/components/insights/HarvestCard";
import { LossReasonsCard } from "@/components/insights/LossReasonsCard";
import { NoOutcomes, NoOutcomesInPeriod } from "@/components/insights/NoOutcomes";
import { PeriodChoice } from "@/components/insights/PeriodChoice";
import { VarietyCard } from "@/components/insights/VarietyCard";
import type { ScreenProps } from "@/components/navigation/routes";
import type { InsightPeriod } from "@/domain/insights/period";
import {
  selectHasOutcomes,
  selectOutcomeSummary,
  selectVarietyInsightsList,
} from "@/store/insights/insightSelectors";

export default function InsightsScreen({ navigation }: ScreenProps<"Insights">): ReactElement {
  const { t } = useTranslation("insights");
  const [period, setPeriod] = useState<InsightPeriod>("eightWeeks");
  const hasOutcomes = useAppSelector(selectHasOutcomes);
  const summary = useAppSelector((state) => selectOutcomeSummary(state, period));
  const varieties = useAppSelector((state) => selectVarietyInsightsList(state, period));
  const header = <Header title={t("title")} />;

  if (!hasOutcomes) {
    return (
      <Screen header={header}>
        <NoOutcomes />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <FlashList
        data={varieties}
        keyExtractor={(insights) => insights.varietyId}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View className="px-5 pb-3">
            <VarietyCard
              insights={item}
              onPress={() => navigation.navigate("VarietyInsights", { varietyId: item.varietyId, period })}
            />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-2">
            <PeriodChoice value={period} onChange={setPeriod} />
            {varieties.length === 0 ? (
              <NoOutcomesInPeriod onShowAllTime={() => setPeriod("allTime")} />
            ) : (
              <>
                <HarvestCard summary={summary} period={period} />
                <LossReasonsCard losses={summary.losses} />
                <Section title={t("byVariety")} />
              </>
            )}
          </View>
        }
      />
    </Screen>
  );
}
