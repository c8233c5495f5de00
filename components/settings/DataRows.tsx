import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common/ListRow";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowSection } from "@/components/settings/RowSection";
import { countOutgoingChanges } from "@/domain/sync/phoneMerge";
import { logError } from "@/store/errors/logError";
import { hasQuarantinedData, shareRawStorage } from "@/store/persistence/quarantine";

export function DataRows(): ReactElement {
  const { t } = useTranslation(["settings", "storage", "sync"]);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { runTask } = useGuardedTask();
  const { desktop, lastSyncAt } = useAppSelector((state) => state.sync);
  const count = useAppSelector(countOutgoingChanges);
  const [hasDamagedData, setHasDamagedData] = useState(false);
  const lastSyncText =
    lastSyncAt === null ? t("sync.paired") : t("sync.synced", { time: formatDateTime(lastSyncAt) });
  const waitingText = t("sync:status.waiting", { count });
  const pairedSummary = count === 0 ? lastSyncText : `${waitingText}\n${lastSyncText}`;

  useEffect(() => {
    dispatch(hasQuarantinedData()).then(setHasDamagedData, (error: unknown) => {
      dispatch(logError(error, "Listing storage keys"));
    });
  }, [dispatch]);

  return (
    <RowSection title={t("data")}>
      <ListRow
        icon="monitor-cellphone"
        tone="presoak"
        title={t("sync.title")}
        subtitle={desktop === null ? t("sync.unpaired") : pairedSummary}
        onPress={() => {
          navigation.navigate("DesktopSync");
        }}
      />
      <ListRow
        icon="backup-restore"
        tone="blackout"
        title={t("backup.title")}
        subtitle={t("backup.subtitle")}
        onPress={() => {
          navigation.navigate("Backup");
        }}
      />
      {hasDamagedData && (
        <ListRow
          icon="file-alert-outline"
          tone="light"
          title={t("rawData.title")}
          subtitle={t("rawData.subtitle")}
          onPress={() => {
            runTask(() => dispatch(shareRawStorage()), {
              context: "Sharing raw storage",
              failureMessage: t("storage:shareFailed"),
            });
          }}
        />
      )}
    </RowSection>
  );
}
