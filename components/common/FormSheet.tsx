import { type ReactElement, useState } from "react";

import { DiscardChangesDialog } from "@/components/common/DiscardChangesDialog";
import { Sheet, type SheetProps } from "@/components/common/Sheet";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";

/** A sheet that is open while it is mounted, and asks before closing while `isDirty` is true. */
export function FormSheet({
  isDirty,
  onClose,
  ...sheetProps
}: Omit<SheetProps, "isOpen"> & { isDirty: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  // A notification can remove the screen below the sheet.
  const { leaveDialog } = useLeaveConfirmation(isDirty);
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
      <DiscardChangesDialog
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => {
          setIsConfirming(false);
        }}
      />
      {leaveDialog}
    </>
  );
}
