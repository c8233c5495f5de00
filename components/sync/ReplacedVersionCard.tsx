import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { PlantingSummary } from "@/components/plantings/PlantingSummary";
import { describeLostParts } from "@/components/sync/describeLostParts";
import type { ReplacedVersion } from "@/domain/sync/syncState";
import { selectIsRecordDeleted } from "@/store/sync/syncSelectors";

interface ReplacedVersionCardProps {
  version: ReplacedVersion;
  onApply: () => void;
  onDismiss: () => void;
}

export function ReplacedVersionCard({ version, onApply, onDismiss }: ReplacedVersionCardProps): ReactElement {
  const { t } = useTranslation("sync", { keyPrefix: "replaced" });
  const formatters = useFormatters();
  const isDeleted = useAppSelector((state) => selectIsRecordDeleted(state, version));
  const { kind, record } = version.change;
  const name = kind === "planting" ? record.varietySnapshot.name : record.supplierName;
  return (
    <Card padding="compact" className="gap-3">
      {kind === "planting" ? (
        <PlantingSummary planting={record}>
          <AppText variant="caption" color="textMuted">
            {t("plantedOn", { date: formatters.formatDate(record.plantDate) })}
          </AppText>
        </PlantingSummary>
      ) : (
        <ListRow icon="seed-outline" tone="stack" title={name} subtitle={t("seedSource")} />
      )}
      <View className="gap-1 rounded-xl bg-surface-muted p-3">
        <AppText variant="caption" color="textMuted">
          {t("yours")}
        </AppText>
        <AppText>{describeLostParts(version, formatters).join("\n")}</AppText>
      </View>
      {isDeleted && <AppText color="danger">{t("deletedElsewhere")}</AppText>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          className="grow"
          label={t("apply")}
          accessibilityLabel={t("applyLabel", { name })}
          onPress={onApply}
        />
        <Button
          isCompact
          className="grow"
          variant="secondary"
          label={t("dismiss")}
          accessibilityLabel={t("dismissLabel", { name })}
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}
