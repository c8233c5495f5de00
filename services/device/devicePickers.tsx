import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { type LocalDate, toLocalDate, toLocalInstant, toLocalTime } from "@/domain/dates/localDate";
import type {
  DatePickerProps,
  DateTimePickers,
  PickerAppearance,
  TimePickerProps,
} from "@/services/AppServices";

/** The day that carries a time picker's value. It has no daylight saving transition, so every time exists. */
const TIME_PICKER_DATE: LocalDate = "2001-01-10";

interface NativePickerProps extends PickerAppearance {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  androidOptions: Pick<AndroidNativeProps, "firstDayOfWeek" | "is24Hour">;
  onChange: (instant: Date) => void;
  onDismiss: () => void;
}

/** Uses the imperative API, because the library's component opens the dialog again for each new callback. */
function AndroidPicker(props: NativePickerProps): null {
  const { mode, value, minimumDate, maximumDate, androidOptions } = props;
  const handleChange = useEffectEvent(props.onChange);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const getDialogOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate, ...androidOptions }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, instant) => {
        handleChange(instant);
      },
      onDismiss: () => {
        handleDismiss();
      },
      // The library discards the error otherwise. Thrown here, it reaches the rejection tracker.
      onError: (error) => {
        handleDismiss();
        throw error;
      },
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

/** iOS takes the first weekday and the hour cycle from the system settings. */
function IosPicker(props: NativePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === "date" ? "inline" : "spinner"}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, instant) => {
        props.onChange(instant);
      }}
    />
  );
}

const isAndroid = Platform.OS === "android";
const NativePicker = isAndroid ? AndroidPicker : IosPicker;

function DatePicker({
  value,
  minimumDate,
  maximumDate,
  firstWeekday,
  onChange,
  ...props
}: DatePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="date"
      // Noon exists on every day in every time zone; midnight does not.
      value={toLocalInstant(value, "12:00")}
      minimumDate={minimumDate === undefined ? undefined : toLocalInstant(minimumDate, "00:00")}
      maximumDate={maximumDate === undefined ? undefined : toLocalInstant(maximumDate, "23:59")}
      androidOptions={{ firstDayOfWeek: firstWeekday as AndroidNativeProps["firstDayOfWeek"] }}
      onChange={(instant) => {
        onChange(toLocalDate(instant));
      }}
    />
  );
}

function TimePicker({ value, uses24HourClock, onChange, ...props }: TimePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="time"
      value={toLocalInstant(TIME_PICKER_DATE, value)}
      androidOptions={{ is24Hour: uses24HourClock }}
      onChange={(instant) => {
        onChange(toLocalTime(instant));
      }}
    />
  );
}

export const devicePickers: DateTimePickers = {
  presentation: isAndroid ? "dialog" : "inline",
  DatePicker,
  TimePicker,
};
