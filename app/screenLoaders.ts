import type { ComponentType } from "react";

import type { StackParams, TabParams } from "@/components/navigation/routes";

type ScreenName = Exclude<keyof StackParams, "Tabs"> | keyof TabParams;

// `require` defers each screen, and the libraries that only it uses, until its first visit.
const TAB_MODULES: Record<keyof TabParams, () => unknown> = {
  Calendar: () => require("@/components/calendar/CalendarScreen"),
  Trays: () => require("@/components/trays/TraysScreen"),
  Handbook: () => require("@/components/handbook/HandbookScreen"),
  Farm: () => require("@/components/farm/FarmScreen"),
  Settings: () => require("@/components/settings/SettingsScreen"),
};

const STACK_MODULES: Record<Exclude<keyof StackParams, "Tabs">, () => unknown> = {
  NewPlanting: () => require("@/components/newPlanting/NewPlantingScreen"),
  PlantingDetail: () => require("@/components/plantings/PlantingDetailScreen"),
  EditPlanting: () => require("@/components/plantings/EditPlantingScreen"),
  WorkSheet: () => require("@/components/workSheet/WorkSheetScreen"),
  VarietyDetail: () => require("@/components/handbook/VarietyDetailScreen"),
  VarietyEditor: () => require("@/components/handbook/VarietyEditorScreen"),
  Guide: () => require("@/components/guide/GuideScreen"),
  GuideTopic: () => require("@/components/guide/GuideTopicScreen"),
  SeedSources: () => require("@/components/seedSources/SeedSourcesScreen"),
  SeedSourceDetail: () => require("@/components/seedSources/SeedSourceDetailScreen"),
  SeedSourceEditor: () => require("@/components/seedSources/SeedSourceEditorScreen"),
  SeedLot: () => require("@/components/seedSources/SeedLotScreen"),
  ShoppingList: () => require("@/components/seedSources/ShoppingListScreen"),
  Orders: () => require("@/components/orders/OrdersScreen"),
  OrderDetail: () => require("@/components/orders/OrderDetailScreen"),
  OrderEditor: () => require("@/components/orders/OrderEditorScreen"),
  BlendEditor: () => require("@/components/orders/BlendEditorScreen"),
  SowingPlan: () => require("@/components/sowingPlan/SowingPlanScreen"),
  RackSpace: () => require("@/components/rack/RackSpaceScreen"),
  Insights: () => require("@/components/insights/InsightsScreen"),
  VarietyInsights: () => require("@/components/insights/VarietyInsightsScreen"),
  TrayLabels: () => require("@/components/labels/TrayLabelsScreen"),
  ScanLabel: () => require("@/components/labels/ScanLabelScreen"),
  Spreadsheets: () => require("@/components/spreadsheets/SpreadsheetsScreen"),
  ImportSpreadsheet: () => require("@/components/spreadsheets/ImportSpreadsheetScreen"),
  Appearance: () => require("@/components/settings/AppearanceScreen"),
  Reminders: () => require("@/components/settings/RemindersScreen"),
  About: () => require("@/components/settings/AboutScreen"),
  DesktopSync: () => require("@/components/sync/DesktopSyncScreen"),
  Backup: () => require("@/components/backup/BackupScreen"),
};

const SCREEN_MODULES = { ...TAB_MODULES, ...STACK_MODULES };

export const TAB_SCREEN_NAMES = Object.keys(TAB_MODULES) as (keyof typeof TAB_MODULES)[];
export const STACK_SCREEN_NAMES = Object.keys(STACK_MODULES) as (keyof typeof STACK_MODULES)[];

export function loadScreen(name: ScreenName): ComponentType {
  return (SCREEN_MODULES[name]() as { default: ComponentType }).default;
}
