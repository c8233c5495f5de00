import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { FileIntroduction } from "@/components/common/FileIntroduction";
import { Header } from "@/components/common/Header";
import { ListRow } from "@/components/common/ListRow";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Screen } from "@/components/common/Screen";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { type Backup, BackupError } from "@/domain/backup/backupFile";
import { readBackup, shareBackup } from "@/store/backup/backupThunks";

export function BackupMenu({ onBackupRead }: { onBackupRead: (backup: Backup) => void }): ReactElement {
  const { t } = useTranslation("backup");
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { isRunning, runTask } = useGuardedTask();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<BackupError | null>(null);

  async function pickBackup(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    setError(null);
    setProgress(0);
    try {
      onBackupRead(await readBackup(file, setProgress));
    } catch (caught) {
      setProgress(null);
      if (!(caught instanceof BackupError)) throw caught;
      setError(caught);
    }
  }

  function describeRefusal({ refusal, location }: BackupError): string {
    const reason = t(`refusal.${refusal}`);
    return location ? `${reason} ${t("refusal.location", { location })}` : reason;
  }

  function saveBackup(): void {
    runTask(() => dispatch(shareBackup()), { context: "Sharing a backup", failureMessage: t("saveFailed") });
  }

  return (
    <Screen
      header={<Header title={t("title")} />}
      footer={
        <Button label={t("save")} icon="share-variant-outline" isDisabled={isRunning} onPress={saveBackup} />
      }
    >
      <FileIntroduction
        illustrationName="backup"
        title={t("intro.title")}
        message={t("intro.message")}
        refusal={error && { title: t("refusal.title"), message: describeRefusal(error) }}
        onDismissRefusal={() => setError(null)}
      />
      {progress === null ? (
        <Card padding="rows">
          <ListRow
            icon="backup-restore"
            tone="accent"
            title={t("restoreRow.title")}
            subtitle={t("restoreRow.subtitle")}
            onPress={() =>
              runTask(pickBackup, { context: "Reading a backup", failureMessage: t("readFailed") })
            }
          />
        </Card>
      ) : (
        <Card className="gap-3">
          <AppText weight="semibold">{t("reading")}</AppText>
          <ProgressBar progress={progress} accessibilityLabel={t("reading")} />
        </Card>
      )}
      <Banner tone="neutral" icon="lock-open-outline" message={t("privacy")} />
    </Screen>
  );
}
