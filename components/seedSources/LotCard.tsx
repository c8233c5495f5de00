import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppNavigation } from "@/components/navigation/routes";
import { useSeedText } from "@/components/seedSources/useSeedText";
import type { LotBalance } from "@/domain/seeds/lotBalances";
import { findLatestCorrection } from "@/domain/seeds/purchaseEdits";

interface LotCardProps {
  lot: LotBalance;
  onEdit: () => void;
  onWeigh: () => void;
}

export function LotCard({ lot, onEdit, onWeigh }: LotCardProps): ReactElement {
  const { t } = useTranslation("seedSources");
  const navigation = useAppNavigation();
  const { formatWeight, formatDateWithYear } = useFormatters();
  const { formatLotName, formatLotBalance, formatPurchase } = useSeedText();
  const { source, purchase, remainingGrams } = lot;
  const lotName = formatLotName(purchase.lotNumber);
  const correction = findLatestCorrection(source, purchase.id);
  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText weight="semibold">{lotName}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatPurchase(purchase)}
          </AppText>
        </View>
        <IconButton
          icon="pencil-outline"
          variant="plain"
          label={t("purchase.editLabel", { lot: lotName })}
          onPress={onEdit}
        />
      </View>
      <View className="gap-1.5">
        <ProgressBar progress={remainingGrams / purchase.grams} accessibilityLabel={lotName} />
        <AppText>{formatLotBalance(lot)}</AppText>
        {correction && (
          <AppText variant="caption" color="textMuted">
            {t("correction.last", {
              date: formatDateWithYear(correction.date),
              weight: formatWeight(correction.remainingGrams),
            })}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("correction.title")}
          accessibilityLabel={t("correction.label", { lot: lotName })}
          icon="scale"
          variant="secondary"
          isCompact
          className="max-w-full grow"
          onPress={onWeigh}
        />
        <Button
          label={t("lot.plantingsAction")}
          accessibilityLabel={t("lot.plantingsLabel", { lot: lotName })}
          icon="sprout-outline"
          variant="secondary"
          isCompact
          className="max-w-full grow"
          onPress={() => {
            navigation.navigate("SeedLot", { seedSourceId: source.id, purchaseId: purchase.id });
          }}
        />
      </View>
    </Card>
  );
}
