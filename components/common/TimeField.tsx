import type { ReactElement } from "react";

import type { FieldProps } from "@/components/common/Field";
import { PickerField } from "@/components/common/PickerField";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";

interface TimeFieldProps extends FieldProps {
  /** "HH:MM". */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, ...fieldProps }: TimeFieldProps): ReactElement {
  const { pickers, locale } = useServices();
  const { formatTime } = useFormatters();
  return (
    <PickerField
      {...fieldProps}
      icon="clock-outline"
      text={formatTime(value)}
      renderPicker={(bindings) => (
        <pickers.TimePicker {...bindings} value={value} uses24HourClock={locale.uses24HourClock} />
      )}
    />
  );
}
