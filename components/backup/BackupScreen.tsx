import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { BackupMenu } from "@/components/backup/BackupMenu";
import { RestorePreviewView } from "@/components/backup/RestorePreviewView";
import { RestoreResult } from "@/components/backup/RestoreResult";
import { useToast } from "@/components/common/useToast";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import type { Backup } from "@/domain/backup/backupFile";
import {
  previewRestore,
  restoreBackup,
  type RestoreChoices,
  type RestorePreview,
  type RestoreReceipt,
  undoRestore,
} from "@/store/backup/restoreThunks";
import { flushStorage } from "@/store/persistence/flushStorage";

type Step =
  | { name: "menu" }
  | { name: "preview"; preview: RestorePreview }
  | { name: "result"; receipt: RestoreReceipt };

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation("backup");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { isRunning, runTask } = useGuardedTask();
  const [step, setStep] = useState<Step>({ name: "menu" });

  async function confirmRestore(backup: Backup, choices: RestoreChoices): Promise<void> {
    const receipt = dispatch(restoreBackup(backup, choices));
    if (await dispatch(flushStorage())) haptics.playSuccess();
    else haptics.playWarning();
    setStep({ name: "result", receipt });
  }

  function reverseRestore(receipt: RestoreReceipt): void {
    dispatch(undoRestore(receipt));
    showToast({ message: t("done.undone") });
    setStep({ name: "menu" });
  }

  switch (step.name) {
    case "menu":
      return (
        <BackupMenu
          onBackupRead={(backup) => setStep({ name: "preview", preview: dispatch(previewRestore(backup)) })}
        />
      );
    case "preview":
      return (
        <RestorePreviewView
          preview={step.preview}
          isRestoring={isRunning}
          onConfirm={(choices) =>
            runTask(() => confirmRestore(step.preview.backup, choices), {
              context: "Restoring a backup",
              failureMessage: t("restoreFailed"),
            })
          }
        />
      );
    case "result":
      return <RestoreResult receipt={step.receipt} onUndo={() => reverseRestore(step.receipt)} />;
  }
}
