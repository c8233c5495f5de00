import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateField } from "@/components/common/DateField";
import { Field, FieldRow } from "@/components/common/Field";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Stepper } from "@/components/common/Stepper";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import { getFirstPlantDate } from "@/domain/newPlanting/formValues";
import { getPlantDateRange, type Planting } from "@/domain/plantings/planting";
import {
  MAX_REPEAT_INTERVAL,
  MAX_SERIES_COUNT,
  MIN_SERIES_COUNT,
  REPEAT_ENDS,
  REPEAT_UNITS,
  type RepeatRule,
} from "@/domain/series/repeatRule";

function RepeatFields({ form }: { form: NewPlantingForm }): ReactElement {
  const { values, errors, today, changeValues } = form;
  const { repeat } = values;
  const { t } = useTranslation("newPlanting");
  const translateError = useValidationMessage();
  const changeRule = (changes: Partial<RepeatRule>): void =>
    changeValues({ repeat: { ...repeat, ...changes } });
  return (
    <View className="gap-3 pb-3">
      <FieldRow>
        <Stepper
          label={t("repeat.every")}
          value={repeat.interval}
          min={1}
          max={MAX_REPEAT_INTERVAL}
          error={translateError(errors.repeat?.interval)}
          onChange={(interval) => changeRule({ interval })}
        />
        <Field label={t("repeat.unit")}>
          <SegmentedControl
            label={t("repeat.unit")}
            options={REPEAT_UNITS.map((unit) => ({ value: unit, label: t(`repeat.units.${unit}`) }))}
            value={repeat.unit}
            onChange={(unit) => changeRule({ unit })}
          />
        </Field>
      </FieldRow>
      <SegmentedControl
        label={t("repeat.end")}
        options={REPEAT_ENDS.map((end) => ({ value: end, label: t(`repeat.ends.${end}`) }))}
        value={repeat.end}
        onChange={(end) => changeRule({ end })}
      />
      {repeat.end === "count" ? (
        <Stepper
          label={t("repeat.count")}
          value={repeat.count}
          min={MIN_SERIES_COUNT}
          max={MAX_SERIES_COUNT}
          error={translateError(errors.repeat?.count)}
          onChange={(count) => changeRule({ count })}
        />
      ) : (
        <DateField
          label={t("repeat.untilDate")}
          value={repeat.untilDate}
          minimumDate={getFirstPlantDate(values, today)}
          maximumDate={getPlantDateRange(today).maximumDate}
          error={translateError(errors.repeat?.untilDate)}
          onChange={(untilDate) => changeRule({ untilDate })}
        />
      )}
    </View>
  );
}

interface RepeatSectionProps {
  form: NewPlantingForm;
  /** The draft plantings: only the first while the rule is off or invalid. */
  plantings: readonly Planting[];
}

export function RepeatSection({ form, plantings }: RepeatSectionProps): ReactElement {
  const { isRepeated, repeat } = form.values;
  const { t } = useTranslation("newPlanting");
  const { formatDateWithYear, formatWeekday } = useFormatters();
  const lastDate = plantings.slice(1).at(-1)?.plantDate;
  const summary =
    lastDate &&
    t("repeat.summary", {
      interval: t(`repeat.interval.${repeat.unit}`, {
        count: repeat.interval,
        weekday: formatWeekday(lastDate, "long"),
      }),
      count: plantings.length,
      date: formatDateWithYear(lastDate),
    });
  return (
    <View>
      <SwitchRow
        title={t("repeat.title")}
        subtitle={summary ?? t("repeat.off")}
        icon="repeat"
        tone={isRepeated ? "accent" : "neutral"}
        isChecked={isRepeated}
        onChange={(isChecked) => form.changeValues({ isRepeated: isChecked })}
      />
      {isRepeated && <RepeatFields form={form} />}
    </View>
  );
}
