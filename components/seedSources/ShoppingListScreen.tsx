import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { ShoppingItemCard } from "@/components/seedSources/ShoppingItemCard";
import { useSeedText } from "@/components/seedSources/useSeedText";
import { formatSection, useShareLines } from "@/components/seedSources/useShareLines";
import type { ShoppingItem } from "@/domain/seeds/shoppingList";
import { PLAN_WEEK_COUNT } from "@/domain/sowingPlan/sowingPlan";
import { joinDetails } from "@/i18n/joinDetails";
import { selectToday } from "@/store/clock/todaySlice";
import { selectShoppingList } from "@/store/seeds/stockSelectors";

export default function ShoppingListScreen(): ReactElement {
  const { t } = useTranslation("seedSources");
  const { formatWeight, formatDate, formatDateWithYear } = useFormatters();
  const { formatVarietyName } = useSeedText();
  const shareLines = useShareLines();
  const today = useAppSelector(selectToday);
  const { shortItems, untrackedItems } = useAppSelector(selectShoppingList);
  const items = [...shortItems, ...untrackedItems];
  const header = <Header title={t("shopping.title")} />;

  function formatItem({ varietyId, shortfallGrams, runOutDate, source }: ShoppingItem): string {
    const values = {
      name: formatVarietyName(varietyId),
      weight: formatWeight(shortfallGrams),
      date: formatDate(runOutDate),
    };
    return `- ${joinDetails([t("shopping.reportItem", values), source?.supplierName])}`;
  }

  function shareList(): void {
    shareLines(t("shopping.reportFileName"), [
      t("shopping.reportTitle", { date: formatDateWithYear(today) }),
      ...shortItems.map(formatItem),
      ...formatSection(t("shopping.untracked"), untrackedItems.map(formatItem)),
    ]);
  }

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<SpotIllustration name="done" />}
          title={t("shopping.emptyTitle")}
          message={t("shopping.emptyMessage", { count: PLAN_WEEK_COUNT })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<Button label={t("shopping.share")} icon="share-variant-outline" onPress={shareList} />}
    >
      <FlashList
        data={items}
        keyExtractor={({ varietyId }) => varietyId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <AppText color="textMuted" className="pb-3">
            {t("shopping.intro", { count: PLAN_WEEK_COUNT })}
          </AppText>
        }
        renderItem={({ item }) => (
          <View className="gap-2 pb-3">
            {item === untrackedItems[0] && (
              <Section title={t("shopping.untracked")}>
                <AppText variant="caption" color="textMuted">
                  {t("shopping.untrackedHint")}
                </AppText>
              </Section>
            )}
            <ShoppingItemCard item={item} />
          </View>
        )}
      />
    </Screen>
  );
}
