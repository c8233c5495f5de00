import type { Planting } from "@/domain/plantings/planting";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";

/** Plantings share few distinct names and labels, so each text is normalized once. */
const normalizedTexts = new Map<string, string>();

function getNormalizedText(text: string): string {
  let normalizedText = normalizedTexts.get(text);
  if (normalizedText === undefined) {
    normalizedText = normalizeText(text);
    normalizedTexts.set(text, normalizedText);
  }
  return normalizedText;
}

/** Matches the variety name and the tray label, and keeps the order of `plantings`. */
export function searchPlantings(plantings: readonly Planting[], query: string): readonly Planting[] {
  if (query.trim() === "") return plantings;
  const isMatch = createSearchMatcher(query);
  return plantings.filter(({ varietySnapshot, trayLabel }) =>
    isMatch(`${getNormalizedText(varietySnapshot.name)} ${getNormalizedText(trayLabel)}`),
  );
}
