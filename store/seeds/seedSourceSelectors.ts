import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { groupByVariety } from "@/domain/collections/groupBy";
import { findLiveRecord, listLiveRecords } from "@/domain/records/record";
import { calculateSeedPrices } from "@/domain/seeds/seedPrices";
import { searchSeedSources } from "@/domain/seeds/seedSearch";
import type { SeedSource } from "@/domain/seeds/seedSource";
import type { RootState } from "@/store/storeTypes";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

const NO_SOURCES: readonly SeedSource[] = [];

export const selectSeedSources = createSelector([(state: RootState) => state.seedSources], (sources) =>
  listLiveRecords(sources),
);

export function selectSeedSourceById(state: RootState, seedSourceId: string): SeedSource | undefined {
  return findLiveRecord(state.seedSources, seedSourceId);
}

export const selectSeedSourcesByVarietyId = createSelector([selectSeedSources], (sources) =>
  groupByVariety(sources),
);

export function selectVarietySeedSources(state: RootState, varietyId: string): readonly SeedSource[] {
  return selectSeedSourcesByVarietyId(state).get(varietyId) ?? NO_SOURCES;
}

/** The argument of `getSeedPricePerGram`. */
export const selectSeedPrices = createSelector([selectSeedSources], calculateSeedPrices);

export const selectMatchingSeedSources = createSelector(
  [selectSeedSources, selectVarietiesById, (_state: RootState, query: string) => query],
  searchSeedSources,
  { memoize: lruMemoize },
);
