import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useAppSelector } from "@/components/hooks/useStore";
import { suggestTimings } from "@/domain/learnedTimings/learnedTimings";
import type { Timings, Variety } from "@/domain/varieties/variety";
import { selectRecentDaysToHarvest } from "@/store/learnedTimings/learnedTimingsSelectors";

interface LearnedTimingsBannerProps {
  variety: Pick<Variety, "id">;
  /** The timings that a new planting would use. */
  timings: Timings;
  onApply: (timings: Timings) => void;
}

/** Renders nothing unless the recent harvests of `variety` ran earlier or later than `timings`. */
export function LearnedTimingsBanner({
  variety,
  timings,
  onApply,
}: LearnedTimingsBannerProps): ReactElement | null {
  const { t } = useTranslation("newPlanting");
  const daysToHarvest = useAppSelector((state) => selectRecentDaysToHarvest(state, variety.id));
  const suggestion = suggestTimings(daysToHarvest, timings);
  if (suggestion === undefined) return null;

  const count = suggestion.timings.harvestMinDays;
  return (
    <Banner
      icon="history"
      message={t("learned.message", {
        count,
        sampleCount: suggestion.sampleCount,
        plannedDays: timings.harvestMinDays,
      })}
      action={{ label: t("learned.apply", { count }), onPress: () => onApply(suggestion.timings) }}
    />
  );
}
