import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Dialog } from "@/components/common/Dialog";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { useAppNavigation } from "@/components/navigation/routes";
import type { Variety } from "@/domain/varieties/variety";
import { deleteCustomVariety } from "@/store/varieties/customVarietyThunks";
import { selectDeletionBlocker } from "@/store/varieties/varietyUsageSelectors";

export function DeleteVarietyButton({ variety }: { variety: Variety }): ReactElement {
  const { t } = useTranslation(["handbook", "common"]);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The selector reads all history, so it runs only while its result is shown.
  const blocker = useAppSelector((state) => (isDialogOpen ? selectDeletionBlocker(state, variety.id) : null));

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function deleteVariety(): void {
    const receipt = dispatch(deleteCustomVariety(variety.id));
    if (receipt === null) return;
    navigation.goBack();
    showUndoToast(t("deletion.done", { name: variety.name }), receipt, "warning");
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={t("deletion.button")}
        onPress={() => {
          setIsDialogOpen(true);
        }}
      />
      {blocker ? (
        <Dialog
          isOpen
          icon="lock-outline"
          tone="light"
          title={t(`deletion.usedBy.${blocker.kind}`, { count: blocker.count })}
          message={t(`deletion.blockedMessage.${blocker.kind}`, { name: variety.name })}
          actions={[{ label: t("common:close"), onPress: closeDialog }]}
          onClose={closeDialog}
        />
      ) : (
        <ConfirmDialog
          isOpen={isDialogOpen}
          isDestructive
          title={t("deletion.title", { name: variety.name })}
          message={t("deletion.message")}
          confirmLabel={t("common:delete")}
          onConfirm={deleteVariety}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
