import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useMemo } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { SelectField } from "@/components/common/SelectField";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { FormSection } from "@/components/handbook/editor/FormSection";
import { IllustrationFields } from "@/components/handbook/editor/IllustrationFields";
import { NameFields } from "@/components/handbook/editor/NameFields";
import { TimingFields } from "@/components/handbook/editor/TimingFields";
import { TipFields } from "@/components/handbook/editor/TipFields";
import { useFormatters } from "@/components/hooks/useFormatters";
import { DIFFICULTIES, type Variety } from "@/domain/varieties/variety";
import {
  createVarietyFormSchema,
  toVarietyFormValues,
  type VarietyDraft,
} from "@/domain/varieties/varietyForm";

interface VarietyFormProps {
  draft: VarietyDraft;
  varieties: readonly Variety[];
  isNew: boolean;
  onSave: (variety: Variety) => void;
}

export function VarietyForm({ draft, varieties, isNew, onSave }: VarietyFormProps): ReactElement {
  const { t } = useTranslation(["handbook", "common"]);
  const { weightUnit } = useFormatters();
  const schema = useMemo(
    () => createVarietyFormSchema({ draft, varieties, weightUnit }),
    [draft, varieties, weightUnit],
  );
  const form = useForm({
    defaultValues: toVarietyFormValues(draft, weightUnit),
    resolver: zodResolver(schema),
  });
  const { control } = form;
  const { leaveDialog, allowLeave } = useLeaveConfirmation(form.formState.isDirty);
  const submitForm = form.handleSubmit((variety) => {
    allowLeave();
    onSave(variety);
  });
  const optional = t("common:optional");

  return (
    <Screen
      header={<Header title={t(isNew ? "addPlant" : "editor.editTitle")} />}
      footer={<Button label={t("editor.save")} onPress={() => void submitForm()} />}
    >
      <NameFields form={form} />
      <FormSection title={t("detail.stages")} hint={t(isNew ? "editor.daysHint" : "editor.editDaysHint")}>
        <TimingFields form={form} />
      </FormSection>
      <FormSection title={t("editor.seedSection")} hint={t("editor.seedHint")}>
        <FormTextField
          control={control}
          name="seedingRateGPer1020"
          label={t("editor.seedingRate")}
          suffix={weightUnit}
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="typicalYieldGPer1020"
          label={t("editor.yield")}
          placeholder={optional}
          suffix={weightUnit}
          keyboardType="decimal-pad"
        />
        <Controller
          control={control}
          name="difficulty"
          render={({ field }) => (
            <SelectField
              label={t("field.difficulty")}
              options={DIFFICULTIES.map((value) => ({ value, label: t(`difficulty.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="flavorNotes"
          label={t("field.flavorNotes")}
          placeholder={optional}
        />
      </FormSection>
      <FormSection title={t("editor.pictureSection")}>
        <IllustrationFields form={form} />
      </FormSection>
      <FormSection title={t("field.tips")} hint={t("editor.tipsHint")}>
        <TipFields form={form} />
      </FormSection>
      <FormSection title={t("editor.moreSection")}>
        <FormTextField
          control={control}
          name="otherNames"
          label={t("field.otherNames")}
          hint={t("editor.otherNamesHint")}
          placeholder={optional}
          multiline
        />
        <FormTextField control={control} name="family" label={t("field.family")} placeholder={optional} />
        <FormTextField
          control={control}
          name="safetyNote"
          label={t("field.safetyNote")}
          placeholder={optional}
          multiline
        />
        <FormTextField
          control={control}
          name="sourceCredit"
          label={t("field.sourceCredit")}
          placeholder={optional}
          multiline
        />
      </FormSection>
      {leaveDialog}
    </Screen>
  );
}
