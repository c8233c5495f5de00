import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/common/useToast";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { type ChangeReceipt, undoChange } from "@/store/records/recordThunks";

type ShowUndoToast = (message: string, receipt: ChangeReceipt, haptic?: "success" | "warning") => void;

/** Confirms a saved change with a haptic and a toast whose action undoes it. The function is stable. */
export function useUndoToast(): ShowUndoToast {
  const { t } = useTranslation("app");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useToast();
  return useCallback(
    (message, receipt, haptic = "success") => {
      if (haptic === "success") haptics.playSuccess();
      else haptics.playWarning();
      showToast({
        message,
        action: {
          label: t("undo"),
          onPress: () => {
            dispatch(undoChange(receipt));
          },
        },
      });
    },
    [dispatch, haptics, showToast, t],
  );
}
