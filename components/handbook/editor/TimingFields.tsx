import { type ReactElement, useEffect } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import type { VarietyFormSectionProps } from "@/components/handbook/editor/sectionProps";
import { StageBar } from "@/components/steps/StageBar";
import { TIMING_FIELDS } from "@/domain/varieties/variety";
import { parseTimingTexts } from "@/domain/varieties/varietyForm";

export function TimingFields({
  form: { control, subscribe, trigger },
}: VarietyFormSectionProps): ReactElement {
  const { t } = useTranslation("handbook");
  const timings = useWatch({ control, compute: parseTimingTexts });
  const { isSubmitted } = useFormState({ control });

  // The order of the days is reported on the harvest fields, whichever day breaks or restores it.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      name: TIMING_FIELDS,
      formState: { values: true },
      callback: ({ type }) => {
        if (type === "change") void trigger(["harvestMinDays", "harvestMaxDays"]);
      },
    });
  }, [isSubmitted, subscribe, trigger]);

  return (
    <>
      <FieldRow>
        {TIMING_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`field.${name}`)}
            prefix={name.startsWith("harvest") ? t("editor.dayPrefix") : undefined}
            suffix={
              name.startsWith("harvest")
                ? undefined
                : t(name === "presoakHours" ? "editor.hours" : "editor.days")
            }
            keyboardType="number-pad"
            selectTextOnFocus
          />
        ))}
      </FieldRow>
      <Card>
        {timings ? (
          <StageBar timings={timings} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {t("editor.noStages")}
          </AppText>
        )}
      </Card>
    </>
  );
}
