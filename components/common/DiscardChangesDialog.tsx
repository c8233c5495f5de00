import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";

interface DiscardChangesDialogProps {
  isOpen: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t("leave.title")}
      message={t("leave.message")}
      confirmLabel={t("leave.confirm")}
      cancelLabel={t("leave.cancel")}
    />
  );
}
