import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { buildAgenda } from "@/domain/calendar/agenda";
import { buildCalendarGrid } from "@/domain/calendar/calendarGrid";
import { getPeriodRange, type Period } from "@/domain/calendar/periods";
import { summarizeToday } from "@/domain/calendar/todaySummary";
import type { LocalDate } from "@/domain/dates/localDate";
import { buildWorkSheet } from "@/domain/workSheet/workSheet";
import { createHistoryLookup, createWorkIndex } from "@/domain/workSheet/workIndex";
import { selectToday } from "@/store/clock/todaySlice";
import { selectFinishedPlantings, selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectFirstWeekday } from "@/store/settings/settingsSelectors";
import type { RootState } from "@/store/storeTypes";
import { selectCustomersPastSowingDate } from "@/store/workSheet/packingSelectors";

// The default memoizer would keep a result for every date that was ever selected.
const LAST_RESULT_OPTIONS = { memoize: lruMemoize, argsMemoize: lruMemoize };

const selectDate = (_state: RootState, date: LocalDate): LocalDate => date;
const selectPeriod = (_state: RootState, _date: LocalDate, period: Period): Period => period;

const selectHistoryLookup = createSelector(
  [selectFinishedPlantings],
  createHistoryLookup,
  LAST_RESULT_OPTIONS,
);

const selectWorkIndex = createSelector(
  [selectOpenPlantings, selectHistoryLookup, selectCustomersPastSowingDate],
  createWorkIndex,
  LAST_RESULT_OPTIONS,
);

export function selectHasPlantings(state: RootState): boolean {
  return selectOpenPlantings(state).length > 0 || selectFinishedPlantings(state).length > 0;
}

export const selectTodaySummary = createSelector(
  [selectWorkIndex, selectToday],
  summarizeToday,
  LAST_RESULT_OPTIONS,
);

export function selectWateredTrayCount(state: RootState): number {
  const { growingTrayCount, readyTrayCount } = selectTodaySummary(state);
  return growingTrayCount + readyTrayCount;
}

export const selectAgenda = createSelector(
  [selectWorkIndex, selectDate, selectToday],
  buildAgenda,
  LAST_RESULT_OPTIONS,
);

export const selectCalendarGrid = createSelector(
  [selectWorkIndex, selectDate, selectPeriod, selectFirstWeekday, selectToday],
  (index, date, period, firstWeekday, today) =>
    buildCalendarGrid(index, getPeriodRange(date, period, firstWeekday), firstWeekday, today),
  LAST_RESULT_OPTIONS,
);

export const selectWorkSheet = createSelector(
  [selectWorkIndex, selectDate, selectPeriod, selectFirstWeekday, selectToday],
  (index, date, period, firstWeekday, today) =>
    buildWorkSheet(index, getPeriodRange(date, period, firstWeekday), today),
  LAST_RESULT_OPTIONS,
);
