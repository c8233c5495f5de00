const MONTH = "(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)";
const UNIT = "(?:g|kg|oz|lb|h|cm|AM|PM)";
const PHRASE_PATTERN = new RegExp(`\\d (?:${UNIT}|${MONTH})\\b|\\b${MONTH} (?=\\d)| ·`, "g");

/** Prevents a line break inside "725 g" or "Sep 9", or before " ·". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(PHRASE_PATTERN, (phrase) => phrase.replace(" ", "\u00a0"));
}
