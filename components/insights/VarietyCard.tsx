import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { useVarietyFigures } from "@/components/insights/useVarietyFigures";
import { ProductPicture } from "@/components/orders/ProductPicture";
import { useAppearance } from "@/components/theme/useAppearance";
import type { VarietyInsights } from "@/domain/insights/insights";

interface VarietyCardProps {
  insights: VarietyInsights;
  onPress: () => void;
}

export function VarietyCard({ insights, onPress }: VarietyCardProps): ReactElement {
  const { t } = useTranslation("insights");
  const { isLargeText } = useAppearance();
  const figures = useVarietyFigures(insights);
  return (
    <Card padding="compact" className="gap-2.5" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <ProductPicture varietyId={insights.varietyId} />
        <AppText weight="semibold" className="flex-1">
          {insights.name}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {figures.map(({ label, value, basis }) => (
          <View
            key={label}
            className={`rounded-xl bg-surface-muted px-2.5 py-2 ${isLargeText ? "w-full" : "grow basis-2/5"}`}
          >
            <AppText variant="caption">{label}</AppText>
            <AppText variant="title" color={value === undefined ? "textMuted" : "text"}>
              {value ?? t("noFigure")}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {basis}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
