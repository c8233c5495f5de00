import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconBadge } from "@/components/common/IconBadge";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { KIND_APPEARANCE } from "@/components/notifications/kindAppearance";
import { RowSection } from "@/components/settings/RowSection";
import { useAppearance } from "@/components/theme/useAppearance";
import type { PlannedNotification } from "@/domain/notifications/plannedNotification";
import { selectAreRemindersOn, selectNextNotifications } from "@/store/notifications/notificationSelectors";
import { describeNotification } from "@/store/notifications/notificationText";

function ReminderRow({
  notification: { content, fireAt },
}: {
  notification: PlannedNotification;
}): ReactElement {
  const { formatDateTime } = useFormatters();
  const { isLargeText } = useAppearance();
  const { title, body } = describeNotification(content);
  const appearance = KIND_APPEARANCE[content.kind];
  return (
    <View accessible className="flex-row gap-3 py-3">
      {!isLargeText && <IconBadge {...appearance} />}
      <View className="flex-1">
        <AppText variant="caption" weight="semibold" tone={appearance.tone}>
          {formatDateTime(fireAt)}
        </AppText>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

export function NextReminders(): ReactElement {
  const { t } = useTranslation("notifications");
  const notifications = useAppSelector(selectNextNotifications);
  const areRemindersOn = useAppSelector(selectAreRemindersOn);
  return (
    <RowSection title={t("screen.next")}>
      {notifications.map((notification) => (
        <ReminderRow key={notification.id} notification={notification} />
      ))}
      {notifications.length === 0 && (
        <AppText color="textMuted" className="py-4 text-center">
          {t(areRemindersOn ? "screen.empty.noJobs" : "screen.empty.off")}
        </AppText>
      )}
    </RowSection>
  );
}
