import type { Planting } from "@/domain/plantings/planting";
import type { Variety } from "@/domain/varieties/variety";

const MAX_RECENT_VARIETY_COUNT = 8;

/** Returns the ids of the varieties whose plantings were created last, newest first. */
export function listRecentVarietyIds(plantings: readonly Planting[]): string[] {
  const createdTimesByVarietyId = new Map<string, number>();
  for (const { varietyId, createdAt } of plantings) {
    const latestTime = createdTimesByVarietyId.get(varietyId) ?? -Infinity;
    createdTimesByVarietyId.set(varietyId, Math.max(latestTime, Date.parse(createdAt)));
  }
  return [...createdTimesByVarietyId]
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_RECENT_VARIETY_COUNT)
    .map(([varietyId]) => varietyId);
}

export function sortRecentFirst(varieties: readonly Variety[], recentIds: readonly string[]): Variety[] {
  return [
    ...recentIds.flatMap((id) => varieties.filter((variety) => variety.id === id)),
    ...varieties.filter((variety) => !recentIds.includes(variety.id)),
  ];
}
