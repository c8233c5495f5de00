import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";

import { DiscardChangesDialog } from "@/components/common/DiscardChangesDialog";

interface LeaveConfirmation {
  /** Render this anywhere in the screen. */
  leaveDialog: ReactElement;
  /** Call after a successful save and before navigating, so that leaving does not ask. */
  allowLeave: () => void;
}

/** Asks before the screen is removed (header back, Android back, swipe) while `isDirty` is true. */
export function useLeaveConfirmation(isDirty: boolean): LeaveConfirmation {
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
      <DiscardChangesDialog
        isOpen={blockedAction !== null}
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
