import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common/ListRow";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { RowSection } from "@/components/settings/RowSection";
import { selectExactAlarmStatus } from "@/store/notifications/notificationSelectors";
import { requestExactAlarms } from "@/store/notifications/permissionThunks";

export function ExactAlarmRow(): ReactElement | null {
  const { t } = useTranslation("notifications");
  const dispatch = useAppDispatch();
  const { runTask } = useGuardedTask();
  const status = useAppSelector(selectExactAlarmStatus);
  if (status === "unsupported") return null;

  function requestPermission(): void {
    runTask(() => dispatch(requestExactAlarms()), {
      context: "Requesting exact alarms",
      failureMessage: t("screen.exactAlarms.failed"),
    });
  }

  const isGranted = status === "granted";
  return (
    <RowSection>
      <ListRow
        icon={isGranted ? "alarm-check" : "alarm-snooze"}
        tone={isGranted ? "accent" : "light"}
        title={t("screen.exactAlarms.title")}
        subtitle={t(`screen.exactAlarms.${status}`)}
        onPress={isGranted ? undefined : requestPermission}
      />
    </RowSection>
  );
}
