import type { Planting } from "@/domain/plantings/planting";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";

/** Caches `compute` by its argument. */
function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}

const getNormalizedText = memoizeByText(normalizeText);

/** Matches the variety name and the tray label, and keeps the order of `plantings`. */
export function searchPlantings(plantings: readonly Planting[], query: string): readonly Planting[] {
  if (query.trim() === "") return plantings;
  const isMatch = createSearchMatcher(query);
  // Plantings share few distinct names and labels, so each pair is matched once.
  const getLabelMatcher = memoizeByText((name) =>
    memoizeByText((label) => isMatch(`${getNormalizedText(name)} ${getNormalizedText(label)}`)),
  );
  return plantings.filter(({ varietySnapshot, trayLabel }) =>
    getLabelMatcher(varietySnapshot.name)(trayLabel),
  );
}
