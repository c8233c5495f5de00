import { type ReactElement, useState } from "react";

import { useAppSelector } from "@/components/hooks/useStore";
import { PermissionNotice } from "@/components/notifications/PermissionNotice";
import { selectIsMissingReminders } from "@/store/notifications/notificationSelectors";

/** The Calendar's banner. Closing it hides it until the next launch. */
export function NotificationPermissionBanner(): ReactElement | null {
  const isMissingReminders = useAppSelector(selectIsMissingReminders);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isMissingReminders || isDismissed) return null;
  return (
    <PermissionNotice
      onDismiss={() => {
        setIsDismissed(true);
      }}
    />
  );
}
