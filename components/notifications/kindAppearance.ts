import { STAGE_APPEARANCE, type StepAppearance } from "@/components/steps/stepAppearance";
import type { NotificationKind } from "@/domain/notifications/notificationRecord";

export const KIND_APPEARANCE: Record<NotificationKind, StepAppearance> = {
  digest: { tone: "blackout", icon: "calendar-check" },
  presoakReminder: STAGE_APPEARANCE.presoak,
  drainReminder: STAGE_APPEARANCE.presoak,
  harvestSoon: STAGE_APPEARANCE.harvest,
  tip: { tone: "light", icon: "lightbulb-on-outline" },
};
