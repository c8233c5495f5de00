export interface TaxonMatch {
  id: number;
  scientificName: string;
  commonName: string | null;
  rank: string;
}

export interface TaxonomyLookup {
  /**
   * Resolves to the plants that match `name`, or to an empty array when none does.
   * Rejects when offline, on a timeout, on an HTTP error and on a malformed reply.
   */
  findTaxa: (name: string) => Promise<TaxonMatch[]>;
}
