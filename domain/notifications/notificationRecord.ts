import { z } from "zod";

import { localDateSchema } from "@/domain/dates/localDate";

/** iOS rejects a date trigger whose instant has passed by the time that it is registered. */
export const MIN_LEAD_TIME_MS = 5_000;

export type NotificationKind = "digest" | "presoakReminder" | "drainReminder" | "tip" | "harvestSoon";

/** What a tap opens: the planting when `plantingIds` has one entry, otherwise the calendar at `date`. */
export const notificationTargetSchema = z.object({
  date: localDateSchema,
  plantingIds: z.array(z.string()),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface NotificationRecord {
  /** Deterministic, and used as the OS notification id. */
  id: string;
  eventId?: string;
  kind: NotificationKind;
  /** ISO 8601 instant. */
  fireAt: string;
  title: string;
  body: string;
  target: NotificationTarget;
}
