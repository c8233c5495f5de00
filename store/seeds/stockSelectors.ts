import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { groupByVariety } from "@/domain/collections/groupBy";
import type { LotBalance } from "@/domain/seeds/lotBalances";
import { getDemandDate, getPlantingDemand, isSeedTaken } from "@/domain/seeds/seedUse";
import { createShoppingList } from "@/domain/seeds/shoppingList";
import { forecastStock, type StockForecast } from "@/domain/seeds/stockForecast";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectVarietyLots } from "@/store/seeds/seedLotSelectors";
import { selectSeedSourcesByVarietyId } from "@/store/seeds/seedSourceSelectors";
import { selectPendingSowings } from "@/store/sowingPlan/sowingPlanSelectors";
import type { RootState } from "@/store/storeTypes";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

const selectDemandsByVarietyId = createSelector(
  [selectOpenPlantings, selectPendingSowings, selectVarietiesById, selectToday],
  (plantings, sowings, varietiesById, today) =>
    groupByVariety([
      ...plantings
        .filter((planting) => !isSeedTaken(planting, today))
        .map((planting) => getPlantingDemand(planting, today)),
      ...sowings.map(({ varietyId, plantDate, seedGrams }) => ({
        varietyId,
        date: getDemandDate(plantDate, varietiesById.get(varietyId)?.presoakHours ?? 0, today),
        grams: seedGrams,
      })),
    ]),
);

type LotsByVarietyId = ReadonlyMap<string, readonly LotBalance[]>;

function haveSameLots(first: LotsByVarietyId, second: LotsByVarietyId): boolean {
  return (
    first.size === second.size && [...first].every(([varietyId, lots]) => second.get(varietyId) === lots)
  );
}

const selectLotsByVarietyId = lruMemoize(
  (state: RootState): LotsByVarietyId =>
    new Map([...selectSeedSourcesByVarietyId(state).keys()].map((id) => [id, selectVarietyLots(state, id)])),
  { resultEqualityCheck: haveSameLots },
);

/** By variety id, for each variety that has a seed source or a future sowing. */
const selectStockForecasts = createSelector(
  [selectLotsByVarietyId, selectDemandsByVarietyId, selectToday],
  (lotsByVarietyId, demandsByVarietyId, today): ReadonlyMap<string, StockForecast> => {
    const forecasts = new Map<string, StockForecast>();
    for (const varietyId of new Set([...lotsByVarietyId.keys(), ...demandsByVarietyId.keys()])) {
      const stock = { varietyId, lots: lotsByVarietyId.get(varietyId) ?? [] };
      forecasts.set(varietyId, forecastStock(stock, demandsByVarietyId.get(varietyId) ?? [], today));
    }
    return forecasts;
  },
);

export function selectStockForecast(
  state: RootState,
  varietyId: string | undefined,
): StockForecast | undefined {
  return varietyId === undefined ? undefined : selectStockForecasts(state).get(varietyId);
}

export const selectShoppingList = createSelector([selectStockForecasts], (forecasts) =>
  createShoppingList([...forecasts.values()]),
);

/** The number of varieties whose recorded stock does not cover the shopping list's span. */
export function selectLowSeedCount(state: RootState): number {
  return selectShoppingList(state).shortItems.length;
}
