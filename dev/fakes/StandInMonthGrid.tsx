import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getDateParts,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
  toLocalInstant,
} from "@/domain/dates/localDate";
import type { DatePickerProps } from "@/services/AppServices";

const WEEK_COUNT = 6;
const monthFormat = new Intl.DateTimeFormat("en-US", { month: "long", year: "numeric" });
const weekdayFormat = new Intl.DateTimeFormat("en-US", { weekday: "narrow" });

const formatDate = (format: Intl.DateTimeFormat, date: LocalDate): string =>
  format.format(toLocalInstant(date, "12:00"));

interface StandInMonthGridProps extends Pick<DatePickerProps, "value" | "firstWeekday" | "onChange"> {
  isSelectable: (date: LocalDate) => boolean;
}

export function StandInMonthGrid(props: StandInMonthGridProps): ReactElement {
  const { value, firstWeekday, isSelectable, onChange } = props;
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const gridStart = getWeekStart(monthStart, firstWeekday);
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listDates(addDays(gridStart, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  ).filter((week) => week.some((date) => getMonthStart(date) === monthStart));

  const renderDay = (date: LocalDate): ReactElement => (
    <Pressable
      role="button"
      aria-label={date}
      disabled={!isSelectable(date)}
      className={`min-h-11 w-full max-w-11 items-center justify-center rounded-full active:opacity-60 ${date === value ? "bg-button" : ""} ${isSelectable(date) ? "" : "opacity-40"}`}
      onPress={() => {
        onChange(date);
      }}
    >
      <AppText variant="caption" weight="semibold" color={date === value ? "onButton" : "text"}>
        {getDateParts(date).day}
      </AppText>
    </Pressable>
  );

  return (
    <View>
      <View className="mb-2 flex-row items-center gap-2">
        <AppText weight="bold" className="flex-1">
          {formatDate(monthFormat, monthStart)}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Show earlier month"
          onPress={() => {
            setMonthStart(addMonths(monthStart, -1));
          }}
        />
        <IconButton
          icon="chevron-right"
          label="Show later month"
          onPress={() => {
            setMonthStart(addMonths(monthStart, 1));
          }}
        />
      </View>
      <View aria-hidden className="flex-row">
        {listDates(gridStart, DAYS_PER_WEEK).map((date) => (
          <AppText key={date} variant="caption" color="textMuted" className="flex-1 text-center">
            {formatDate(weekdayFormat, date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1 items-center">
              {getMonthStart(date) === monthStart && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
