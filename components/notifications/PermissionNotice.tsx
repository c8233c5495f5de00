import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { selectPermissionStatus } from "@/store/notifications/notificationSelectors";
import { requestNotificationPermission } from "@/store/notifications/permissionThunks";

/** Offers the system prompt while it can be shown, and the system settings after a denial. */
export function PermissionNotice({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const { t } = useTranslation("notifications");
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const { runTask } = useGuardedTask();
  const status = useAppSelector(selectPermissionStatus);
  if (status === "granted" || status === "unknown") return null;

  const enableNotifications = (): Promise<void> =>
    status === "denied" ? links.openSystemSettings() : dispatch(requestNotificationPermission());
  return (
    <Banner
      tone="light"
      icon="bell-off-outline"
      message={t(`notice.${status}.message`)}
      action={{
        label: t(`notice.${status}.action`),
        onPress: () => {
          runTask(enableNotifications, {
            context: "Enabling notifications",
            failureMessage: t("enableFailed"),
          });
        },
      }}
      onDismiss={onDismiss}
    />
  );
}
