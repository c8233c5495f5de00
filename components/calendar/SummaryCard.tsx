import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { HeroCard } from "@/components/common/HeroCard";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppearance } from "@/components/theme/useAppearance";
import { HeroTrayPicture } from "@/components/varieties/HeroTrayPicture";
import { DETAIL_SEPARATOR } from "@/i18n/joinDetails";
import { selectTodaySummary, selectWateredTrayCount } from "@/store/calendar/calendarSelectors";
import { selectIllustration } from "@/store/varieties/varietySelectors";

export function SummaryCard(): ReactElement {
  const { t } = useTranslation("calendar");
  const { isLargeText } = useAppearance();
  const summary = useAppSelector(selectTodaySummary);
  const { openJobCount, overdueJobCount, readyTrayCount, featuredVarietyId } = summary;
  const wateredTrayCount = useAppSelector(selectWateredTrayCount);
  const illustration = useAppSelector((state) => selectIllustration(state, featuredVarietyId ?? ""));

  function getTitle(): string {
    if (openJobCount > 0) {
      // With large text, a second line would push the first job off a 640-high screen.
      return t(isLargeText ? "summary.jobsLeftShort" : "summary.jobsLeft", { count: openJobCount });
    }
    if (overdueJobCount > 0) return t("summary.overdueJobs", { count: overdueJobCount });
    return t(summary.doneJobCount > 0 ? "summary.allDone" : "summary.noJobs");
  }

  function listTrayCounts(): string[] {
    const parts = [];
    if (wateredTrayCount > 0) parts.push(t("summary.growing", { count: wateredTrayCount }));
    if (readyTrayCount > 0) parts.push(t("summary.ready", { count: readyTrayCount }));
    if (parts.length > 0) return parts;
    const count = summary.plannedTrayCount;
    return [count > 0 ? t("summary.planned", { count }) : t("summary.noTrays")];
  }

  return (
    <HeroCard className="flex-row items-center gap-1" isCompact={isLargeText}>
      <View accessible className="flex-1">
        <AppText variant="title" color="onHero">
          {getTitle()}
        </AppText>
        <AppText variant="caption" color="onHero">
          {listTrayCounts().join(isLargeText ? "\n" : DETAIL_SEPARATOR)}
        </AppText>
      </View>
      {!isLargeText && (
        <HeroTrayPicture illustration={illustration} className="-my-2 -mr-2 w-[30%] max-w-[104px]" />
      )}
    </HeroCard>
  );
}
