import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { FormSheet } from "@/components/common/FormSheet";
import { FormTextField } from "@/components/common/FormTextField";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch } from "@/components/hooks/useStore";
import { formatWeightInput } from "@/domain/numbers/numberInput";
import type { Crop } from "@/domain/sowingPlan/crop";
import { createYieldFormSchema, getEnteredGramsPerTray } from "@/domain/sowingPlan/yieldForm";
import { saveExpectedYield } from "@/store/sowingPlan/sowingPlanThunks";

/** Asks for the yields of all `crops` in one form. A field may stay blank. */
export function YieldSheet({
  crops,
  onClose,
}: {
  crops: readonly Crop[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const { weightUnit } = useFormatters();
  const enteredGrams = crops.map(getEnteredGramsPerTray);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      yields: enteredGrams.map((grams) => ({ amount: formatWeightInput(grams, weightUnit) })),
    },
    resolver: zodResolver(createYieldFormSchema(weightUnit, enteredGrams[0])),
  });
  const submitForm = handleSubmit(({ yields }) => {
    crops.forEach((crop, index) => {
      const grams = yields[index]?.amount;
      if (grams !== enteredGrams[index]) dispatch(saveExpectedYield(crop, grams));
    });
    onClose();
  });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={t("yield.title")}
      onClose={onClose}
      footer={<Button label={t("yield.save")} onPress={() => void submitForm()} />}
    >
      <AppText color="textMuted">{t("yield.message")}</AppText>
      {crops.map(({ variety }, index) => (
        <FormTextField
          key={variety.id}
          control={control}
          name={`yields.${index}.amount`}
          label={variety.name}
          keyboardType="decimal-pad"
          suffix={weightUnit}
        />
      ))}
    </FormSheet>
  );
}
