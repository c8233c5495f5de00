import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { DayCell } from "@/components/calendar/DayCell";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useAppearance } from "@/components/theme/useAppearance";
import { getAdjacentDate, getPeriodRange } from "@/domain/calendar/periods";
import { DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from "@/domain/dates/localDate";
import { selectCalendarGrid } from "@/store/calendar/calendarSelectors";
import { selectToday } from "@/store/clock/todaySlice";
import { settingsChanged } from "@/store/settings/settingsSlice";

/** In a shorter window, a month would push today's jobs off the screen. */
const MIN_MONTH_WINDOW_HEIGHT = 800;
const SWIPE_SLOP = 16;
const MIN_SWIPE_DISTANCE = 40;

interface CalendarCardProps {
  selectedDate: LocalDate;
  /** Needs a stable identity, because the day cells are memoized. */
  onSelect: (date: LocalDate) => void;
}

function useCalendarView(): "month" | "week" {
  const { scale } = useAppearance();
  const { height } = useWindowDimensions();
  const storedView = useAppSelector((state) => state.settings.calendarView);
  return storedView ?? (height >= MIN_MONTH_WINDOW_HEIGHT * scale ? "month" : "week");
}

export function CalendarCard({ selectedDate, onSelect }: CalendarCardProps): ReactElement {
  const { t } = useTranslation("calendar");
  const { firstWeekday, formatMonth, formatShortMonth, formatWeekday } = useFormatters();
  const { isLargeText } = useAppearance();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const view = useCalendarView();
  const weeks = useAppSelector((state) => selectCalendarGrid(state, selectedDate, view));
  const otherView = view === "month" ? "week" : "month";
  const title = isLargeText ? formatShortMonth(selectedDate) : formatMonth(selectedDate);

  function showAdjacentPeriod(direction: -1 | 1): void {
    onSelect(getAdjacentDate(getPeriodRange(selectedDate, view, firstWeekday), direction, today));
  }

  const swipe = usePanGesture({
    testID: "calendar-swipe",
    runOnJS: true,
    activeOffsetX: [-SWIPE_SLOP, SWIPE_SLOP],
    failOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        showAdjacentPeriod(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <Card padding="none" className="px-1 pb-1">
      <View className="flex-row flex-wrap items-center">
        <Pressable
          role="button"
          aria-label={t(`grid.show.${otherView}`, { title })}
          aria-expanded={view === "month"}
          onPress={() => dispatch(settingsChanged({ calendarView: otherView }))}
          className="min-h-11 max-w-full grow flex-row items-center pl-3 active:opacity-60"
        >
          <AppText weight="semibold" className="shrink">
            {title}
          </AppText>
          <Icon name={view === "month" ? "menu-up" : "menu-down"} color="textMuted" />
        </Pressable>
        <View className="ml-auto flex-row items-center">
          {selectedDate !== today && (
            <Chip
              label={t("today")}
              accessibilityLabel={t("grid.backToToday")}
              onPress={() => onSelect(today)}
            />
          )}
          <IconButton
            icon="chevron-left"
            variant="plain"
            label={t(`grid.previous.${view}`)}
            onPress={() => showAdjacentPeriod(-1)}
          />
          <IconButton
            icon="chevron-right"
            variant="plain"
            label={t(`grid.next.${view}`)}
            onPress={() => showAdjacentPeriod(1)}
          />
        </View>
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listDates(getWeekStart(today, firstWeekday), DAYS_PER_WEEK).map((date) => (
          <AppText key={date} variant="micro" color="textMuted" className="flex-1 text-center">
            {formatWeekday(date, "narrow")}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View role="radiogroup" aria-label={title} collapsable={false}>
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} className="flex-row">
              {week.map((day, dayIndex) =>
                day === null ? (
                  <View key={dayIndex} className="flex-1" />
                ) : (
                  <DayCell
                    key={day.date}
                    day={day}
                    isSelected={day.date === selectedDate}
                    isToday={day.date === today}
                    onSelect={onSelect}
                  />
                ),
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}
