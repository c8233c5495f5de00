import type { NotificationRecord, NotificationTarget } from "@/domain/notifications/notificationRecord";
import type { PermissionState, Unsubscribe } from "@/services/AppServices";

export interface NotificationResponse {
  notificationId: string;
  /** "open" is a tap on the notification; "done" is the presoak reminder's action button. */
  action: "open" | "done";
  target: NotificationTarget;
}

export interface Notifier {
  /**
   * Schedules `record`, replacing a pending notification with the same id, and resolves to its OS id,
   * which equals `record.id`. Rejects when `record.fireAt` is less than MIN_LEAD_TIME_MS away.
   */
  schedule: (record: NotificationRecord) => Promise<string>;
  cancel: (osNotificationId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Returns the OS ids of the notifications that are scheduled and not yet delivered. */
  getPendingIds: () => Promise<string[]>;
  /** Reads the permission without a prompt. */
  permission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Resolves to "unsupported" where the OS has no exact-alarm permission. */
  getExactAlarmStatus: () => Promise<"granted" | "denied" | "unsupported">;
  requestExactAlarms: () => Promise<void>;
  /** Delivers each response once, including the one that launched the app. */
  addResponseListener: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}
