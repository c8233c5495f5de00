import type { ComponentType } from "react";

import type { StackParams, TabParams } from "@/components/navigation/routes";

type ScreenName = Exclude<keyof StackParams, "Tabs"> | keyof TabParams;

// `require` defers each screen, and the libraries that only it uses, until its first visit.
const TAB_MODULES: Record<keyof TabParams, () => unknown> = {
  Calendar: (): unknown => require("@/components/calendar/CalendarScreen"),
  Trays: (): unknown => require("@/components/trays/TraysScreen"),
  Handbook: (): unknown => require("@/components/handbook/HandbookScreen"),
  Farm: (): unknown => require("@/components/farm/FarmScreen"),
  Settings: (): unknown => require("@/components/settings/SettingsScreen"),
};

const STACK_MODULES: Record<Exclude<keyof StackParams, "Tabs">, () => unknown> = {
  NewPlanting: (): unknown => require("@/components/newPlanting/NewPlantingScreen"),
  PlantingDetail: (): unknown => require("@/components/plantings/PlantingDetailScreen"),
  EditPlanting: (): unknown => require("@/components/plantings/EditPlantingScreen"),
  WorkSheet: (): unknown => require("@/components/workSheet/WorkSheetScreen"),
  VarietyDetail: (): unknown => require("@/components/handbook/VarietyDetailScreen"),
  VarietyEditor: (): unknown => require("@/components/handbook/VarietyEditorScreen"),
  Guide: (): unknown => require("@/components/guide/GuideScreen"),
  GuideTopic: (): unknown => require("@/components/guide/GuideTopicScreen"),
  SeedSources: (): unknown => require("@/components/seedSources/SeedSourcesScreen"),
  SeedSourceDetail: (): unknown => require("@/components/seedSources/SeedSourceDetailScreen"),
  SeedSourceEditor: (): unknown => require("@/components/seedSources/SeedSourceEditorScreen"),
  SeedLot: (): unknown => require("@/components/seedSources/SeedLotScreen"),
  ShoppingList: (): unknown => require("@/components/seedSources/ShoppingListScreen"),
  Orders: (): unknown => require("@/components/orders/OrdersScreen"),
  OrderDetail: (): unknown => require("@/components/orders/OrderDetailScreen"),
  OrderEditor: (): unknown => require("@/components/orders/OrderEditorScreen"),
  BlendEditor: (): unknown => require("@/components/orders/BlendEditorScreen"),
  SowingPlan: (): unknown => require("@/components/sowingPlan/SowingPlanScreen"),
  RackSpace: (): unknown => require("@/components/rack/RackSpaceScreen"),
  Insights: (): unknown => require("@/components/insights/InsightsScreen"),
  VarietyInsights: (): unknown => require("@/components/insights/VarietyInsightsScreen"),
  TrayLabels: (): unknown => require("@/components/labels/TrayLabelsScreen"),
  ScanLabel: (): unknown => require("@/components/labels/ScanLabelScreen"),
  Spreadsheets: (): unknown => require("@/components/spreadsheets/SpreadsheetsScreen"),
  ImportSpreadsheet: (): unknown => require("@/components/spreadsheets/ImportSpreadsheetScreen"),
  Appearance: (): unknown => require("@/components/settings/AppearanceScreen"),
  Reminders: (): unknown => require("@/components/settings/RemindersScreen"),
  About: (): unknown => require("@/components/settings/AboutScreen"),
  DesktopSync: (): unknown => require("@/components/sync/DesktopSyncScreen"),
  Backup: (): unknown => require("@/components/backup/BackupScreen"),
};

const SCREEN_MODULES = { ...TAB_MODULES, ...STACK_MODULES };

export const TAB_SCREEN_NAMES = Object.keys(TAB_MODULES) as (keyof typeof TAB_MODULES)[];
export const STACK_SCREEN_NAMES = Object.keys(STACK_MODULES) as (keyof typeof STACK_MODULES)[];

export function loadScreen(name: ScreenName): ComponentType {
  return (SCREEN_MODULES[name]() as { default: ComponentType }).default;
}
