import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { FormSheet } from "@/components/common/FormSheet";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { BagWeightField } from "@/components/seedSources/BagWeightField";
import type { LotBalance } from "@/domain/seeds/lotBalances";
import { correctionFormSchema } from "@/domain/seeds/purchaseForm";
import { recordCorrection } from "@/store/seeds/seedThunks";

/** Open while it is mounted. */
export function CorrectionSheet({ lot, onClose }: { lot: LotBalance; onClose: () => void }): ReactElement {
  const { t } = useTranslation("seedSources");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { weightUnit, formatWeight } = useFormatters();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { remainingGrams: { amount: "", unit: weightUnit } },
    resolver: zodResolver(correctionFormSchema),
  });
  const { field, fieldState } = useController({ control, name: "remainingGrams" });

  function saveCorrection({ remainingGrams }: { remainingGrams: number }): void {
    onClose();
    const receipt = dispatch(recordCorrection(lot.source, lot.purchase.id, remainingGrams));
    showUndoToast(t("correction.saved", { weight: formatWeight(remainingGrams) }), receipt);
  }

  return (
    <FormSheet
      title={t("correction.title")}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("correction.save")} onPress={() => void handleSubmit(saveCorrection)()} />}
    >
      <AppText color="textMuted">
        {t("correction.hint", { weight: formatWeight(lot.remainingGrams) })}
      </AppText>
      <BagWeightField
        label={t("correction.weight")}
        value={field.value}
        error={fieldState.error}
        onChange={field.onChange}
      />
      <Button
        label={t("correction.usedUp")}
        variant="text"
        onPress={() => {
          saveCorrection({ remainingGrams: 0 });
        }}
      />
    </FormSheet>
  );
}
