import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { useAppNavigation } from "@/components/navigation/routes";
import { SeedHeading } from "@/components/seedSources/SeedHeading";
import { StockTag } from "@/components/seedSources/StockTag";
import { useSeedText } from "@/components/seedSources/useSeedText";
import { useSourceSummary } from "@/components/seedSources/useSourceSummary";
import { useAppearance } from "@/components/theme/useAppearance";
import type { SeedSource } from "@/domain/seeds/seedSource";

export const SeedSourceCard = memo(function SeedSourceCard({ source }: { source: SeedSource }): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const { formatVarietyName } = useSeedText();
  const { balanceText, priceText } = useSourceSummary(source);
  const { varietyId, supplierName } = source;
  const hasVariety = varietyId !== undefined;
  return (
    <Card
      padding="compact"
      className="mb-3"
      onPress={() => {
        navigation.navigate("SeedSourceDetail", { seedSourceId: source.id });
      }}
    >
      <SeedHeading
        varietyId={varietyId}
        title={hasVariety ? formatVarietyName(varietyId) : supplierName}
        subtitle={hasVariety ? supplierName : formatVarietyName(varietyId)}
        trailing={
          <View className={isLargeText ? "" : "max-w-[40%] items-end gap-0.5"}>
            {balanceText !== undefined && <AppText weight="semibold">{balanceText}</AppText>}
            {priceText !== undefined && (
              <AppText variant="caption" color="textMuted">
                {priceText}
              </AppText>
            )}
          </View>
        }
      >
        <StockTag varietyId={varietyId} />
      </SeedHeading>
    </Card>
  );
});
