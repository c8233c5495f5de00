import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/common/Dialog";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { ACTION_APPEARANCE } from "@/components/steps/stepAppearance";
import type { ScheduleEvent } from "@/domain/plantings/schedule";
import { recordPlantedToday } from "@/domain/plantings/scheduleEdits";
import { selectToday } from "@/store/clock/todaySlice";
import { checkEvents, editPlantings } from "@/store/plantings/editPlantings";

interface PlantDateDialogProps {
  /** A plant event whose date is not today. */
  event: ScheduleEvent;
  onClose: () => void;
}

export function PlantDateDialog({ event, onClose }: PlantDateDialogProps): ReactElement {
  const { t } = useTranslation(["plantings", "steps", "common"]);
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const date = useFormatters().formatDate(event.date);
  const isPast = event.date < useAppSelector(selectToday);

  function checkToday(): void {
    onClose();
    const receipt = dispatch(
      editPlantings([event.plantingId], (planting, { today }) => recordPlantedToday(planting, today)),
    );
    showUndoToast(t("plantDate.moved"), receipt);
  }

  function checkOnEventDate(): void {
    onClose();
    showUndoToast(
      t("event.checked", { step: t(`steps:action.${event.action}`) }),
      dispatch(checkEvents([event])),
    );
  }

  return (
    <Dialog
      isOpen
      {...ACTION_APPEARANCE[event.action]}
      title={t("plantDate.title")}
      message={t("plantDate.message", { date })}
      onClose={onClose}
      actions={[
        { label: t("plantDate.today"), onPress: checkToday },
        {
          label: t(isPast ? "plantDate.past" : "plantDate.future", { date }),
          variant: "secondary",
          onPress: checkOnEventDate,
        },
        { label: t("common:cancel"), variant: "text", onPress: onClose },
      ]}
    />
  );
}
