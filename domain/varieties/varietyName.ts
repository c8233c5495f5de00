import { normalizeText } from "@/domain/text/search";
import { MAX_NAME_LENGTH, type Variety } from "@/domain/varieties/variety";

type NamedVariety = Pick<Variety, "id" | "name">;

/** Two varieties may not share a key: names are trimmed and compared without case. */
export function getVarietyNameKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

/** `ownId` is the variety being edited, which may keep its name. */
export function isVarietyNameTaken(
  name: string,
  varieties: readonly NamedVariety[],
  ownId?: string,
): boolean {
  const key = getVarietyNameKey(name);
  return varieties.some((variety) => variety.id !== ownId && getVarietyNameKey(variety.name) === key);
}

/** Returns the first free name of "Name (copy)", "Name (copy 2)" and so on, within MAX_NAME_LENGTH. */
export function createCopyName(name: string, varieties: readonly NamedVariety[]): string {
  const takenKeys = new Set(varieties.map((variety) => getVarietyNameKey(variety.name)));
  const baseName = name.replace(/ \(copy(?: \d+)?\)$/, "");
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? " (copy)" : ` (copy ${copyNumber})`;
    // The cut may split a surrogate pair, whose first half is then removed.
    const stem = baseName.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, "");
    const copyName = stem.trimEnd() + suffix;
    if (!takenKeys.has(getVarietyNameKey(copyName))) return copyName;
  }
}

function listWordStems(name: string): string[] {
  return normalizeText(name)
    .split(" ")
    .map((word) => word.replace(/(?:es?|s)$/, ""));
}

/** Omits the other names that only reorder, shorten or pluralize `name`, which exist for search and import. */
export function listDistinctOtherNames({ name, otherNames }: Pick<Variety, "name" | "otherNames">): string[] {
  const nameWords = listWordStems(name);
  return otherNames.filter((otherName) => listWordStems(otherName).some((word) => !nameWords.includes(word)));
}
