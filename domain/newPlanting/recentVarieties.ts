import type { Planting } from "@/domain/plantings/planting";
import type { Variety } from "@/domain/varieties/variety";

const MAX_RECENT_VARIETY_COUNT = 8;

/** Returns the ids of the varieties whose plantings were created last, newest first. */
export function listRecentVarietyIds(plantings: readonly Planting[]): string[] {
  const createdAtByVarietyId = new Map<string, string>();
  for (const { varietyId, createdAt } of plantings) {
    if (createdAt > (createdAtByVarietyId.get(varietyId) ?? ""))
      createdAtByVarietyId.set(varietyId, createdAt);
  }
  return [...createdAtByVarietyId]
    .sort(([, first], [, second]) => Date.parse(second) - Date.parse(first))
    .slice(0, MAX_RECENT_VARIETY_COUNT)
    .map(([varietyId]) => varietyId);
}

export function sortRecentFirst(varieties: readonly Variety[], recentIds: readonly string[]): Variety[] {
  return [
    ...recentIds.flatMap((id) => varieties.filter((variety) => variety.id === id)),
    ...varieties.filter((variety) => !recentIds.includes(variety.id)),
  ];
}
