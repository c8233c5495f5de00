import type { Timings } from "@/domain/varieties/variety";

export interface StageDuration {
  stage: "stack" | "blackout" | "light" | "harvest";
  dayCount: number;
}

/** Returns the stages from planting to the end of the harvest window, without those that last no day. */
export function listStageDurations({
  stackDays,
  blackoutDays,
  harvestMinDays,
  harvestMaxDays,
}: Timings): StageDuration[] {
  const durations: StageDuration[] = [
    { stage: "stack", dayCount: stackDays },
    { stage: "blackout", dayCount: blackoutDays },
    { stage: "light", dayCount: harvestMinDays - stackDays - blackoutDays },
    { stage: "harvest", dayCount: harvestMaxDays - harvestMinDays + 1 },
  ];
  return durations.filter((duration) => duration.dayCount > 0);
}

/** Returns "8–12", or "8" when the window is one day. */
export function formatHarvestDayRange({ harvestMinDays, harvestMaxDays }: Timings): string {
  return [...new Set([harvestMinDays, harvestMaxDays])].join("–");
}
