import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/common/Field";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import { getPresoakChoice } from "@/domain/newPlanting/formValues";
import { PRESOAK_CHOICES } from "@/domain/newPlanting/presoakChoice";
import type { Planting } from "@/domain/plantings/planting";
import { getSowingDate } from "@/domain/plantings/presoak";
import { getSchedule } from "@/domain/plantings/schedule";

interface PresoakFieldProps {
  form: NewPlantingForm;
  /** The first draft planting, with the current choice applied. */
  planting: Planting;
}

export function PresoakField({ form, planting }: PresoakFieldProps): ReactElement {
  const { values, errors, today, changeValues } = form;
  const { t } = useTranslation("newPlanting");
  const { formatDate, formatDateTime } = useFormatters();
  const translateError = useValidationMessage();
  const choice = getPresoakChoice(values, today);
  const label = t("presoak.label", { count: values.timings.presoakHours });

  function describeChoice(): string {
    const { dates } = getSchedule(planting);
    if (planting.presoakEndsAt !== undefined) {
      const isOvernight = getSowingDate(planting) > dates.plant;
      return t(isOvernight ? "presoak.hints.overnight" : "presoak.hints.startNow", {
        drainTime: formatDateTime(planting.presoakEndsAt),
        date: formatDate(dates.plant),
      });
    }
    if (choice !== "remind") return t(choice === "done" ? "presoak.hints.done" : "presoak.hints.choose");
    return dates.presoak < today
      ? t("presoak.hints.remindLate")
      : t("presoak.hints.remind", { date: formatDate(dates.presoak) });
  }

  return (
    <Field label={label} hint={describeChoice()} error={translateError(errors.presoakChoice)}>
      <SegmentedControl
        label={label}
        options={PRESOAK_CHOICES.map((value) => ({ value, label: t(`presoak.choices.${value}`) }))}
        value={choice}
        onChange={(presoakChoice) => changeValues({ presoakChoice })}
      />
    </Field>
  );
}
