// Hermes has no Intl.PluralRules, which i18next uses for `count`.
import "intl-pluralrules";

import { createInstance } from "i18next";

import app from "@/i18n/en/app.json";
import backup from "@/i18n/en/backup.json";
import calendar from "@/i18n/en/calendar.json";
import common from "@/i18n/en/common.json";
import desktop from "@/i18n/en/desktop.json";
import device from "@/i18n/en/device.json";
import errors from "@/i18n/en/errors.json";
import farm from "@/i18n/en/farm.json";
import guide from "@/i18n/en/guide.json";
import handbook from "@/i18n/en/handbook.json";
import insights from "@/i18n/en/insights.json";
import labels from "@/i18n/en/labels.json";
import newPlanting from "@/i18n/en/newPlanting.json";
import notifications from "@/i18n/en/notifications.json";
import orders from "@/i18n/en/orders.json";
import plantings from "@/i18n/en/plantings.json";
import rack from "@/i18n/en/rack.json";
import seedSources from "@/i18n/en/seedSources.json";
import settings from "@/i18n/en/settings.json";
import spreadsheets from "@/i18n/en/spreadsheets.json";
import steps from "@/i18n/en/steps.json";
import storage from "@/i18n/en/storage.json";
import sync from "@/i18n/en/sync.json";
import validation from "@/i18n/en/validation.json";
import workSheet from "@/i18n/en/workSheet.json";

const englishResources = {
  app,
  backup,
  calendar,
  common,
  desktop,
  device,
  errors,
  farm,
  guide,
  handbook,
  insights,
  labels,
  newPlanting,
  notifications,
  orders,
  plantings,
  rack,
  seedSources,
  settings,
  spreadsheets,
  steps,
  storage,
  sync,
  validation,
  workSheet,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: englishResources },
  defaultNS: "common",
  initAsync: false,
  // Views render strings as text, and the HTML builders escape whole strings.
  interpolation: { escapeValue: false },
});

/** Makes `{{count, number}}` use the separators of the device's region, as weights and prices do. */
export function setNumberFormatter(formatNumber: (value: number) => string): void {
  i18n.services.formatter?.add("number", (value: number) => formatNumber(value));
}
