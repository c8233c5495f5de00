import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { StandInInput } from "@/dev/fakes/StandInInput";
import { StandInMonthGrid } from "@/dev/fakes/StandInMonthGrid";
import { getMonthStart, isLocalDate, type LocalDate } from "@/domain/dates/localDate";
import type { DatePickerProps, DateTimePickers, TimePickerProps } from "@/services/AppServices";

const TIME_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

function DatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, colorScheme, onChange } = props;
  const [text, setText] = useState(value);
  const isSelectable = (date: LocalDate): boolean =>
    date >= (minimumDate ?? date) && date <= (maximumDate ?? date);

  function handleChange(nextText: string): void {
    setText(nextText);
    if (isLocalDate(nextText) && isSelectable(nextText)) onChange(nextText);
  }

  return (
    <View className="gap-3">
      <StandInMonthGrid
        key={getMonthStart(value)}
        {...props}
        isSelectable={isSelectable}
        onChange={handleChange}
      />
      <StandInInput
        label="Date (YYYY-MM-DD)"
        colorScheme={colorScheme}
        maxLength={10}
        value={text}
        onChangeText={handleChange}
      />
    </View>
  );
}

function TimePicker({ value, colorScheme, onChange }: TimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <StandInInput
      label="Time (HH:MM)"
      colorScheme={colorScheme}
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
