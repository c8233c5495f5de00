import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { StatTile, StatTileRow } from "@/components/common/StatTile";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import type { ScreenProps } from "@/components/navigation/routes";
import { SeedHeading } from "@/components/seedSources/SeedHeading";
import { useLotReport } from "@/components/seedSources/useLotReport";
import { PlantingCard } from "@/components/trays/PlantingCard";
import type { Planting } from "@/domain/plantings/planting";
import type { LotCustomer, LotTrace } from "@/domain/seeds/lotTrace";
import { selectLot, selectLotTrace } from "@/store/seeds/lotTraceSelectors";

type SectionName = "customers" | "plantings" | "inferred";

type Row =
  | { kind: "heading"; id: SectionName }
  | { kind: "customer"; id: string; customer: LotCustomer }
  | { kind: "planting"; id: string; planting: Planting };

function createSection(id: SectionName, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ kind: "heading", id }, ...rows];
}

function listRows({ customers, namedPlantings, inferredPlantings }: LotTrace): Row[] {
  const toPlantingRow = (planting: Planting): Row => ({ kind: "planting", id: planting.id, planting });
  return [
    ...createSection(
      "customers",
      customers.map((customer) => ({ kind: "customer", id: customer.name, customer })),
    ),
    ...createSection("plantings", namedPlantings.map(toPlantingRow)),
    ...createSection("inferred", inferredPlantings.map(toPlantingRow)),
  ];
}

export default function SeedLotScreen({ route }: ScreenProps<"SeedLot">): ReactElement {
  const { t } = useTranslation("seedSources");
  const { formatNumber } = useFormatters();
  const { seedSourceId, purchaseId } = route.params;
  const lot = useAppSelector((state) => selectLot(state, seedSourceId, purchaseId));
  const trace = useAppSelector((state) => selectLotTrace(state, seedSourceId, purchaseId));
  const { title, subtitle, varietyId, formatDeliveries, shareReport } = useLotReport(lot, trace);
  const { plantingCount, trayCount, customers } = trace;

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case "heading":
        return (
          <Section title={t(`lot.${row.id}`)}>
            {row.id === "inferred" && (
              <AppText variant="caption" color="textMuted">
                {t("lot.inferredHint")}
              </AppText>
            )}
          </Section>
        );
      case "customer":
        return (
          <Card padding="rows">
            <ListRow
              icon="truck-outline"
              tone="presoak"
              title={row.customer.name}
              subtitle={formatDeliveries(row.customer)}
            />
          </Card>
        );
      case "planting":
        return <PlantingCard planting={row.planting} />;
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("lot.title")} />}
      footer={
        plantingCount > 0 && (
          <Button label={t("lot.share")} icon="share-variant-outline" onPress={shareReport} />
        )
      }
    >
      <FlashList
        data={listRows(trace)}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View className="pb-2.5">{renderRow(item)}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <SeedHeading isLarge varietyId={varietyId} title={title} subtitle={subtitle} />
            {lot === undefined && <Banner message={t("lot.deletedPurchase")} />}
            {plantingCount > 0 && (
              <StatTileRow>
                <StatTile
                  value={formatNumber(plantingCount)}
                  label={t("lot.plantingCount", { count: plantingCount })}
                />
                <StatTile value={formatNumber(trayCount)} label={t("lot.trayCount", { count: trayCount })} />
                <StatTile
                  value={formatNumber(customers.length)}
                  label={t("lot.customerCount", { count: customers.length })}
                />
              </StatTileRow>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<SpotIllustration name="seeds" />}
            title={t("lot.emptyTitle")}
            message={t("lot.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
