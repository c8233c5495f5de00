import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { TextField } from "@/components/common/TextField";
import { StandInMonthGrid } from "@/dev/fakes/StandInMonthGrid";
import { getMonthStart, isLocalDate, type LocalDate } from "@/domain/dates/localDate";
import type { DatePickerProps, DateTimePickers, TimePickerProps } from "@/services/AppServices";

const TIME_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

function DatePicker({
  value,
  minimumDate,
  maximumDate,
  firstWeekday,
  onChange,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isSelectable = (date: LocalDate): boolean =>
    date >= (minimumDate ?? date) && date <= (maximumDate ?? date);

  function handleChange(nextText: string): void {
    setText(nextText);
    if (isLocalDate(nextText) && isSelectable(nextText)) onChange(nextText);
  }

  return (
    <View className="w-full gap-3">
      <StandInMonthGrid
        key={getMonthStart(value)}
        value={value}
        firstWeekday={firstWeekday}
        isSelectable={isSelectable}
        onChange={handleChange}
      />
      <TextField label="Date (YYYY-MM-DD)" maxLength={10} value={text} onChangeText={handleChange} />
    </View>
  );
}

function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <TextField
      label="Time (HH:MM)"
      className="w-full"
      maxLength={5}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        if (TIME_PATTERN.test(nextText)) onChange(nextText);
      }}
    />
  );
}

/** Replaces the native pickers, which render nothing in a browser or under Jest. */
export const standInPickers: DateTimePickers = { presentation: "inline", DatePicker, TimePicker };
