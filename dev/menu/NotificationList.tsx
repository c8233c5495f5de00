import type { ReactElement } from "react";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ChipRow } from "@/components/common/ChipRow";
import { Section } from "@/components/common/Section";
import type { FakeNotifier } from "@/dev/fakes/fakeNotifier";
import { formatDateTime } from "@/dev/menu/formatDateTime";
import type { NotificationRecord } from "@/domain/notifications/notificationRecord";
import type { NotificationResponse } from "@/services/Notifier";

interface NotificationListProps {
  notifier: FakeNotifier;
  onRespond?: () => void;
}

export function NotificationList({ notifier, onRespond }: NotificationListProps): ReactElement {
  const respond = ({ id, target }: NotificationRecord, action: NotificationResponse["action"]): void => {
    notifier.emitResponse({ notificationId: id, action, target });
    onRespond?.();
  };
  const groups = { Delivered: notifier.deliveredRecords, Scheduled: notifier.pendingRecords };

  return (
    <>
      {Object.entries(groups).map(([groupName, records]) => (
        <Section key={groupName} title={`${groupName} notifications (${records.length})`}>
          {records.map((record) => (
            <Card key={record.id + record.fireAt}>
              <AppText variant="caption" color="textMuted">
                {formatDateTime(new Date(record.fireAt))}
              </AppText>
              <AppText weight="semibold">{record.title}</AppText>
              <AppText variant="caption">{record.body}</AppText>
              <ChipRow>
                <Button variant="text" label="Tap it" onPress={() => respond(record, "open")} />
                {record.kind === "presoakReminder" && (
                  <Button variant="text" label="Tap its action" onPress={() => respond(record, "done")} />
                )}
              </ChipRow>
            </Card>
          ))}
        </Section>
      ))}
    </>
  );
}
