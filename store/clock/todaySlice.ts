import { createAction, createReducer } from "@reduxjs/toolkit";

import type { LocalDate } from "@/domain/dates/localDate";

export const todayChanged = createAction<LocalDate>("today/changed");

/** `createAppStore` preloads the real date. */
export const todayReducer = createReducer<LocalDate>("1970-01-01", (builder) => {
  builder.addCase(todayChanged, (_today, action) => action.payload);
});

export function selectToday(state: { today: LocalDate }): LocalDate {
  return state.today;
}
