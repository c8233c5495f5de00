import { type LotBalance, partitionLots } from "@/domain/seeds/lotBalances";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { compareText } from "@/domain/text/compareText";
import { createSearchMatcher, normalizeText } from "@/domain/text/search";
import type { Variety } from "@/domain/varieties/variety";

/** Matches the lot number and the supplier. The lots with seed left come first. */
export function searchLots(lots: readonly LotBalance[], query: string): LotBalance[] {
  const isMatch = createSearchMatcher(query);
  const matches = lots.filter((lot) =>
    isMatch(normalizeText(`${lot.purchase.lotNumber} ${lot.source.supplierName}`)),
  );
  const { stockedLots, emptyLots } = partitionLots(matches);
  return [...stockedLots, ...emptyLots];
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
    .sort((first, second) => compareText(first.text, second.text))
    .map(({ source }) => source);
}
