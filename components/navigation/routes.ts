import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { StackNavigationProp, StackScreenProps } from "@react-navigation/stack";

import type { LocalDate } from "@/domain/dates/localDate";
import type { InsightPeriod } from "@/domain/insights/period";

export type GuideTopic =
  "supplies" | "sowing" | "covering" | "lightAndWater" | "harvest" | "foodSafety" | "troubleshooting";

export type TabParams = {
  Calendar: { date?: LocalDate } | undefined;
  Trays: undefined;
  Handbook: undefined;
  Farm: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `templatePlantingId` fills the form from an earlier planting. */
  NewPlanting: { varietyId?: string; plantDate?: LocalDate; templatePlantingId?: string } | undefined;
  PlantingDetail: { plantingId: string };
  EditPlanting: { plantingId: string };
  WorkSheet: { date?: LocalDate } | undefined;
  VarietyDetail: { varietyId: string };
  /** Edits `varietyId`, starts from a copy of `templateVarietyId`, or starts empty with `name`. */
  VarietyEditor: { varietyId?: string; templateVarietyId?: string; name?: string } | undefined;
  Guide: undefined;
  GuideTopic: { topic: GuideTopic };
  SeedSources: undefined;
  SeedSourceDetail: { seedSourceId: string };
  SeedSourceEditor:
    { seedSourceId?: string; varietyId?: string; supplierName?: string; url?: string } | undefined;
  SeedLot: { seedSourceId: string; purchaseId: string };
  ShoppingList: undefined;
  Orders: undefined;
  OrderDetail: { orderId: string };
  OrderEditor: { orderId?: string } | undefined;
  BlendEditor: { blendId?: string } | undefined;
  SowingPlan: undefined;
  RackSpace: undefined;
  Insights: undefined;
  VarietyInsights: { varietyId: string; period?: InsightPeriod };
  TrayLabels: { plantingId?: string } | undefined;
  ScanLabel: undefined;
  Spreadsheets: undefined;
  ImportSpreadsheet: undefined;
  Appearance: undefined;
  Reminders: undefined;
  DesktopSync: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation<StackNavigationProp<StackParams>>();
}
