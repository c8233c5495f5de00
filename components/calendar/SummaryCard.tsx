import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { HeroCard } from "@/components/common/HeroCard";
import { useAppSelector } from "@/components/hooks/useStore";
import { TrayIllustration } from "@/components/illustrations/TrayIllustration";
import { useAppearance } from "@/components/theme/useAppearance";
import { selectTodaySummary } from "@/store/calendar/calendarSelectors";
import { selectIllustration } from "@/store/varieties/varietySelectors";

export function SummaryCard(): ReactElement {
  const { t } = useTranslation("calendar");
  const { isLargeText } = useAppearance();
  const summary = useAppSelector(selectTodaySummary);
  const { openJobCount, overdueJobCount, growingTrayCount, readyTrayCount, featuredVarietyId } = summary;
  const illustration = useAppSelector((state) => selectIllustration(state, featuredVarietyId ?? ""));

  function getTitle(): string {
    if (openJobCount > 0) return t("summary.jobsLeft", { count: openJobCount });
    if (overdueJobCount > 0) return t("summary.overdueJobs", { count: overdueJobCount });
    return t(summary.doneJobCount > 0 ? "summary.allDone" : "summary.noJobs");
  }

  function listTrayCounts(): string[] {
    const parts = [];
    if (growingTrayCount > 0) parts.push(t("summary.growing", { count: growingTrayCount }));
    if (readyTrayCount > 0) parts.push(t("summary.ready", { count: readyTrayCount }));
    if (parts.length > 0) return parts;
    const count = summary.plannedTrayCount;
    return [count > 0 ? t("summary.planned", { count }) : t("summary.noTrays")];
  }

  return (
    <HeroCard className="flex-row items-center">
      <View accessible className="flex-1">
        <AppText variant="title" color="onHero">
          {getTitle()}
        </AppText>
        <AppText variant="caption" color="onHero">
          {listTrayCounts().join(isLargeText ? "\n" : " · ")}
        </AppText>
      </View>
      {!isLargeText && (
        <View className="-my-3 -mr-2.5 w-[30%] max-w-[128px]">
          <TrayIllustration illustration={illustration} stage="harvest" />
        </View>
      )}
    </HeroCard>
  );
}
