import type { Difficulty, Variety } from "@/domain/varieties/variety";
import { searchVarieties, type VarietySearchIndex } from "@/domain/varieties/varietySearch";

export const HANDBOOK_SORTS = ["name", "harvestDays"] as const;
export type HandbookSort = (typeof HANDBOOK_SORTS)[number];

export interface HandbookFilters {
  /** Empty allows every difficulty. */
  difficulties: readonly Difficulty[];
  /** Null allows both. */
  needsPresoak: boolean | null;
  isCustomOnly: boolean;
}

export const NO_FILTERS: HandbookFilters = { difficulties: [], needsPresoak: null, isCustomOnly: false };

export function hasActiveFilter({ difficulties, needsPresoak, isCustomOnly }: HandbookFilters): boolean {
  return difficulties.length > 0 || needsPresoak !== null || isCustomOnly;
}

function matchesFilters(variety: Variety, filters: HandbookFilters): boolean {
  return (
    (filters.difficulties.length === 0 || filters.difficulties.includes(variety.difficulty)) &&
    (filters.needsPresoak === null || filters.needsPresoak === variety.presoakHours > 0) &&
    (!filters.isCustomOnly || variety.isCustom)
  );
}

export function listHandbookVarieties(
  index: VarietySearchIndex,
  { query, filters, sort }: { query: string; filters: HandbookFilters; sort: HandbookSort },
): Variety[] {
  const varieties = searchVarieties(index, query).filter((variety) => matchesFilters(variety, filters));
  if (sort === "name") return varieties;
  return varieties.sort(
    (first, second) =>
      first.harvestMinDays - second.harvestMinDays || first.harvestMaxDays - second.harvestMaxDays,
  );
}
