import { compareText } from "@/domain/text/compareText";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";
import type { Variety } from "@/domain/varieties/variety";

interface SearchEntry {
  variety: Variety;
  name: string;
  /** The name, the other names and the scientific name. */
  allNames: string;
  allText: string;
}

/** Normalized text of each variety, ordered by name. */
export type VarietySearchIndex = readonly SearchEntry[];

export function createVarietySearchIndex(varieties: readonly Variety[]): VarietySearchIndex {
  return varieties
    .map((variety) => {
      const name = normalizeText(variety.name);
      const allNames = `${name} ${normalizeText([...variety.otherNames, variety.scientificName].join(" "))}`;
      return { variety, name, allNames, allText: `${allNames} ${normalizeText(variety.flavorNotes)}` };
    })
    .sort((first, second) => compareText(first.name, second.name));
}

/**
 * Returns the varieties that contain every word of `query`. Names that start with the query come first,
 * then other name matches, then matches in another name, then flavor matches; each group is ordered by name.
 */
export function searchVarieties(index: VarietySearchIndex, query: string): Variety[] {
  const isMatch = createSearchMatcher(query);
  const prefix = normalizeText(query);
  const prefixMatches: Variety[] = [];
  const nameMatches: Variety[] = [];
  const otherNameMatches: Variety[] = [];
  const flavorMatches: Variety[] = [];
  for (const { variety, name, allNames, allText } of index) {
    if (!isMatch(allText)) continue;
    if (name.startsWith(prefix)) prefixMatches.push(variety);
    else if (isMatch(name)) nameMatches.push(variety);
    else if (isMatch(allNames)) otherNameMatches.push(variety);
    else flavorMatches.push(variety);
  }
  return prefixMatches.concat(nameMatches, otherNameMatches, flavorMatches);
}
