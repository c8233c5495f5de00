import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { buildPackingContents, type ProductAmount } from "@/domain/workSheet/packingContents";
import type { PackingList } from "@/domain/workSheet/packingLists";
import { describePackingAmount, describeShortage, getProductName } from "@/i18n/workSheetText";
import { selectPackingContext } from "@/store/workSheet/packingSelectors";

function ProductRow({
  product,
  isBlendPart = false,
}: {
  product: ProductAmount;
  isBlendPart?: boolean;
}): ReactElement {
  const formatters = useFormatters();
  const color = isBlendPart ? "textMuted" : "text";
  return (
    <View className={`flex-row flex-wrap justify-between gap-x-3 ${isBlendPart ? "pl-4" : ""}`}>
      <AppText color={color} className="shrink">
        {getProductName(product)}
      </AppText>
      <AppText color={color} weight={isBlendPart ? undefined : "semibold"} className="shrink">
        {describePackingAmount(product, formatters)}
      </AppText>
    </View>
  );
}

export function PackingListCard({ packingList }: { packingList: PackingList }): ReactElement {
  const { t } = useTranslation("workSheet");
  const formatters = useFormatters();
  const { customerName, deliveryDate } = packingList;
  const { items, shortages } = buildPackingContents(packingList, useAppSelector(selectPackingContext));
  return (
    <Card padding="none" className="px-3 pb-1">
      <ListRow
        icon="package-variant-closed"
        tone="neutral"
        title={customerName}
        subtitle={t("packing.delivery", { date: formatters.formatDate(deliveryDate) })}
      />
      {shortages.length > 0 && (
        <View className="mb-2 gap-1 rounded-xl bg-danger-muted px-3 py-2">
          {shortages.map((shortage, index) => (
            <AppText key={index} weight="semibold" tone="danger">
              {describeShortage(shortage, formatters)}
            </AppText>
          ))}
        </View>
      )}
      {items.map((item, index) => (
        <View key={index} accessible className="gap-0.5 border-t border-border py-2">
          <ProductRow product={item} />
          {item.parts.map((part, partIndex) => (
            <ProductRow key={partIndex} product={part} isBlendPart />
          ))}
          {!item.isAvailable && (
            <AppText variant="caption" tone="danger">
              {t("packing.unavailable")}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
