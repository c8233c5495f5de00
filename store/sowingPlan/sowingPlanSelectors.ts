import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { memoize } from "@/domain/collections/memoize";
import type { LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Planting } from "@/domain/plantings/planting";
import { isUnsown } from "@/domain/plantings/status";
import { calculateMeasuredYield } from "@/domain/plantings/yieldStatistics";
import { findLiveRecord } from "@/domain/records/record";
import { hasOutdatedAllocations } from "@/domain/sowingPlan/allocations";
import { createCrop } from "@/domain/sowingPlan/crop";
import { createDraftPlantings, listCropsWithoutYield, listPlanWeeks } from "@/domain/sowingPlan/planWeek";
import { calculateSeedGrams, isShortfall, type Requirement } from "@/domain/sowingPlan/requirement";
import { createSowingPlan, PLAN_WEEK_COUNT, type PlanInput } from "@/domain/sowingPlan/sowingPlan";
import { listMatchingSpareStocks, listSurpluses } from "@/domain/sowingPlan/spareTrays";
import { groupReleases } from "@/domain/sowingPlan/stock";
import { selectToday } from "@/store/clock/todaySlice";
import {
  selectFinishedPlantings,
  selectHistoryByVarietyId,
  selectOpenPlantings,
} from "@/store/plantings/plantingSelectors";
import { selectTrayAreaRatio } from "@/store/settings/settingsSelectors";
import type { RootState } from "@/store/storeTypes";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

const selectPartlyCutPlantings = createSelector(
  [selectOpenPlantings],
  (plantings) => plantings.filter((planting) => planting.harvests.length > 0),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The returned function caches each crop, so history is read once, and only for the varieties in use. */
export const selectCropGetter = createSelector(
  [
    selectVarietiesById,
    (state: RootState) => state.varietyPreferences,
    selectHistoryByVarietyId,
    selectPartlyCutPlantings,
    selectTrayAreaRatio,
  ],
  (varietiesById, preferences, history, partlyCutPlantings, trayAreaRatio): PlanInput["getCrop"] =>
    memoize((varietyId: string) => {
      const variety = varietiesById.get(varietyId);
      if (variety === undefined) return undefined;
      const measuredYield = calculateMeasuredYield(
        partlyCutPlantings
          .filter((planting) => planting.varietyId === varietyId)
          .concat(history.get(varietyId) ?? []),
      );
      return createCrop(variety, findLiveRecord(preferences, varietyId), measuredYield, trayAreaRatio);
    }),
  { memoize: lruMemoize },
);

const selectFinishedForComingDeliveries = createSelector(
  [selectFinishedPlantings, (state: RootState) => state.orders, selectToday],
  (plantings, ordersById, today) => {
    const releasesByPlantingId = groupReleases(ordersById, today);
    return plantings.filter(
      ({ id, allocations }) =>
        releasesByPlantingId.has(id) ||
        (allocations.length > 0 && allocations.some(({ deliveryDate }) => deliveryDate >= today)),
    );
  },
);

export const selectPlanInput = createSelector(
  [
    selectToday,
    (state: RootState) => state.orders,
    (state: RootState) => state.blends,
    selectFinishedForComingDeliveries,
    selectOpenPlantings,
    selectCropGetter,
    (state: RootState) => state.settings.safetyMarginPercent,
  ],
  (today, ordersById, blendsById, finished, open, getCrop, safetyMarginPercent): PlanInput => ({
    today,
    ordersById,
    blendsById,
    plantings: ordersById.size === 0 ? [] : finished.concat(open),
    getCrop,
    safetyMarginPercent,
  }),
  { memoize: lruMemoize },
);

export const selectSowingPlan = createSelector([selectPlanInput], createSowingPlan);

export const selectPlanWeeks = createSelector([selectSowingPlan], listPlanWeeks);

export const selectShortfalls = createSelector([selectSowingPlan], (plan) =>
  plan.requirements.filter(isShortfall),
);

export const selectOutdatedRequirements = createSelector([selectSowingPlan], (plan) =>
  plan.requirements.filter(hasOutdatedAllocations),
);

export const selectSurpluses = createSelector([selectSowingPlan], listSurpluses);

export const selectUnsownSurpluses = createSelector([selectSurpluses, selectToday], (surpluses, today) =>
  surpluses.filter(({ planting }) => isUnsown(planting, today)),
);

export const selectCropsWithoutYield = createSelector([selectPlanWeeks], listCropsWithoutYield);

/** The plantings that accepting every week up to and including `weekIndex` would create. */
const selectDraftsThroughWeek = createSelector(
  [selectPlanWeeks, (_state: RootState, weekIndex: number) => weekIndex],
  (weeks, weekIndex) => createDraftPlantings(weeks.slice(0, weekIndex + 1).flatMap((week) => week.sowings)),
);

/** The open plantings, and the drafts up to and including `weekIndex`. */
export const selectPlantingsThroughWeek = createSelector(
  [selectOpenPlantings, selectDraftsThroughWeek],
  (plantings, drafts) => [...plantings, ...drafts],
);

export function selectAllPlanDrafts(state: RootState): Planting[] {
  return selectDraftsThroughWeek(state, PLAN_WEEK_COUNT - 1);
}

export function selectSpareTrayCount(state: RootState, requirement: Requirement): number {
  return sumBy(listMatchingSpareStocks(requirement, selectSowingPlan(state)), (stock) => stock.trayCount);
}

/** The trays that the plan still has to create for the seven days from today. */
export function selectWeekSowingTrayCount(state: RootState): number {
  return selectPlanWeeks(state)[0]?.trayCount ?? 0;
}

export interface PendingSowing {
  varietyId: string;
  plantDate: LocalDate;
  seedGrams: number;
}

/** The sowings of the next four weeks that are not plantings yet. */
export const selectPendingSowings = createSelector([selectPlanWeeks], (weeks): PendingSowing[] =>
  weeks
    .flatMap((week) => week.sowings)
    .map((sowing) => ({
      varietyId: sowing.crop.variety.id,
      plantDate: sowing.plantDate,
      seedGrams: calculateSeedGrams(sowing),
    })),
);
