/** Lowercases `text`, removes its accents, and reduces punctuation and spacing to single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .replace(/[\s,.;:()/"_–-]+/g, " ")
    .trim();
}

/** Returns a predicate for `normalizeText` output that contains every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeText(query).split(" ");
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
