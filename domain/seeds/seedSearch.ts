import type { LotBalance } from "@/domain/seeds/lotBalances";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";
import type { Variety } from "@/domain/varieties/variety";

/** `lots` is oldest first. Returns those with seed left in that order, then the empty ones, newest first. */
export function searchLots(lots: readonly LotBalance[], query: string): LotBalance[] {
  const isMatch = createSearchMatcher(query);
  const matches = lots.filter((lot) =>
    isMatch(normalizeText(`${lot.purchase.lotNumber} ${lot.source.supplierName}`)),
  );
  return [
    ...matches.filter((lot) => lot.remainingGrams > 0),
    ...matches.filter((lot) => lot.remainingGrams === 0).reverse(),
  ];
}

/** Matches the variety, the supplier and the lot numbers. Sorts by variety name, then by supplier. */
export function searchSeedSources(
  sources: readonly SeedSource[],
  varietiesById: ReadonlyMap<string, Variety>,
  query: string,
): SeedSource[] {
  const isMatch = createSearchMatcher(query);
  return sources
    .map((source) => {
      const varietyName = varietiesById.get(source.varietyId ?? "")?.name ?? "";
      const lotNumbers = source.purchases.map(({ lotNumber }) => lotNumber);
      return { source, text: normalizeText([varietyName, source.supplierName, ...lotNumbers].join(" ")) };
    })
    .filter(({ text }) => isMatch(text))
    .sort((first, second) => (first.text < second.text ? -1 : 1))
    .map(({ source }) => source);
}
