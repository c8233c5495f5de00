import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { HeroCard } from "@/components/common/HeroCard";
import { Icon } from "@/components/common/Icon";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppearance } from "@/components/theme/useAppearance";
import { countOutgoingChanges } from "@/domain/sync/phoneMerge";

interface SyncStatusCardProps {
  isRunning: boolean;
  hasFailed: boolean;
}

export function SyncStatusCard({ isRunning, hasFailed }: SyncStatusCardProps): ReactElement {
  const { t } = useTranslation("sync", { keyPrefix: "status" });
  const { isLargeText } = useAppearance();
  const { formatDateTime } = useFormatters();
  const lastSyncAt = useAppSelector((state) => state.sync.lastSyncAt);
  const count = useAppSelector(countOutgoingChanges);
  const idleTitle = count === 0 ? t("upToDate") : t("waiting", { count });
  const connectedIcon = count === 0 ? "check-circle-outline" : "arrow-right-circle-outline";
  const idleIcon = hasFailed ? "close-circle-outline" : connectedIcon;
  return (
    <HeroCard className="gap-4">
      {!isLargeText && (
        <View className="flex-row items-center justify-center gap-3 pt-2">
          <Icon name="cellphone" size={44} color="onHero" />
          <View className="h-0.5 w-10 rounded-full bg-on-hero opacity-40" />
          <Icon name={isRunning ? "sync" : idleIcon} size={28} color="onHero" />
          <View className="h-0.5 w-10 rounded-full bg-on-hero opacity-40" />
          <Icon name="monitor" size={52} color="onHero" />
        </View>
      )}
      <View accessible>
        <AppText variant="title" color="onHero" className="text-center">
          {isRunning ? t("syncing") : idleTitle}
        </AppText>
        <AppText color="onHero" className="text-center">
          {lastSyncAt === null ? t("notSynced") : t("lastSync", { time: formatDateTime(lastSyncAt) })}
        </AppText>
      </View>
    </HeroCard>
  );
}
