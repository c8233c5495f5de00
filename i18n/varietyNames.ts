/** A handbook name such as "Cabbage, Red": the crop, then its capitalized cultivar. */
const INVERTED_NAME_PATTERN = /^([^,]+), ([A-Z][^,]*)$/;

/** A name of several words keeps its case, because it may start with a proper noun, as "Thai basil" does. */
export function lowercaseSingleWord(name: string): string {
  return /^[A-Z][a-z]+$/.test(name) ? name.toLowerCase() : name;
}

/** Returns `varietyName` in the word order of a sentence: "Red cabbage" for "Cabbage, Red". */
export function formatSentenceName(varietyName: string): string {
  const [, crop, cultivar] = INVERTED_NAME_PATTERN.exec(varietyName) ?? [];
  return crop && cultivar ? `${cultivar} ${lowercaseSingleWord(crop)}` : varietyName;
}
