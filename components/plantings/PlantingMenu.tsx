import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction } from "@/components/common/ActionSheet";
import { IconButton } from "@/components/common/IconButton";
import { DeletePlantingDialog } from "@/components/plantings/DeletePlantingDialog";
import type { PlantingActions } from "@/components/plantings/usePlantingActions";
import type { LocalDate } from "@/domain/dates/localDate";
import { countCutTrays, isFinished } from "@/domain/plantings/harvests";
import { canRecordHarvest, canReopenPlanting } from "@/domain/plantings/outcomes";
import { canSkipPlanting, getMainAction } from "@/domain/plantings/overview";
import type { Planting } from "@/domain/plantings/planting";

interface PlantingMenuProps {
  planting: Planting;
  today: LocalDate;
  actions: PlantingActions;
  /** Whether the handbook on this device has the variety. */
  hasVariety: boolean;
}

/** The header button and the sheet of every action but the main one. */
export function PlantingMenu({ planting, today, actions, hasVariety }: PlantingMenuProps): ReactElement {
  const { t } = useTranslation("plantings");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isOpen = !isFinished(planting);
  const offersHarvest =
    canRecordHarvest(planting, today) && getMainAction(planting, today).type !== "markHarvested";

  const menuActions: (SheetAction | false)[] = [
    { label: t("menu.edit"), icon: "pencil-outline", onPress: actions.openEditor },
    offersHarvest && { label: t("detail.markHarvested"), icon: "content-cut", onPress: actions.openHarvest },
    countCutTrays(planting) > 0 && {
      label: t("menu.secondCut"),
      icon: "content-cut",
      onPress: actions.openSecondCut,
    },
    isOpen && hasVariety && { label: t("detail.plantAgain"), icon: "repeat", onPress: actions.plantAgain },
    hasVariety && { label: t("menu.handbook"), icon: "book-open-outline", onPress: actions.openVariety },
    { label: t("menu.label"), icon: "printer-outline", onPress: actions.openLabel },
    isOpen && {
      label: t("menu.discard"),
      subtitle: t("menu.discardHint"),
      icon: "close-circle-outline",
      onPress: actions.openLoss,
    },
    canReopenPlanting(planting) && {
      label: t("menu.reopen"),
      subtitle: t("menu.reopenHint"),
      icon: "restore",
      onPress: actions.reopen,
    },
    canSkipPlanting(planting, today) && {
      label: t("menu.skip"),
      subtitle: t("menu.skipHint"),
      icon: "skip-next-outline",
      onPress: actions.skipOne,
    },
    {
      label: t("menu.delete"),
      icon: "delete-outline",
      isDestructive: true,
      onPress: () => {
        setIsConfirmingDelete(true);
      },
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t("menu.open")}
        onPress={() => {
          setIsMenuOpen(true);
        }}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={planting.varietySnapshot.name}
        actions={menuActions.filter((action) => action !== false)}
        onClose={() => {
          setIsMenuOpen(false);
        }}
      />
      {isConfirmingDelete && (
        <DeletePlantingDialog
          plantingId={planting.id}
          onDeleteOne={actions.deleteOne}
          onDeleteSeries={actions.deleteSeries}
          onClose={() => {
            setIsConfirmingDelete(false);
          }}
        />
      )}
    </>
  );
}
