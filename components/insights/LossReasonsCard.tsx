import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ProgressBar } from "@/components/common/ProgressBar";
import { useInsightText } from "@/components/insights/useInsightText";
import { useAppNavigation } from "@/components/navigation/routes";
import type { LossStatistics } from "@/domain/insights/lossStatistics";
import { joinDetails } from "@/i18n/joinDetails";

/** Renders nothing when no tray was lost. */
export function LossReasonsCard({ losses }: { losses: LossStatistics | undefined }): ReactElement | null {
  const { t } = useTranslation(["insights", "steps"]);
  const navigation = useAppNavigation();
  const { describeBasis, describeLossShare } = useInsightText();
  if (!losses || losses.lostTrayCount === 0) return null;
  return (
    <Card padding="none" className="gap-2.5 px-4 pb-1 pt-4">
      <View>
        <AppText weight="semibold" isHeading>
          {t("losses.reasons")}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails([describeLossShare(losses), describeBasis(losses.plantingCount)])}
        </AppText>
      </View>
      {losses.reasons.map(({ reason, trayCount }) => (
        <View key={reason} className="gap-1">
          <View accessible className="flex-row flex-wrap justify-between gap-x-3">
            <AppText variant="caption" weight="semibold" className="shrink">
              {t(`steps:lossReason.${reason}`)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t("losses.trays", { count: trayCount })}
            </AppText>
          </View>
          <ProgressBar
            progress={trayCount / losses.lostTrayCount}
            tone="blackout"
            accessibilityLabel={t(`steps:lossReason.${reason}`)}
          />
        </View>
      ))}
      <Button
        variant="text"
        icon="stethoscope"
        label={t("losses.advice")}
        onPress={() => navigation.navigate("GuideTopic", { topic: "troubleshooting" })}
      />
    </Card>
  );
}
