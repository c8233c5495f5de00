import type { LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { SAME_DAY_PRESOAK_MAX_HOURS, startPresoak } from "@/domain/plantings/presoak";
import { checkEvent } from "@/domain/plantings/scheduleEdits";

export const PRESOAK_CHOICES = ["remind", "startNow", "done"] as const;
export type PresoakChoice = (typeof PRESOAK_CHOICES)[number];

/** Null for a long soak dated today: "startNow" would move `plantDate`, so the grower must choose. */
export function getDefaultPresoakChoice(
  plantDate: LocalDate,
  presoakHours: number,
  today: LocalDate,
): PresoakChoice | null {
  if (plantDate !== today) return plantDate > today ? "remind" : "done";
  return presoakHours <= SAME_DAY_PRESOAK_MAX_HOURS ? "startNow" : null;
}

export function applyPresoakChoice(
  planting: Planting,
  choice: PresoakChoice | null,
  { now, today }: { now: Date; today: LocalDate },
): Planting {
  if (choice === "startNow") return startPresoak(planting, now);
  return choice === "done" ? checkEvent(planting, "presoak", today) : planting;
}
