import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { useAppSelector } from "@/components/hooks/useStore";
import { selectLaterSeriesPlantings } from "@/store/series/seriesSelectors";

interface DeletePlantingDialogProps {
  plantingId: string;
  onDeleteOne: () => void;
  onDeleteSeries: () => void;
  onClose: () => void;
}

export function DeletePlantingDialog({
  plantingId,
  onDeleteOne,
  onDeleteSeries,
  onClose,
}: DeletePlantingDialogProps): ReactElement {
  const { t } = useTranslation(["plantings", "common"]);
  const count = useAppSelector((state) => selectLaterSeriesPlantings(state, plantingId).length);
  const deleteActions: ButtonProps[] =
    count === 0
      ? [{ label: t("common:delete"), variant: "danger", onPress: onDeleteOne }]
      : [
          { label: t("delete.thisOne"), variant: "danger", onPress: onDeleteOne },
          { label: t("delete.thisAndLater"), variant: "danger", onPress: onDeleteSeries },
        ];
  return (
    <Dialog
      isOpen
      icon="delete-outline"
      tone="danger"
      title={t("delete.title")}
      message={count === 0 ? t("delete.message") : t("seriesMessage", { count })}
      onClose={onClose}
      actions={[...deleteActions, { label: t("common:cancel"), variant: "secondary", onPress: onClose }]}
    />
  );
}
