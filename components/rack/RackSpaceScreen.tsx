import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { HeroCard } from "@/components/common/HeroCard";
import { Screen } from "@/components/common/Screen";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { RackForecast } from "@/components/rack/RackForecast";
import { SlotCountSheet } from "@/components/rack/SlotCountSheet";
import { findPeakDay } from "@/domain/rack/rackUsage";
import {
  selectRackForecast,
  selectRackForecastWithPlan,
  selectRackSlotCount,
  selectSlotsInUseToday,
} from "@/store/rack/rackSelectors";
import { selectAllPlanDrafts } from "@/store/sowingPlan/sowingPlanSelectors";

export default function RackSpaceScreen(): ReactElement {
  const { t } = useTranslation("rack");
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [includesPlan, setIncludesPlan] = useState(true);
  const slotCount = useAppSelector(selectRackSlotCount);
  const usedSlotCount = useAppSelector(selectSlotsInUseToday);
  const hasPendingSowings = useAppSelector((state) => selectAllPlanDrafts(state).length > 0);
  const days = useAppSelector(includesPlan ? selectRackForecastWithPlan : selectRackForecast);

  return (
    <Screen
      header={<Header title={t("title")} />}
      footer={
        <Button
          label={t(slotCount === null ? "slots.set" : "slots.change")}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {slotCount === null ? (
        <EmptyState
          illustration={<SpotIllustration name="rack" />}
          title={t("setup.title")}
          message={t("setup.message")}
        />
      ) : (
        <HeroCard>
          <AppText variant="caption" color="onHero">
            {t("today")}
          </AppText>
          <AppText variant="display" color="onHero">
            {t("usage", { used: formatNumber(usedSlotCount), available: formatNumber(slotCount) })}
          </AppText>
        </HeroCard>
      )}
      {(slotCount !== null || findPeakDay(days).usedSlotCount > 0) && (
        <RackForecast days={days} slotCount={slotCount} />
      )}
      {hasPendingSowings && (
        <Card padding="rows">
          <SwitchRow
            title={t("includePlan")}
            subtitle={t("includePlanHint")}
            isChecked={includesPlan}
            onChange={setIncludesPlan}
          />
        </Card>
      )}
      <AppText variant="caption" color="textMuted" className="text-center">
        {t("rule")}
      </AppText>
      {isSheetOpen && <SlotCountSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
