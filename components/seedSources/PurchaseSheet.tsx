import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { DateField } from "@/components/common/DateField";
import { FieldRow } from "@/components/common/Field";
import { FormSheet } from "@/components/common/FormSheet";
import { FormTextField } from "@/components/common/FormTextField";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { BagWeightField } from "@/components/seedSources/BagWeightField";
import {
  createPurchaseFormSchema,
  type PurchaseFields,
  toPurchaseFormValues,
} from "@/domain/seeds/purchaseForm";
import type { Purchase, SeedSource } from "@/domain/seeds/seedSource";
import { selectToday } from "@/store/clock/todaySlice";
import { deletePurchase, savePurchase } from "@/store/seeds/seedThunks";

interface PurchaseSheetProps {
  source: SeedSource;
  /** Omit to record a new purchase. */
  purchase?: Purchase;
  onClose: () => void;
}

/** Open while it is mounted. */
export function PurchaseSheet({ source, purchase, onClose }: PurchaseSheetProps): ReactElement {
  const { t } = useTranslation(["seedSources", "common"]);
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { createId } = useServices();
  const { weightUnit } = useFormatters();
  const today = useAppSelector(selectToday);
  // Fixed for the life of the form, so that a double tap on Save records one purchase.
  const [id] = useState(() => purchase?.id ?? createId());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toPurchaseFormValues(purchase, weightUnit, today),
    resolver: zodResolver(createPurchaseFormSchema(purchase, weightUnit)),
  });
  const weight = useController({ control, name: "grams" });
  const { field: date } = useController({ control, name: "date" });

  function submitPurchase(fields: PurchaseFields): void {
    onClose();
    showUndoToast(t("purchase.saved"), dispatch(savePurchase(source, { ...fields, id })));
  }

  return (
    <FormSheet
      title={t(purchase ? "purchase.edit" : "purchase.add")}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("purchase.save")} onPress={() => void handleSubmit(submitPurchase)()} />}
    >
      <BagWeightField
        label={t("purchase.weight")}
        value={weight.field.value}
        error={weight.fieldState.error}
        onChange={weight.field.onChange}
      />
      <FormTextField
        control={control}
        name="lotNumber"
        label={t("purchase.lotNumber")}
        hint={t("purchase.lotNumberHint")}
        placeholder={t("common:optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <DateField
          label={t("purchase.date")}
          value={date.value}
          maximumDate={today}
          onChange={date.onChange}
        />
        <FormTextField
          control={control}
          name="price"
          label={t("purchase.price")}
          placeholder={t("common:optional")}
          keyboardType="decimal-pad"
        />
      </FieldRow>
      {purchase && (
        <Button
          label={t("purchase.delete")}
          variant="danger"
          isCompact
          className="mt-2"
          onPress={() => {
            onClose();
            showUndoToast(t("purchase.deleted"), dispatch(deletePurchase(source, id)), "warning");
          }}
        />
      )}
    </FormSheet>
  );
}
