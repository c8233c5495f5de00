import { MIN_LEAD_TIME_MS, type NotificationRecord } from "@/domain/notifications/notificationRecord";

/** Android drops a past date silently and iOS rejects it, so every Notifier rejects it beforehand. */
export function assertLeadTime({ id, fireAt }: NotificationRecord, now: Date): void {
  const leadTimeMs = Date.parse(fireAt) - now.getTime();
  if (Number.isNaN(leadTimeMs) || leadTimeMs < MIN_LEAD_TIME_MS) {
    throw new RangeError(
      `fireAt of notification ${id} must be at least ${MIN_LEAD_TIME_MS} ms after ${now.toISOString()}, received ${fireAt}`,
    );
  }
}
