import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import isDeepEqual from "fast-deep-equal";

import { groupByVariety } from "@/domain/collections/groupBy";
import type { Planting, SeedLot } from "@/domain/plantings/planting";
import { calculateLotBalances, type LotBalance, toSeedLot } from "@/domain/seeds/lotBalances";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { getSeedUse, isSeedTaken, type SeedUse } from "@/domain/seeds/seedUse";
import { selectToday } from "@/store/clock/todaySlice";
import { selectHistoryByVarietyId, selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectVarietySeedSources } from "@/store/seeds/seedSourceSelectors";
import type { RootState } from "@/store/storeTypes";

const NO_ITEMS: readonly never[] = [];

/** Keeps its identity when an edit changes no seed use, so that checking a step replays no history. */
const selectOpenSeedUses = createSelector(
  [selectOpenPlantings, selectToday],
  (plantings, today) => plantings.filter((planting) => isSeedTaken(planting, today)).map(getSeedUse),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

const selectOpenSeedUsesByVarietyId = createSelector([selectOpenSeedUses], (uses) => groupByVariety(uses));

const listSeedUses = weakMapMemoize((history: readonly Planting[]) => history.map(getSeedUse));

const calculateVarietyLots = weakMapMemoize(
  (sources: readonly SeedSource[], history: readonly Planting[], openUses: readonly SeedUse[]) =>
    calculateLotBalances(sources, listSeedUses(history).concat(openUses)),
);

/** The variety's lots with their balances, oldest first. */
export function selectVarietyLots(state: RootState, varietyId: string): readonly LotBalance[] {
  const sources = selectVarietySeedSources(state, varietyId);
  if (sources.length === 0) return NO_ITEMS;
  return calculateVarietyLots(
    sources,
    selectHistoryByVarietyId(state).get(varietyId) ?? NO_ITEMS,
    selectOpenSeedUsesByVarietyId(state).get(varietyId) ?? NO_ITEMS,
  );
}

const getSeedLot = weakMapMemoize(toSeedLot);

/** The variety's oldest lot with seed left. */
export function selectDefaultSeedLot(state: RootState, varietyId: string): SeedLot | undefined {
  const lot = selectVarietyLots(state, varietyId).find(({ remainingGrams }) => remainingGrams > 0);
  return lot && getSeedLot(lot);
}

const listSourceLots = weakMapMemoize((source: SeedSource, varietyLots: readonly LotBalance[]) =>
  source.varietyId === undefined
    ? calculateLotBalances([source], NO_ITEMS)
    : varietyLots.filter((lot) => lot.source.id === source.id),
);

/** Oldest first. No planting draws on the lots of a source without a variety. */
export function selectSourceLots(state: RootState, source: SeedSource): readonly LotBalance[] {
  const { varietyId } = source;
  return listSourceLots(source, varietyId === undefined ? NO_ITEMS : selectVarietyLots(state, varietyId));
}
