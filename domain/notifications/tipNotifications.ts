import { compareDates, MS_PER_HOUR, toLocalDate } from "@/domain/dates/localDate";
import {
  createPlannedNotification,
  type PlannedNotification,
} from "@/domain/notifications/plannedNotification";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import type { Variety } from "@/domain/varieties/variety";

const TIP_DELAY_MS = MS_PER_HOUR;

export type TipsByVarietyId = ReadonlyMap<string, Pick<Variety, "tips">>;

function planTip(planting: Planting, varietiesById: TipsByVarietyId): PlannedNotification | undefined {
  const createdAt = new Date(planting.createdAt);
  // A planting that was already ready to cut when it was recorded is history.
  if (getSchedule(planting).dates.harvestStart <= toLocalDate(createdAt)) return undefined;

  // The second of the save varies the tip between saves and keeps it stable between rebuilds.
  const tips = varietiesById.get(planting.varietyId)?.tips ?? [];
  const tip = tips[createdAt.getUTCSeconds() % tips.length];
  if (tip === undefined) return undefined;
  return createPlannedNotification(
    new Date(createdAt.getTime() + TIP_DELAY_MS),
    { kind: "tip", varietyName: planting.varietySnapshot.name, tip },
    { date: planting.plantDate, plantingIds: [planting.id] },
  );
}

/**
 * Plans the tips that fire after `startTime` for saves made by `now`. The plantings of one save share
 * `createdAt`, and only the earliest of them gets a tip.
 */
export function planTips(
  plantings: readonly Planting[],
  varietiesById: TipsByVarietyId,
  startTime: Date,
  now: Date,
): PlannedNotification[] {
  const recentPlantings = plantings
    .filter(({ createdAt }) => {
      const createdAtMs = Date.parse(createdAt);
      return createdAtMs <= now.getTime() && createdAtMs + TIP_DELAY_MS >= startTime.getTime();
    })
    .sort((first, second) => compareDates(first.plantDate, second.plantDate));

  const tipsByCreatedAt = new Map<string, PlannedNotification>();
  for (const planting of recentPlantings) {
    if (tipsByCreatedAt.has(planting.createdAt)) continue;
    const tip = planTip(planting, varietiesById);
    if (tip !== undefined) tipsByCreatedAt.set(planting.createdAt, tip);
  }
  return [...tipsByCreatedAt.values()];
}
