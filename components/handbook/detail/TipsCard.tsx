import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";

export function TipsCard({ tips }: { tips: readonly string[] }): ReactElement | null {
  const { t } = useTranslation("handbook");
  if (tips.length === 0) return null;
  return (
    <Card className="gap-2.5">
      <AppText weight="semibold" isHeading>
        {t("field.tips")}
      </AppText>
      {tips.map((tip, index) => (
        <View key={index} className="flex-row items-start gap-3">
          <Icon name="lightbulb-on-outline" tone="accent" />
          <AppText className="flex-1">{tip}</AppText>
        </View>
      ))}
    </Card>
  );
}
