import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Disclosure } from "@/components/common/Disclosure";
import { FieldRow } from "@/components/common/Field";
import { FormTextField } from "@/components/common/FormTextField";
import { Stepper } from "@/components/common/Stepper";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { NewPlantingForm } from "@/components/newPlanting/useNewPlantingForm";
import { getFormRecipe } from "@/domain/newPlanting/buildPlantings";
import { toRecipeValues } from "@/domain/newPlanting/formValues";
import { listChangedTimingFields } from "@/domain/newPlanting/preferenceChanges";
import { MAX_DAY_COUNT, MAX_PRESOAK_HOURS, TIMING_FIELDS } from "@/domain/varieties/variety";
import type { Recipe } from "@/domain/varieties/varietyPreference";

interface AdjustSectionProps {
  form: NewPlantingForm;
  /** The variety's own values for the grower's tray size. */
  handbookRecipe: Recipe;
}

export function AdjustSection({ form, handbookRecipe }: AdjustSectionProps): ReactElement {
  const { control, values, errors, changeValues } = form;
  const { t } = useTranslation("newPlanting");
  const { formatWeight, weightUnit } = useFormatters();
  const translateError = useValidationMessage();
  const [isExpanded, setIsExpanded] = useState(false);

  const { timings, seedGramsPerTray } = getFormRecipe(values, weightUnit);
  const differences: string[] = listChangedTimingFields(timings, handbookRecipe.timings).map((field) =>
    t(`adjust.summary.${field}`, { count: timings[field] }),
  );
  if (seedGramsPerTray !== handbookRecipe.seedGramsPerTray) {
    differences.push(t("adjust.summary.seed", { weight: formatWeight(seedGramsPerTray) }));
  }
  const isAdjusted = differences.length > 0;
  // The summary is hidden while expanded: its changing height would move the steppers between taps.
  const hasSummary = isAdjusted && !isExpanded;

  return (
    <Disclosure
      title={t("adjust.title")}
      subtitle={
        hasSummary ? t("adjust.ownValues", { values: differences.join(", ") }) : t("adjust.handbookValues")
      }
      icon="tune-variant"
      tone={isAdjusted ? "accent" : "neutral"}
      isExpanded={isExpanded || errors.timings !== undefined || errors.seedPerTray !== undefined}
      onChange={setIsExpanded}
    >
      <FieldRow>
        {TIMING_FIELDS.map((field) => (
          <Stepper
            key={field}
            label={t(`adjust.fields.${field}`)}
            value={timings[field]}
            min={field === "germinationDays" ? 1 : 0}
            max={field === "presoakHours" ? MAX_PRESOAK_HOURS : MAX_DAY_COUNT}
            error={translateError(errors.timings?.[field])}
            onChange={(value) => changeValues({ timings: { ...timings, [field]: value } })}
          />
        ))}
      </FieldRow>
      <FormTextField
        control={control}
        name="seedPerTray"
        label={t("adjust.seedPerTray")}
        suffix={weightUnit}
        keyboardType="decimal-pad"
        hint={t("adjust.seedHint", { weight: formatWeight(handbookRecipe.seedGramsPerTray) })}
      />
      <AppText variant="caption" color="textMuted">
        {t("adjust.remembered")}
      </AppText>
      {isAdjusted && (
        <Button
          variant="secondary"
          isCompact
          icon="restore"
          label={t("adjust.reset")}
          onPress={() => changeValues(toRecipeValues(handbookRecipe, weightUnit))}
        />
      )}
    </Disclosure>
  );
}
