import type { FakeNetwork } from "@/dev/fakes/fakeNetwork";
import type { TaxonMatch, TaxonomyLookup } from "@/services/TaxonomyLookup";

/** The names are real. The ids are arbitrary. */
const TAXA: TaxonMatch[] = [
  { id: 1, scientificName: "Raphanus sativus", commonName: "Radish", rank: "species" },
  { id: 2, scientificName: "Raphanus raphanistrum", commonName: "Wild Radish", rank: "species" },
  { id: 3, scientificName: "Brassica oleracea", commonName: "Kale", rank: "species" },
  { id: 4, scientificName: "Brassica napus", commonName: "Siberian Kale", rank: "species" },
  { id: 5, scientificName: "Helianthus annuus", commonName: "Common Sunflower", rank: "species" },
  { id: 6, scientificName: "Pisum sativum", commonName: "Garden Pea", rank: "species" },
  { id: 7, scientificName: "Ocimum basilicum", commonName: "Sweet Basil", rank: "species" },
  { id: 8, scientificName: "Amaranthus", commonName: "Amaranth", rank: "genus" },
];

export interface FakeTaxonomyLookup extends TaxonomyLookup {
  searchedNames: string[];
}

const splitWords = (text: string): string[] => text.trim().toLowerCase().split(/\s+/);

/** Matches on the last word of `name`, which is the real client's last attempt. */
export function createFakeTaxonomyLookup(network: FakeNetwork): FakeTaxonomyLookup {
  const searchedNames: string[] = [];
  return {
    searchedNames,
    findTaxa: (name) => {
      searchedNames.push(name);
      if (!network.isOnline) return Promise.reject(new TypeError("Lookup failed: isOnline is false"));
      const lastWord = splitWords(name).at(-1) ?? "";
      return Promise.resolve(
        TAXA.filter((taxon) =>
          splitWords(`${taxon.scientificName} ${taxon.commonName ?? ""}`).includes(lastWord),
        ),
      );
    },
  };
}
