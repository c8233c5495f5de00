import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useAppSelector } from "@/components/hooks/useStore";
import { FigureList } from "@/components/insights/FigureList";
import { HarvestCard } from "@/components/insights/HarvestCard";
import { LossReasonsCard } from "@/components/insights/LossReasonsCard";
import { NoOutcomes, NoOutcomesInPeriod } from "@/components/insights/NoOutcomes";
import { PeriodChoice } from "@/components/insights/PeriodChoice";
import type { ScreenProps } from "@/components/navigation/routes";
import { ProductPicture } from "@/components/orders/ProductPicture";
import { selectVarietyInsights, selectVarietyOutcomeSummary } from "@/store/insights/insightSelectors";

export default function VarietyInsightsScreen({
  route,
  navigation,
}: ScreenProps<"VarietyInsights">): ReactElement {
  const { t } = useTranslation("insights");
  const { varietyId } = route.params;
  const [period, setPeriod] = useState(route.params.period ?? "allTime");
  const allTimeInsights = useAppSelector((state) => selectVarietyInsights(state, "allTime", varietyId));
  const insights = useAppSelector((state) => selectVarietyInsights(state, period, varietyId));
  const summary = useAppSelector((state) => selectVarietyOutcomeSummary(state, period, varietyId));
  const header = <Header title={t("title")} />;

  if (!allTimeInsights) {
    return (
      <Screen header={header}>
        <NoOutcomes />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View className="flex-row items-center gap-3">
        <ProductPicture varietyId={varietyId} size={56} />
        <AppText variant="display" isHeading className="flex-1">
          {allTimeInsights.name}
        </AppText>
      </View>
      <PeriodChoice value={period} onChange={setPeriod} />
      {insights ? (
        <>
          <FigureList insights={insights} />
          {insights.trayYield && !insights.seedCost && (
            <Button
              variant="secondary"
              icon="seed-outline"
              label={t("openSeedSources")}
              onPress={() => navigation.navigate("SeedSources")}
            />
          )}
          <HarvestCard summary={summary} period={period} />
          <LossReasonsCard losses={insights.losses} />
        </>
      ) : (
        <NoOutcomesInPeriod onShowAllTime={() => setPeriod("allTime")} />
      )}
      {allTimeInsights.variety && (
        <Button
          variant="text"
          label={t("openHandbook")}
          onPress={() => navigation.navigate("VarietyDetail", { varietyId })}
        />
      )}
    </Screen>
  );
}
