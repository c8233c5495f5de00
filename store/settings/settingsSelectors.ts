import { createSelector } from "@reduxjs/toolkit";

import type { Settings } from "@/domain/settings/settings";
import { getTrayAreaRatio } from "@/domain/settings/traySize";
import { createFormatters } from "@/i18n/formatters";
import type { DeviceLocale } from "@/services/AppServices";
import type { RootState } from "@/store/storeTypes";

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectFirstWeekday(state: RootState): number {
  return state.settings.firstWeekday;
}

export function selectTrayAreaRatio(state: RootState): number {
  return getTrayAreaRatio(state.settings.traySize);
}

export const selectFormatters = createSelector(
  [
    (state: RootState) => state.settings.weightUnit,
    selectFirstWeekday,
    (_state: RootState, locale: DeviceLocale) => locale,
  ],
  (weightUnit, firstWeekday, locale) => createFormatters({ ...locale, weightUnit, firstWeekday }),
);
