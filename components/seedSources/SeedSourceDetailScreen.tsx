import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { IconButton } from "@/components/common/IconButton";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { type ScreenProps, useAppNavigation } from "@/components/navigation/routes";
import { CorrectionSheet } from "@/components/seedSources/CorrectionSheet";
import { DeleteSourceButton } from "@/components/seedSources/DeleteSourceButton";
import { LotCard } from "@/components/seedSources/LotCard";
import { PurchaseSheet } from "@/components/seedSources/PurchaseSheet";
import { SeedHeading } from "@/components/seedSources/SeedHeading";
import { StockSummary } from "@/components/seedSources/StockSummary";
import { SupplierLink } from "@/components/seedSources/SupplierLink";
import { useSeedText } from "@/components/seedSources/useSeedText";
import { partitionLots } from "@/domain/seeds/lotBalances";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { joinDetails } from "@/i18n/joinDetails";
import { selectSourceLots } from "@/store/seeds/seedLotSelectors";
import { selectSeedSourceById } from "@/store/seeds/seedSourceSelectors";

function SourceOverview({ source }: { source: SeedSource }): ReactElement {
  const { t } = useTranslation("seedSources");
  const { formatVarietyName, formatUnitPrice } = useSeedText();
  return (
    <View className="gap-3 pb-2">
      <SeedHeading
        isLarge
        varietyId={source.varietyId}
        title={source.supplierName}
        subtitle={joinDetails([formatVarietyName(source.varietyId), formatUnitPrice(source)])}
      />
      <StockSummary source={source} />
      {source.url !== "" && (
        <Card padding="rows">
          <SupplierLink url={source.url} isAffiliate={source.isAffiliate} icon="web" />
        </Card>
      )}
      <Section title={t("detail.purchases")}>
        {source.purchases.length === 0 && <AppText color="textMuted">{t("detail.noPurchases")}</AppText>}
      </Section>
    </View>
  );
}

function SourceDetail({ source }: { source: SeedSource }): ReactElement {
  const { t } = useTranslation("seedSources");
  const navigation = useAppNavigation();
  const lots = useAppSelector((state) => selectSourceLots(state, source));
  const [sheet, setSheet] = useState<{ kind: "purchase" | "correction"; purchaseId?: string } | null>(null);
  const [areEmptyLotsShown, setAreEmptyLotsShown] = useState(false);
  const { stockedLots, emptyLots } = partitionLots(lots);
  const sheetLot = lots.find(({ purchase }) => purchase.id === sheet?.purchaseId);

  function closeSheet(): void {
    setSheet(null);
  }

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t("detail.edit")}
      onPress={() => {
        navigation.navigate("SeedSourceEditor", { seedSourceId: source.id });
      }}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("detail.title")} action={editButton} />}
      footer={
        <Button
          label={t("purchase.add")}
          icon="plus"
          onPress={() => {
            setSheet({ kind: "purchase" });
          }}
        />
      }
    >
      <FlashList
        data={areEmptyLotsShown ? [...stockedLots, ...emptyLots] : stockedLots}
        keyExtractor={({ purchase }) => purchase.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <LotCard
            lot={item}
            onEdit={() => {
              setSheet({ kind: "purchase", purchaseId: item.purchase.id });
            }}
            onWeigh={() => {
              setSheet({ kind: "correction", purchaseId: item.purchase.id });
            }}
          />
        )}
        ListHeaderComponent={<SourceOverview source={source} />}
        ListFooterComponent={
          <View className="gap-4 pb-6">
            {emptyLots.length > 0 && (
              <Button
                label={
                  areEmptyLotsShown
                    ? t("detail.hideUsedUp")
                    : t("detail.showUsedUp", { count: emptyLots.length })
                }
                variant="text"
                onPress={() => {
                  setAreEmptyLotsShown(!areEmptyLotsShown);
                }}
              />
            )}
            <View className="pt-2">
              <DeleteSourceButton source={source} />
            </View>
          </View>
        }
      />
      {sheet?.kind === "purchase" && (
        <PurchaseSheet source={source} purchase={sheetLot?.purchase} onClose={closeSheet} />
      )}
      {sheet?.kind === "correction" && sheetLot && <CorrectionSheet lot={sheetLot} onClose={closeSheet} />}
    </Screen>
  );
}

export default function SeedSourceDetailScreen({ route }: ScreenProps<"SeedSourceDetail">): ReactElement {
  const { t } = useTranslation("seedSources");
  const source = useAppSelector((state) => selectSeedSourceById(state, route.params.seedSourceId));
  if (source !== undefined) return <SourceDetail source={source} />;
  return (
    <Screen header={<Header title={t("detail.title")} />}>
      <EmptyState
        illustration={<SpotIllustration name="seeds" />}
        title={t("detail.missingTitle")}
        message={t("detail.missingMessage")}
      />
    </Screen>
  );
}
