import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { useAppNavigation } from "@/components/navigation/routes";
import { ProductPicture } from "@/components/orders/ProductPicture";
import type { Blend } from "@/domain/orders/blend";
import { joinDetails } from "@/i18n/joinDetails";
import { selectBlends } from "@/store/orders/orderSelectors";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

function BlendCard({ blend }: { blend: Blend }): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const varietiesById = useAppSelector(selectVarietiesById);
  const partTexts = blend.parts.map(({ varietyId, percent }) =>
    t("blend.part", {
      percent: formatNumber(percent, 2),
      name: varietiesById.get(varietyId)?.name ?? t("deletedProduct"),
    }),
  );
  return (
    <Card padding="rows" className="mb-3">
      <ListRow
        title={blend.name}
        subtitle={joinDetails(partTexts)}
        leading={<ProductPicture />}
        onPress={() => navigation.navigate("BlendEditor", { blendId: blend.id })}
      />
    </Card>
  );
}

export function BlendList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation("orders");
  const blends = useAppSelector(selectBlends);
  return (
    <FlashList
      data={blends}
      keyExtractor={(blend) => blend.id}
      renderItem={({ item }) => <BlendCard blend={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View className="pb-3">{header}</View>}
      ListEmptyComponent={
        <EmptyState
          illustration={<SpotIllustration name="seeds" />}
          title={t("list.emptyBlendsTitle")}
          message={t("list.emptyBlendsMessage")}
        />
      }
    />
  );
}
