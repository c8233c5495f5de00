import { getCalendars, getLocales, Weekday } from "expo-localization";

import type { DeviceLocale } from "@/services/AppServices";

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? false,
    // The "uk" system weighs food in grams.
    usesMetricWeights: locale.measurementSystem !== "us",
    currencyCode: locale.currencyCode,
  };
}
