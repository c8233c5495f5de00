import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import type { PackingList } from "@/domain/workSheet/packingLists";
import { describePackingAmount } from "@/i18n/workSheetText";

export function PackingListCard({ packingList }: { packingList: PackingList }): ReactElement {
  const { t } = useTranslation("workSheet");
  const formatters = useFormatters();
  const { customerName, deliveryDate, lines } = packingList;
  return (
    <Card padding="none" className="px-3 pb-1">
      <ListRow
        icon="package-variant-closed"
        tone="neutral"
        title={customerName}
        subtitle={t("packing.delivery", { date: formatters.formatDate(deliveryDate) })}
      />
      {lines.map((line, index) => (
        <View key={index} accessible className="border-t border-border py-2">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <AppText className="shrink">{line.varietyName}</AppText>
            <AppText weight="semibold" className="shrink">
              {describePackingAmount(line, formatters)}
            </AppText>
          </View>
          {!line.isAvailable && (
            <AppText variant="caption" tone="danger">
              {t("packing.unavailable")}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
