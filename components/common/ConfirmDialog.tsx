import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/common/Dialog";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Dialog
      {...dialogProps}
      onClose={onClose}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? "danger" : "primary",
          onPress: () => {
            onClose();
            onConfirm();
          },
        },
        { label: cancelLabel ?? t("cancel"), variant: "secondary", onPress: onClose },
      ]}
    />
  );
}
