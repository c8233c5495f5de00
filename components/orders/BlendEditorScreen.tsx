import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useFieldArray, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { Tag } from "@/components/common/Tag";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useToast } from "@/components/common/useToast";
import { useValidationMessage } from "@/components/common/useValidationMessage";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import type { ScreenProps } from "@/components/navigation/routes";
import { RemovableCard } from "@/components/orders/RemovableCard";
import { VarietyField } from "@/components/varieties/VarietyField";
import type { Blend } from "@/domain/orders/blend";
import {
  createBlendFormSchema,
  createBlendFormValues,
  MAX_BLEND_PART_COUNT,
  MIN_BLEND_PART_COUNT,
  splitPercentEvenly,
  sumPercentInputs,
  TOTAL_PERCENT,
} from "@/domain/orders/blendForm";
import { selectBlendById, selectBlends, selectOrderCountUsingBlend } from "@/store/orders/orderSelectors";
import { saveBlend } from "@/store/orders/orderThunks";

export default function BlendEditorScreen({ navigation, route }: ScreenProps<"BlendEditor">): ReactElement {
  const { t } = useTranslation("orders");
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { formatNumber } = useFormatters();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const translateError = useValidationMessage();
  const [blendId] = useState(() => route.params?.blendId ?? createId());
  const blend = useAppSelector((state) => selectBlendById(state, blendId));
  const orderCount = useAppSelector((state) => selectOrderCountUsingBlend(state, blendId));
  const otherBlends = useAppSelector(selectBlends).filter(({ id }) => id !== blendId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createBlendFormValues(blend),
    resolver: zodResolver(createBlendFormSchema(otherBlends.map(({ name }) => name))),
  });
  const { fields, append, remove, replace } = useFieldArray({ control, name: "parts" });
  const parts = useWatch({ control, name: "parts" });
  const totalPercent = sumPercentInputs(parts);
  const isComplete = totalPercent === TOTAL_PERCENT;
  const { leaveDialog, allowLeave } = useLeaveConfirmation(formState.isDirty);

  function saveAndLeave(changedBlend: Blend, message: string): void {
    showUndoToast(message, dispatch(saveBlend(changedBlend)), changedBlend.deleted ? "warning" : "success");
    allowLeave();
    navigation.goBack();
  }

  function deleteBlend(storedBlend: Blend): void {
    if (orderCount > 0) showToast({ message: t("blend.inUse", { count: orderCount }), tone: "danger" });
    else saveAndLeave({ ...storedBlend, deleted: true }, t("blend.deleted"));
  }

  const submitForm = handleSubmit(
    (output) => saveAndLeave({ ...output, id: blendId, updatedAt: "", deleted: false }, t("blend.saved")),
    () => showToast({ message: t("errors.checkFields"), tone: "danger" }),
  );

  return (
    <Screen
      header={
        <Header
          title={t(blend ? "blend.editTitle" : "list.newBlend")}
          action={
            blend && (
              <IconButton
                icon="trash-can-outline"
                label={t("blend.delete")}
                onPress={() => deleteBlend(blend)}
              />
            )
          }
        />
      }
      footer={<Button label={t("blend.save")} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("blend.name")}
        placeholder={t("blend.namePlaceholder")}
      />
      {fields.map(({ id }, index) => (
        <RemovableCard
          key={id}
          number={index + 1}
          onRemove={fields.length > MIN_BLEND_PART_COUNT ? () => remove(index) : undefined}
        >
          <Controller
            control={control}
            name={`parts.${index}.varietyId`}
            render={({ field, fieldState }) => (
              <VarietyField
                label={t("blend.variety", { number: index + 1 })}
                error={translateError(fieldState.error)}
                varietyId={field.value}
                onChange={(varietyId) => field.onChange(varietyId)}
              />
            )}
          />
          <FormTextField
            control={control}
            name={`parts.${index}.percent`}
            label={t("blend.share", { number: index + 1 })}
            keyboardType="decimal-pad"
            suffix="%"
          />
        </RemovableCard>
      ))}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Tag
          label={t("blend.total", { percent: formatNumber(totalPercent, 2) })}
          tone={isComplete ? "accent" : "light"}
          icon={isComplete ? "check" : "alert-outline"}
        />
        <Button
          variant="text"
          label={t("blend.splitEvenly")}
          onPress={() => replace(splitPercentEvenly(parts))}
        />
      </View>
      <Button
        variant="secondary"
        isCompact
        icon="plus"
        label={t("editor.addVariety")}
        isDisabled={fields.length >= MAX_BLEND_PART_COUNT}
        onPress={() => append({ varietyId: "", percent: "" }, { shouldFocus: false })}
      />
      {leaveDialog}
    </Screen>
  );
}
