import { type ReactElement, useState } from "react";
import { Pressable, Text, View } from "react-native";

import { STAND_IN_COLORS } from "@/dev/fakes/StandInInput";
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

interface StandInMonthGridProps extends DatePickerProps {
  isSelectable: (date: LocalDate) => boolean;
}

export function StandInMonthGrid(props: StandInMonthGridProps): ReactElement {
  const { value, firstWeekday, colorScheme, accentColor, isSelectable, onChange } = props;
  const colors = STAND_IN_COLORS[colorScheme];
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const gridStart = getWeekStart(monthStart, firstWeekday);
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listDates(addDays(gridStart, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  ).filter((week) => week.some((date) => getMonthStart(date) === monthStart));

  const renderMonthButton = (label: string, glyph: string, monthCount: number): ReactElement => (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-11 min-w-11 items-center justify-center rounded-full active:opacity-60"
      style={{ backgroundColor: colors.field }}
      onPress={() => {
        setMonthStart(addMonths(monthStart, monthCount));
      }}
    >
      <Text style={{ color: colors.text }}>{glyph}</Text>
    </Pressable>
  );

  const renderDay = (date: LocalDate): ReactElement => (
    <Pressable
      role="button"
      aria-label={date}
      disabled={!isSelectable(date)}
      className="min-h-11 w-full max-w-11 items-center justify-center rounded-full active:opacity-60"
      style={[date === value && { backgroundColor: accentColor }, !isSelectable(date) && { opacity: 0.35 }]}
      onPress={() => {
        onChange(date);
      }}
    >
      <Text style={{ color: date === value ? colors.background : colors.text }}>
        {getDateParts(date).day}
      </Text>
    </Pressable>
  );

  return (
    <View>
      <View className="mb-2 flex-row items-center gap-2">
        <Text style={{ color: colors.text, flex: 1 }}>{formatDate(monthFormat, monthStart)}</Text>
        {renderMonthButton("Show earlier month", "‹", -1)}
        {renderMonthButton("Show later month", "›", 1)}
      </View>
      <View aria-hidden className="flex-row">
        {listDates(gridStart, DAYS_PER_WEEK).map((date) => (
          <Text key={date} style={{ color: colors.mutedText, flex: 1, textAlign: "center" }}>
            {formatDate(weekdayFormat, date)}
          </Text>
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
