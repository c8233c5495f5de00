import { normalizeText } from "@/domain/text/search";
import type { Variety } from "@/domain/varieties/variety";
import { getVarietyNameKey } from "@/domain/varieties/varietyName";

const GENERIC_WORD = /^(?:micro|microgreens?|shoots?|seeds?|organic)$/;

/** Ignores case, punctuation, word order, plurals and words such as "microgreens". */
export function getCropKey(name: string): string {
  const words = normalizeText(name.normalize("NFKC")).split(" ");
  const specificWords = words.filter((word) => !GENERIC_WORD.test(word));
  return (specificWords.length > 0 ? specificWords : words)
    .map((word) => word.replace(/s$/, ""))
    .sort()
    .join(" ");
}

/** An exact name beats a similar name, which beats another name. A name that two varieties share matches neither. */
export function createCropMatcher(varieties: readonly Variety[]): (name: string) => Variety | undefined {
  function createIndex(listKeys: (variety: Variety) => string[]): Map<string, Variety | undefined> {
    const index = new Map<string, Variety | undefined>();
    for (const variety of varieties) {
      for (const key of new Set(listKeys(variety))) index.set(key, index.has(key) ? undefined : variety);
    }
    return index;
  }

  const byExactName = createIndex(({ name }) => [getVarietyNameKey(name)]);
  const byName = createIndex(({ name }) => [getCropKey(name)]);
  const byOtherName = createIndex(({ id, otherNames, scientificName }) =>
    [id, ...otherNames, scientificName ?? id].map(getCropKey),
  );
  return (name) =>
    byExactName.get(getVarietyNameKey(name)) ??
    byName.get(getCropKey(name)) ??
    byOtherName.get(getCropKey(name));
}
