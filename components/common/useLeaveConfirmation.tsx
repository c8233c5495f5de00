import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";

interface LeaveConfirmation {
  /** Render this anywhere in the screen. */
  leaveDialog: ReactElement;
  /** Call after a successful save and before navigating, so that leaving does not ask. */
  allowLeave: () => void;
}

/** Asks before the screen is removed (header back, Android back, swipe) while `isDirty` is true. */
export function useLeaveConfirmation(isDirty: boolean): LeaveConfirmation {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
    leaveDialog: (
      <ConfirmDialog
        isOpen={blockedAction !== null}
        isDestructive
        title={t("leave.title")}
        message={t("leave.message")}
        confirmLabel={t("leave.confirm")}
        cancelLabel={t("leave.cancel")}
        onConfirm={() => {
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
        onClose={() => {
          setBlockedAction(null);
        }}
      />
    ),
  };
}
