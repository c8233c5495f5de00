import { z } from "zod";

import type { Network } from "@/services/AppServices";
import { fetchWithDeadline } from "@/services/fetchWithDeadline";
import type { TaxonMatch, TaxonomyLookup } from "@/services/TaxonomyLookup";

const PLANTAE_TAXON_ID = 47126;
const MAX_MATCH_COUNT = 10;
/** Bounds one lookup to four requests; the API allows 60 a minute. */
const MAX_RETRY_COUNT = 3;

const autocompleteReplySchema = z.object({
  results: z.array(
    z.object({
      id: z.number(),
      name: z.string().min(1),
      rank: z.string(),
      preferred_common_name: z.string().nullish(),
    }),
  ),
});

interface INaturalistOptions {
  fetch: Network["fetch"];
  /** The API's origin, without a trailing slash. */
  baseUrl: string;
  /** Applies to each request. The first failure ends the lookup. */
  timeoutMs: number;
}

/**
 * Every word of a query must match and cultivars are not indexed, so "Red Russian Kale" is retried as
 * "Russian Kale" and "Kale". The API treats an integer as a taxon id, so integer queries are skipped.
 */
function listQueries(name: string): string[] {
  const words = name.trim().split(/\s+/);
  const suffixes = words.map((_, index) => words.slice(index).join(" "));
  return [words.join(" "), ...suffixes.slice(1).slice(-MAX_RETRY_COUNT)].filter((query) => /\D/.test(query));
}

async function fetchMatches(options: INaturalistOptions, query: string): Promise<TaxonMatch[]> {
  const parameters = new URLSearchParams({
    q: query,
    taxon_id: String(PLANTAE_TAXON_ID),
    per_page: String(MAX_MATCH_COUNT),
    locale: "en",
  });
  const response = await fetchWithDeadline(
    options.fetch,
    `${options.baseUrl}/v1/taxa/autocomplete?${parameters.toString()}`,
    { headers: { Accept: "application/json" } },
    options.timeoutMs,
  );
  if (!response.ok) throw new Error(`Taxonomy lookup failed with HTTP status ${response.status}`);

  // Exact matches are added to the page, so `results` can exceed per_page.
  const { results } = autocompleteReplySchema.parse(JSON.parse(response.text));
  return results.slice(0, MAX_MATCH_COUNT).map((taxon) => ({
    id: taxon.id,
    scientificName: taxon.name,
    commonName: taxon.preferred_common_name ?? null,
    rank: taxon.rank,
  }));
}

export function createINaturalistLookup(options: INaturalistOptions): TaxonomyLookup {
  return {
    findTaxa: async (name) => {
      for (const query of listQueries(name)) {
        const matches = await fetchMatches(options, query);
        if (matches.length > 0) return matches;
      }
      return [];
    },
  };
}
