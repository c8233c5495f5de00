import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/common/DateField";
import { FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { Stepper } from "@/components/common/Stepper";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import { LossReasonField } from "@/components/plantings/LossReasonField";
import type { OutcomeFormValues } from "@/domain/plantings/outcomeForm";
import type { Outcome, OutcomeKind, OutcomeLimits } from "@/domain/plantings/outcomes";

interface OutcomeFieldsProps {
  control: Control<OutcomeFormValues, unknown, Outcome>;
  kind: OutcomeKind;
  limits: OutcomeLimits;
}

export function OutcomeFields({ control, kind, limits }: OutcomeFieldsProps): ReactElement {
  const { t } = useTranslation("plantings");
  const { weightUnit } = useFormatters();
  const translateError = useValidationMessage();
  const date = useController({ control, name: "date" });
  const trayCount = useController({ control, name: "trayCount" });
  const reason = useController({ control, name: "reason" });
  const { minimumTrayCount: min, maximumTrayCount: max } = limits;
  return (
    <>
      {kind === "loss" && <LossReasonField value={reason.field.value} onChange={reason.field.onChange} />}
      <FieldRow>
        <DateField
          label={t("outcome.date")}
          value={date.field.value}
          onChange={date.field.onChange}
          minimumDate={limits.minimumDate}
          maximumDate={limits.maximumDate}
          error={translateError(date.fieldState.error)}
        />
        {max > 1 && (
          <Stepper
            label={t(`outcome.${kind}.trayCount`)}
            value={trayCount.field.value}
            onChange={trayCount.field.onChange}
            min={min}
            max={max}
            hint={t("outcome.trayCountHint", { max })}
            error={trayCount.fieldState.error && t("outcome.trayCountRange", { min, max })}
          />
        )}
      </FieldRow>
      {kind !== "loss" && (
        <FormTextField
          control={control}
          name="weight"
          label={t("outcome.weight")}
          hint={t(max > 1 ? "outcome.totalWeightHint" : "outcome.weightHint")}
          suffix={weightUnit}
          keyboardType="decimal-pad"
        />
      )}
    </>
  );
}
