import { memoize } from "@/domain/collections/memoize";
import type { Planting } from "@/domain/plantings/planting";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";

const getNormalizedText = memoize(normalizeText);

/** Matches the variety name and the tray label, and keeps the order of `plantings`. */
export function searchPlantings(plantings: readonly Planting[], query: string): readonly Planting[] {
  if (query.trim() === "") return plantings;
  const isMatch = createSearchMatcher(query);
  // Plantings share few distinct names and labels, so each pair is matched once.
  const getLabelMatcher = memoize((name: string) =>
    memoize((label: string) => isMatch(`${getNormalizedText(name)} ${getNormalizedText(label)}`)),
  );
  return plantings.filter(({ varietySnapshot, trayLabel }) =>
    getLabelMatcher(varietySnapshot.name)(trayLabel),
  );
}
