import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";

import { FarmTile } from "@/components/farm/FarmTile";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { selectFarmCounts } from "@/store/farm/farmSelectors";

export function FarmTiles(): ReactElement {
  const { t } = useTranslation("farm");
  const navigation = useAppNavigation();
  const {
    orderCount,
    dueDeliveryCount,
    trayToSowCount,
    shortfallCount,
    lowSeedCount,
    usedSlotCount,
    slotCount,
  } = useAppSelector(selectFarmCounts, shallowEqual);

  function describeSowingPlan(): string {
    if (orderCount === 0) return t("sowingPlan.purpose");
    if (shortfallCount > 0) return t("sowingPlan.shortfalls", { count: shortfallCount });
    return t("sowingPlan.toSow", { count: trayToSowCount });
  }

  function describeRack(): string {
    return slotCount === null
      ? t("rack.inUse", { count: usedSlotCount })
      : t("rack.ofCapacity", { count: slotCount, usedCount: usedSlotCount });
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <FarmTile
        title={t("orders.title")}
        caption={orderCount === 0 ? t("orders.purpose") : t("orders.due", { count: dueDeliveryCount })}
        icon="truck-delivery"
        tone="presoak"
        onPress={() => navigation.navigate("Orders")}
      />
      <FarmTile
        title={t("sowingPlan.title")}
        caption={describeSowingPlan()}
        isWarning={shortfallCount > 0}
        icon="sprout"
        tone="accent"
        onPress={() => navigation.navigate("SowingPlan")}
      />
      <FarmTile
        title={t("seeds.title")}
        caption={lowSeedCount === 0 ? t("seeds.purpose") : t("seeds.low", { count: lowSeedCount })}
        isWarning={lowSeedCount > 0}
        icon="seed-outline"
        tone="stack"
        onPress={() => navigation.navigate("SeedSources")}
      />
      <FarmTile
        title={t("workSheet.title")}
        caption={t("workSheet.purpose")}
        icon="clipboard-check-outline"
        tone="light"
        onPress={() => navigation.navigate("WorkSheet")}
      />
      <FarmTile
        title={t("insights.title")}
        caption={t("insights.purpose")}
        icon="chart-bar"
        tone="accent"
        onPress={() => navigation.navigate("Insights")}
      />
      <FarmTile
        title={t("rack.title")}
        caption={describeRack()}
        isWarning={slotCount !== null && usedSlotCount > slotCount}
        icon="view-grid"
        tone="blackout"
        onPress={() => navigation.navigate("RackSpace")}
      />
      <FarmTile
        title={t("labels.title")}
        caption={t("labels.purpose")}
        icon="qrcode"
        tone="light"
        onPress={() => navigation.navigate("TrayLabels")}
      />
      <FarmTile
        title={t("spreadsheets.title")}
        caption={t("spreadsheets.purpose")}
        icon="table-arrow-down"
        tone="presoak"
        onPress={() => navigation.navigate("Spreadsheets")}
      />
    </View>
  );
}
