import { createFakePermission, type FakePermission, requestFakePermission } from "@/dev/fakes/fakePermission";
import { compareInstants } from "@/domain/dates/compareInstants";
import type { NotificationRecord } from "@/domain/notifications/notificationRecord";
import type { Clock } from "@/services/AppServices";
import { assertLeadTime } from "@/services/assertLeadTime";
import { createEmitter } from "@/services/createEmitter";
import type { NotificationResponse, Notifier } from "@/services/Notifier";

export interface FakeNotifier extends Notifier, FakePermission {
  /** Ordered by `fireAt`. */
  pendingRecords: NotificationRecord[];
  deliveredRecords: NotificationRecord[];
  exactAlarmStatus: Awaited<ReturnType<Notifier["getExactAlarmStatus"]>>;
  /** Delays every asynchronous call, to expose races. At 0 no timer is used. */
  latencyMs: number;
  /** Removes the due records from `pendingRecords`, and delivers them if the permission is granted. */
  deliverDueRecords: () => void;
  emitResponse: (response: NotificationResponse) => void;
}

export function createFakeNotifier(clock: Clock, onChange: () => void): FakeNotifier {
  const responseEmitter = createEmitter<NotificationResponse>();

  async function runAfterLatency<Result>(operation: () => Result): Promise<Result> {
    if (notifier.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, notifier.latencyMs));
    const result = operation();
    onChange();
    return result;
  }

  function removePendingRecord(id: string): void {
    notifier.pendingRecords = notifier.pendingRecords.filter((record) => record.id !== id);
  }

  const notifier: FakeNotifier = {
    ...createFakePermission(),
    pendingRecords: [],
    deliveredRecords: [],
    exactAlarmStatus: "unsupported",
    latencyMs: 0,
    schedule: (record) =>
      runAfterLatency(() => {
        assertLeadTime(record, clock.getNow());
        removePendingRecord(record.id);
        notifier.pendingRecords = [...notifier.pendingRecords, record].sort((first, second) =>
          compareInstants(first.fireAt, second.fireAt),
        );
        return record.id;
      }),
    cancel: (osNotificationId) =>
      runAfterLatency(() => {
        removePendingRecord(osNotificationId);
      }),
    cancelAll: () =>
      runAfterLatency(() => {
        notifier.pendingRecords = [];
      }),
    getPendingIds: () => runAfterLatency(() => notifier.pendingRecords.map(({ id }) => id)),
    permission: () => runAfterLatency(() => notifier.permissionState),
    requestPermission: () => runAfterLatency(() => requestFakePermission(notifier)),
    getExactAlarmStatus: () => runAfterLatency(() => notifier.exactAlarmStatus),
    requestExactAlarms: () =>
      runAfterLatency(() => {
        if (notifier.exactAlarmStatus === "denied") notifier.exactAlarmStatus = "granted";
      }),
    addResponseListener: responseEmitter.addListener,
    emitResponse: responseEmitter.emit,
    deliverDueRecords: () => {
      const nowMs = clock.getNow().getTime();
      const dueRecords = notifier.pendingRecords.filter(({ fireAt }) => Date.parse(fireAt) <= nowMs);
      notifier.pendingRecords = notifier.pendingRecords.slice(dueRecords.length);
      if (notifier.permissionState.isGranted) {
        notifier.deliveredRecords = [...notifier.deliveredRecords, ...dueRecords];
      }
    },
  };
  return notifier;
}
