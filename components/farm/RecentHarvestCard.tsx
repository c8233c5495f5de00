import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { useAppSelector } from "@/components/hooks/useStore";
import { HarvestChart } from "@/components/insights/HarvestChart";
import { SproutBars } from "@/components/insights/SproutBars";
import { useAppearance } from "@/components/theme/useAppearance";
import { selectHasOutcomes, selectOutcomeSummary } from "@/store/insights/insightSelectors";

const PERIOD = "eightWeeks";
const ILLUSTRATION_HEIGHT = 76;

export function RecentHarvestCard(): ReactElement {
  const { t } = useTranslation("insights");
  const { isLargeText } = useAppearance();
  const summary = useAppSelector((state) => selectOutcomeSummary(state, PERIOD));
  const hasOutcomes = useAppSelector(selectHasOutcomes);

  if (summary.harvest.plantingCount > 0) {
    return (
      <Card padding="none" className="px-4 py-3">
        <HarvestChart summary={summary} period={PERIOD} isCompact />
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center gap-4">
      <View accessible className="flex-1 gap-0.5">
        <AppText variant="title">
          {t(hasOutcomes ? "harvest.emptyPeriodTitle" : "harvest.emptyTitle")}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t("harvest.emptyMessage")}
        </AppText>
      </View>
      {!isLargeText && <SproutBars height={ILLUSTRATION_HEIGHT} />}
    </Card>
  );
}
