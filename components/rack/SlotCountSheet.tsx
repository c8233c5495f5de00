import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { FormSheet } from "@/components/common/FormSheet";
import { FormTextField } from "@/components/common/FormTextField";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { slotCountFormSchema } from "@/domain/rack/slotCountForm";
import { selectRackSlotCount } from "@/store/rack/rackSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";

export function SlotCountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["rack", "common"]);
  const dispatch = useAppDispatch();
  const storedSlotCount = useAppSelector(selectRackSlotCount);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { slotCount: String(storedSlotCount ?? "") },
    resolver: zodResolver(slotCountFormSchema),
  });
  const submitForm = handleSubmit(({ slotCount }) => {
    dispatch(settingsChanged({ rackSlotCount: slotCount ?? null }));
    onClose();
  });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={t("title")}
      onClose={onClose}
      footer={<Button label={t("common:save")} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="slotCount"
        label={t("slots.label")}
        hint={t("slots.hint")}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
