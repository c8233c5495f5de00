import { useTranslation } from "react-i18next";

import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { useAppNavigation } from "@/components/navigation/routes";
import type { OpenOutcomeSheet } from "@/components/plantings/useOutcomeSheet";
import type { LocalDate } from "@/domain/dates/localDate";
import { reopenPlanting } from "@/domain/plantings/harvests";
import { createHarvestDraft, createLossDraft } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { editPlantings } from "@/store/plantings/editPlantings";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import { deleteSeriesFrom } from "@/store/series/seriesThunks";

export type PlantingActions = Record<
  | "openHarvest"
  | "openSecondCut"
  | "openLoss"
  | "openEditor"
  | "openVariety"
  | "openLabel"
  | "plantAgain"
  | "reopen"
  | "skipOne"
  | "deleteOne"
  | "deleteSeries",
  () => void
>;

/** The commands of Planting Detail's main button and menu. */
export function usePlantingActions(
  planting: Planting,
  today: LocalDate,
  openOutcomeSheet: OpenOutcomeSheet,
): PlantingActions {
  const { t } = useTranslation("plantings");
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { createId } = useServices();
  const plantingId = planting.id;

  function markDeleted(): ChangeReceipt {
    return dispatch(editPlantings([plantingId], (current) => ({ ...current, deleted: true })));
  }

  function closeAfterDeletion(
    receipt: ChangeReceipt,
    message = t("delete.deleted", { count: receipt.length }),
  ): void {
    navigation.goBack();
    showUndoToast(message, receipt, "warning");
  }

  return {
    openHarvest: () => {
      openOutcomeSheet(
        plantingId,
        createHarvestDraft(planting, { id: createId(), date: today, isSecondCut: false }),
      );
    },
    openSecondCut: () => {
      openOutcomeSheet(
        plantingId,
        createHarvestDraft(planting, { id: createId(), date: today, isSecondCut: true }),
      );
    },
    openLoss: () => {
      openOutcomeSheet(plantingId, createLossDraft(planting, { id: createId(), date: today }));
    },
    openEditor: () => {
      navigation.navigate("EditPlanting", { plantingId });
    },
    openVariety: () => {
      navigation.navigate("VarietyDetail", { varietyId: planting.varietyId });
    },
    openLabel: () => {
      navigation.navigate("TrayLabels", { plantingId });
    },
    plantAgain: () => {
      navigation.navigate("NewPlanting", { templatePlantingId: plantingId });
    },
    reopen: () => {
      showUndoToast(t("menu.reopened"), dispatch(editPlantings([plantingId], reopenPlanting)));
    },
    skipOne: () => {
      closeAfterDeletion(markDeleted(), t("menu.skipped"));
    },
    deleteOne: () => {
      closeAfterDeletion(markDeleted());
    },
    deleteSeries: () => {
      closeAfterDeletion(dispatch(deleteSeriesFrom(plantingId)));
    },
  };
}
