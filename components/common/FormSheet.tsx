import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Sheet, type SheetProps } from "@/components/common/Sheet";

/** A sheet that is open while it is mounted, and asks before closing while `isDirty` is true. */
export function FormSheet({
  isDirty,
  onClose,
  ...sheetProps
}: Omit<SheetProps, "isOpen"> & { isDirty: boolean }): ReactElement {
  const { t } = useTranslation("common");
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        isOpen
        onClose={() => {
          if (isDirty) setIsConfirming(true);
          else onClose();
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("leave.title")}
        message={t("leave.message")}
        confirmLabel={t("leave.confirm")}
        cancelLabel={t("leave.cancel")}
        onConfirm={onClose}
        onClose={() => {
          setIsConfirming(false);
        }}
      />
    </>
  );
}
