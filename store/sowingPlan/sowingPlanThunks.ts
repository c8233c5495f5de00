import { reallocate } from "@/domain/sowingPlan/allocations";
import type { Crop } from "@/domain/sowingPlan/crop";
import { acceptPlanWeek } from "@/domain/sowingPlan/planWeek";
import { listMatchingSpareStocks, removeSpareTrays } from "@/domain/sowingPlan/spareTrays";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import { selectDefaultSeedLot } from "@/store/seeds/seedLotSelectors";
import {
  selectOutdatedRequirements,
  selectPlanInput,
  selectPlanWeeks,
  selectSowingPlan,
  selectUnsownSurpluses,
} from "@/store/sowingPlan/sowingPlanSelectors";
import type { AppThunk } from "@/store/storeTypes";
import { saveVarietyPreference } from "@/store/varieties/saveVarietyPreference";

/** Plans from the current state, so a second call creates nothing and returns an empty receipt. */
export function createWeekPlantings(weekIndex: number): AppThunk<ChangeReceipt> {
  return (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const week = selectPlanWeeks(state)[weekIndex];
    if (week === undefined) throw new RangeError(`weekIndex must name a plan week, received ${weekIndex}`);
    const changes = acceptPlanWeek(week, selectPlanInput(state), { now: clock.getNow(), createId });
    const plantings = changes.plantings.map((planting) =>
      state.plantings.has(planting.id)
        ? planting
        : { ...planting, seedLot: selectDefaultSeedLot(state, planting.varietyId) },
    );
    return dispatch(saveRecords({ ...changes, plantings }));
  };
}

/** Rewrites the allocations that disagree with the orders. No tray count or date changes. */
export function updateAllocations(): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const reallocations = selectOutdatedRequirements(getState()).map((requirement) => ({ requirement }));
    return dispatch(saveRecords(reallocate(reallocations, selectPlanInput(getState()))));
  };
}

export function allocateSpareTrays(requirementId: string): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const plan = selectSowingPlan(getState());
    const reallocations = plan.requirements
      .filter((requirement) => requirement.id === requirementId)
      .map((requirement) => ({ requirement, addedSupplies: listMatchingSpareStocks(requirement, plan) }));
    return dispatch(saveRecords(reallocate(reallocations, selectPlanInput(getState()))));
  };
}

/** Leaves a planting that is already soaked or sown as it is. */
export function dropSurplusTrays(plantingIds: readonly string[]): AppThunk<ChangeReceipt> {
  return (dispatch, getState) => {
    const plantings = selectUnsownSurpluses(getState())
      .filter(({ planting }) => plantingIds.includes(planting.id))
      .map(removeSpareTrays);
    return dispatch(saveRecords({ plantings }));
  };
}

/** `gramsPerTray` is for the grower's tray size. Undefined returns to the handbook's yield. */
export function saveExpectedYield(crop: Crop, gramsPerTray: number | undefined): AppThunk<ChangeReceipt> {
  const expectedYieldGPer1020 = gramsPerTray === undefined ? undefined : gramsPerTray / crop.trayAreaRatio;
  return saveVarietyPreference(crop.variety.id, { expectedYieldGPer1020 });
}
