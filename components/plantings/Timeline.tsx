import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/common/Card";
import { Checkbox } from "@/components/common/Checkbox";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { GuideTopic } from "@/components/navigation/routes";
import { TimelineRow } from "@/components/plantings/TimelineRow";
import { ACTION_APPEARANCE, GERMINATION_APPEARANCE } from "@/components/steps/stepAppearance";
import type { LocalDate } from "@/domain/dates/localDate";
import { listTimelineEntries } from "@/domain/plantings/overview";
import type { EventType, Planting } from "@/domain/plantings/planting";
import type { ScheduleEvent } from "@/domain/plantings/schedule";

const GUIDE_TOPICS: Record<EventType, GuideTopic> = {
  presoak: "sowing",
  plant: "sowing",
  unstack: "covering",
  lightsOn: "lightAndWater",
  harvestStart: "harvest",
  harvestEnd: "harvest",
};

interface TimelineProps {
  planting: Planting;
  today: LocalDate;
  onToggle: (event: ScheduleEvent) => void;
}

export function Timeline({ planting, today, onToggle }: TimelineProps): ReactElement | null {
  const { t } = useTranslation(["plantings", "steps"]);
  const { formatDate, formatWeight } = useFormatters();
  const entries = listTimelineEntries(planting, today);
  if (entries.length === 0) return null;

  function describeDate(
    event: ScheduleEvent,
    isLate: boolean,
  ): { dateText: string; dateTone?: "danger" | "accent" } {
    const date = formatDate(event.date);
    if (isLate) return { dateText: t("timeline.late", { date }), dateTone: "danger" };
    if (event.date === today && event.isPending)
      return { dateText: t("timeline.today", { date }), dateTone: "accent" };
    return { dateText: date };
  }

  return (
    <Card padding="none" className="py-1.5 pl-3.5 pr-2">
      {entries.map((entry, index) => {
        const position = { isFirst: index === 0, isLast: index === entries.length - 1 };
        if (entry.type === "germination") {
          return (
            <TimelineRow
              key={entry.type}
              {...position}
              appearance={GERMINATION_APPEARANCE}
              title={t("steps:germination")}
              dateText={t("timeline.expected", { date: formatDate(entry.date) })}
              guidance={t("guidance.germination")}
              topic="troubleshooting"
            />
          );
        }
        const { event, isLate } = entry;
        const title = t(`steps:action.${event.action}`);
        return (
          <TimelineRow
            key={event.type}
            {...position}
            {...describeDate(event, isLate)}
            appearance={ACTION_APPEARANCE[event.action]}
            title={title}
            guidance={t(`guidance.${event.action}`, {
              hours: planting.varietySnapshot.presoakHours,
              seed: formatWeight(planting.seedGramsPerTray),
            })}
            topic={GUIDE_TOPICS[event.type]}
            checkbox={
              <Checkbox
                label={title}
                isChecked={event.done}
                onChange={() => {
                  onToggle(event);
                }}
              />
            }
          />
        );
      })}
    </Card>
  );
}
