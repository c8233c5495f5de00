import type { ReactElement } from "react";

import type { FieldProps } from "@/components/common/Field";
import { PickerField } from "@/components/common/PickerField";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { toLocalDate, type LocalDate } from "@/domain/dates/localDate";

interface DateFieldProps extends FieldProps {
  /** Null shows `placeholder`, and opens the picker on `minimumDate` or today. */
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  placeholder?: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { pickers, clock } = useServices();
  const { formatDate, firstWeekday } = useFormatters();
  const pickerDate = value ?? minimumDate ?? toLocalDate(clock.getNow());
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      text={value === null ? null : formatDate(value)}
      onChange={onChange}
      // An inline picker reports no change when the grower accepts the date that it opened on.
      onDone={() => {
        if (value === null) onChange(pickerDate);
      }}
      renderPicker={(bindings) => (
        <pickers.DatePicker
          {...bindings}
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          firstWeekday={firstWeekday}
        />
      )}
    />
  );
}
