import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { groupByVariety } from "@/domain/seeds/groupByVariety";
import { getPlantingDemand, isSeedTaken } from "@/domain/seeds/seedUse";
import { forecastStock, getStockLevel, type StockForecast } from "@/domain/seeds/stockForecast";
import { selectToday } from "@/store/clock/todaySlice";
import { selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectVarietyLots } from "@/store/seeds/seedLotSelectors";
import { selectSeedSourcesByVarietyId } from "@/store/seeds/seedSourceSelectors";
import type { RootState } from "@/store/storeTypes";

const selectDemandsByVarietyId = createSelector([selectOpenPlantings, selectToday], (plantings, today) =>
  groupByVariety(
    plantings
      .filter((planting) => !isSeedTaken(planting, today))
      .map((planting) => getPlantingDemand(planting, today)),
  ),
);

const selectLotsByVarietyId = lruMemoize(
  (state: RootState) =>
    new Map([...selectSeedSourcesByVarietyId(state).keys()].map((id) => [id, selectVarietyLots(state, id)])),
  { resultEqualityCheck: (first, second) => shallowEqual([...first].flat(), [...second].flat()) },
);

/** By variety id, for each variety that has a seed source or a future sowing. */
export const selectStockForecasts = createSelector(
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

/** The number of varieties whose recorded stock does not cover the shopping list's span. */
export const selectLowSeedCount = createSelector(
  [selectStockForecasts],
  (forecasts) => [...forecasts.values()].filter((forecast) => getStockLevel(forecast) === "low").length,
);
