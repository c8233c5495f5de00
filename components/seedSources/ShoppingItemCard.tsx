import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { ListRow } from "@/components/common/ListRow";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppNavigation } from "@/components/navigation/routes";
import { SeedHeading } from "@/components/seedSources/SeedHeading";
import { SupplierLink } from "@/components/seedSources/SupplierLink";
import { useSeedText } from "@/components/seedSources/useSeedText";
import type { ShoppingItem } from "@/domain/seeds/shoppingList";

export function ShoppingItemCard({ item }: { item: ShoppingItem }): ReactElement {
  const { t } = useTranslation("seedSources");
  const navigation = useAppNavigation();
  const { formatWeight, formatDate, formatPrice } = useFormatters();
  const { formatVarietyName } = useSeedText();
  const { varietyId, source, estimatedPrice } = item;
  const title = formatVarietyName(varietyId);
  const weight = formatWeight(item.shortfallGrams);
  const date = formatDate(item.runOutDate);

  if (source === undefined) {
    return (
      <Card
        padding="compact"
        onPress={() => {
          navigation.navigate("VarietyDetail", { varietyId });
        }}
      >
        <SeedHeading varietyId={varietyId} title={title} subtitle={t("shopping.need", { weight, date })} />
      </Card>
    );
  }
  return (
    <Card padding="rows">
      <View className="py-3">
        <SeedHeading
          varietyId={varietyId}
          title={title}
          subtitle={t("shopping.detail", {
            remaining: formatWeight(item.remainingGrams),
            needed: formatWeight(item.neededGrams),
          })}
        >
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
            <AppText variant="title">{t("shopping.buy", { weight })}</AppText>
            <Tag label={t("shopping.by", { date })} tone="danger" />
          </View>
        </SeedHeading>
      </View>
      <Divider />
      <ListRow
        icon="seed-outline"
        tone="stack"
        title={source.supplierName}
        subtitle={
          estimatedPrice === undefined
            ? undefined
            : t("shopping.estimate", { price: formatPrice(estimatedPrice) })
        }
        onPress={() => {
          navigation.navigate("SeedSourceDetail", { seedSourceId: source.id });
        }}
      />
      {source.url !== "" && <SupplierLink url={source.url} isAffiliate={source.isAffiliate} icon="web" />}
    </Card>
  );
}
