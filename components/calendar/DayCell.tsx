import isDeepEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { getActionName, JOB_APPEARANCE } from "@/components/calendar/jobAppearance";
import { AppText } from "@/components/common/AppText";
import { useFormatters } from "@/components/hooks/useFormatters";
import { type Tone, TONE_TOKENS } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";
import type { GridDay } from "@/domain/calendar/calendarGrid";
import { getDateParts, type LocalDate } from "@/domain/dates/localDate";
import { i18n } from "@/i18n/i18n";

const STAGE_TONES: readonly Tone[] = ["presoak", "stack", "blackout", "light", "accent"];
/** More dots than this are drawn smaller, to keep them apart from the next day's. */
const MAX_FULL_SIZE_DOT_COUNT = 3;

function listDotTones({ actions, hasPackingList }: GridDay): Tone[] {
  const tones = STAGE_TONES.filter((tone) => actions.some((action) => JOB_APPEARANCE[action].tone === tone));
  return tones.length === 0 && hasPackingList ? ["neutral"] : tones;
}

function describeJobs({ jobCount, namedJobs, actions, hasOverdueJob, hasPackingList }: GridDay): string {
  const parts: string[] = namedJobs.map(({ action, varietyName }) =>
    i18n.t("calendar:grid.namedJob", { action: getActionName(action, "short"), variety: varietyName }),
  );
  if (jobCount > namedJobs.length) {
    const actionNames = new Set(actions.map((action) => getActionName(action, "short")));
    parts.push(i18n.t("calendar:grid.jobCount", { count: jobCount }), ...actionNames);
  }
  if (hasPackingList) parts.push(i18n.t("workSheet:packing.title"));
  if (hasOverdueJob) parts.push(i18n.t("steps:overdue"));
  return parts.length > 0 ? parts.join(", ") : i18n.t("calendar:grid.noJobs");
}

interface DayCellProps {
  day: GridDay;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: LocalDate) => void;
}

export const DayCell = memo(function DayCell({
  day,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation("calendar");
  const { colors, isLargeText } = useAppearance();
  const date = useFormatters().formatLongDate(day.date);
  const dotTones = listDotTones(day);
  const hasSmallDots = dotTones.length > MAX_FULL_SIZE_DOT_COUNT;
  const unselectedClass = day.hasOverdueJob ? "bg-danger-muted" : "bg-transparent";
  const unselectedColor = day.hasOverdueJob ? "danger" : "text";
  const label = t("grid.dayLabel", {
    date: isToday ? t("grid.todayLabel", { date }) : date,
    jobs: describeJobs(day),
  });
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(day.date)}
      className="min-h-11 flex-1 items-center gap-px pb-1 active:opacity-60"
    >
      <View
        className={`min-h-[30px] items-center justify-center rounded-full border-2 ${isLargeText ? "self-stretch" : "min-w-[30px]"} ${isSelected ? "bg-button" : unselectedClass} ${isToday && !isSelected ? "border-accent" : "border-transparent"}`}
      >
        <AppText
          numberOfLines={1}
          adjustsFontSizeToFit
          weight={isSelected || isToday || day.hasOverdueJob ? "bold" : "regular"}
          color={isSelected ? "onButton" : unselectedColor}
        >
          {getDateParts(day.date).day}
        </AppText>
      </View>
      <View className={`h-2 flex-row items-center ${hasSmallDots ? "gap-px" : "gap-0.5"}`}>
        {dotTones.map((tone) => (
          <View
            key={tone}
            className={`rounded-full ${hasSmallDots ? "h-1 w-1" : "h-[5px] w-[5px]"}`}
            style={{ backgroundColor: colors[TONE_TOKENS[tone].strong] }}
          />
        ))}
      </View>
    </Pressable>
  );
}, isDeepEqual);
