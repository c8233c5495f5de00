import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { DoubleTapGuard } from "@/components/common/DoubleTapGuard";
import { FormSheet } from "@/components/common/FormSheet";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { OutcomeFields } from "@/components/plantings/OutcomeFields";
import { PlantingSummary } from "@/components/plantings/PlantingSummary";
import { countRemainingTrays, removeHarvestOrLoss } from "@/domain/plantings/harvests";
import { createOutcomeFormSchema, getOutcomeFormValues } from "@/domain/plantings/outcomeForm";
import {
  canRemoveOutcome,
  getOutcomeKind,
  getOutcomeLimits,
  listOutcomes,
  type Outcome,
  putOutcome,
} from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { selectToday } from "@/store/clock/todaySlice";
import { editPlantings } from "@/store/plantings/editPlantings";

interface OutcomeSheetProps {
  planting: Planting;
  /** A recorded harvest or loss to correct, or the draft of a new one. */
  outcome: Outcome;
  onClose: () => void;
}

export function OutcomeSheet({ planting, outcome, onClose }: OutcomeSheetProps): ReactElement {
  const { t } = useTranslation("plantings");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { weightUnit } = useFormatters();
  const today = useAppSelector(selectToday);
  const limits = getOutcomeLimits(planting, outcome, today);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: getOutcomeFormValues(outcome, weightUnit),
    resolver: zodResolver(createOutcomeFormSchema(outcome, limits, weightUnit)),
  });
  const kind = getOutcomeKind(outcome);
  const isRecorded = listOutcomes(planting).some(({ id }) => id === outcome.id);
  const isRemovable = canRemoveOutcome(planting, outcome.id);

  function getSavedMessage(edited: Outcome): string {
    if (isRecorded) return t("outcome.corrected");
    const message = t(`outcome.${kind}.saved`, { count: edited.trayCount });
    const count = countRemainingTrays(putOutcome(planting, edited));
    return count > 0 ? t("outcome.savedWithRemainder", { message, count }) : message;
  }

  const submitForm = handleSubmit((edited) => {
    onClose();
    const receipt = dispatch(editPlantings([planting.id], (current) => putOutcome(current, edited)));
    showUndoToast(getSavedMessage(edited), receipt, kind === "loss" ? "warning" : "success");
  });

  function removeOutcome(): void {
    onClose();
    const receipt = dispatch(
      editPlantings([planting.id], (current) => removeHarvestOrLoss(current, outcome.id)),
    );
    showUndoToast(t(`outcome.${kind}.removed`), receipt, "warning");
  }

  return (
    <FormSheet
      isDirty={isDirty}
      title={t(isRecorded ? `outcome.${kind}.editTitle` : `outcome.${kind}.title`)}
      onClose={onClose}
      footer={
        <DoubleTapGuard changeKey={outcome.id} isBlockedOnMount={!isRecorded}>
          <Button
            label={t(isRecorded ? "edit.save" : `outcome.${kind}.save`)}
            onPress={() => void submitForm()}
          />
        </DoubleTapGuard>
      }
    >
      <PlantingSummary planting={planting} />
      <OutcomeFields control={control} kind={kind} limits={limits} />
      {isRecorded && isRemovable && (
        <Button variant="danger" isCompact label={t(`outcome.${kind}.remove`)} onPress={removeOutcome} />
      )}
      {!isRemovable && <Banner tone="neutral" message={t("outcome.removalBlocked")} />}
    </FormSheet>
  );
}
