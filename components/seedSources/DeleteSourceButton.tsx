import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { useAppNavigation } from "@/components/navigation/routes";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { deleteSeedSource } from "@/store/seeds/seedThunks";

export function DeleteSourceButton({ source }: { source: SeedSource }): ReactElement {
  const { t } = useTranslation(["seedSources", "common"]);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = source.supplierName;
  return (
    <>
      <Button
        label={t("detail.delete")}
        icon="trash-can-outline"
        variant="danger"
        isCompact
        onPress={() => {
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("detail.deleteTitle", { name })}
        message={source.purchases.length > 0 ? t("detail.deleteMessage") : undefined}
        confirmLabel={t("common:delete")}
        onConfirm={() => {
          navigation.goBack();
          showUndoToast(t("detail.deleted", { name }), dispatch(deleteSeedSource(source)), "warning");
        }}
        onClose={() => {
          setIsConfirming(false);
        }}
      />
    </>
  );
}
