import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { DateField } from "@/components/common/DateField";
import { FieldRow } from "@/components/common/Field";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Stepper } from "@/components/common/Stepper";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import {
  convertDateToMode,
  DATE_MODES,
  getRequestedPlantDate,
  isReadyByTooSoon,
  toDateValues,
} from "@/domain/newPlanting/formValues";
import { getPlantDateRange, MAX_TRAY_COUNT } from "@/domain/plantings/planting";
import { calculateBaseDates } from "@/domain/plantings/schedule";

/** The date mode, the date and the tray count. */
export function DateFields({ form }: { form: NewPlantingForm }): ReactElement {
  const { values, errors, today, changeValues } = form;
  const { t } = useTranslation("newPlanting");
  const { formatDate } = useFormatters();
  const translateError = useValidationMessage();
  const { minimumDate, maximumDate } = getPlantDateRange(today);
  const isReadyBy = values.dateMode === "readyBy";
  const isTooSoon = isReadyByTooSoon(values, today);
  const plantDate = formatDate(getRequestedPlantDate(values));

  return (
    <>
      <SegmentedControl
        label={t("date.mode")}
        options={DATE_MODES.map((mode) => ({ value: mode, label: t(`date.modes.${mode}`) }))}
        value={values.dateMode}
        onChange={(dateMode) => changeValues({ dateMode, date: convertDateToMode(values, dateMode) })}
      />
      <FieldRow>
        <DateField
          label={t(`date.labels.${values.dateMode}`)}
          value={values.date}
          minimumDate={isReadyBy ? today : minimumDate}
          maximumDate={maximumDate}
          hint={
            isReadyBy && !isTooSoon && values.varietyId !== ""
              ? t("date.plantOnHint", { date: plantDate })
              : undefined
          }
          error={translateError(errors.date)}
          onChange={(date) => changeValues(toDateValues(values.dateMode, date, today))}
        />
        <Stepper
          label={t("trays")}
          value={values.trayCount}
          min={1}
          max={MAX_TRAY_COUNT}
          error={translateError(errors.trayCount)}
          onChange={(trayCount) => changeValues({ trayCount })}
        />
      </FieldRow>
      {isTooSoon && (
        <Banner
          tone="light"
          icon="calendar-alert"
          title={t("date.passedTitle")}
          message={t("date.passedMessage", {
            plantDate,
            harvestDate: formatDate(calculateBaseDates(today, values.timings).harvestStart),
          })}
          action={{
            label: t("date.plantToday"),
            onPress: () => changeValues(toDateValues("plantOn", today, today)),
          }}
        />
      )}
    </>
  );
}
