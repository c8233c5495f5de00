import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import type { SyncProgress } from "@/store/sync/exchangeChanges";
import { syncNow, type SyncOptions, type SyncResult } from "@/store/sync/syncNow";

export interface SyncRun {
  isRunning: boolean;
  /** Undefined until the first reply of a run. */
  progress: SyncProgress | undefined;
  /** Undefined before and during a run. */
  result: SyncResult | undefined;
  startSync: (options: Pick<SyncOptions, "skipsWifiCheck">) => void;
}

export function useSyncRun(): SyncRun {
  const { t } = useTranslation("sync");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { isRunning, runTask } = useGuardedTask();
  const [progress, setProgress] = useState<SyncProgress>();
  const [result, setResult] = useState<SyncResult>();

  async function runSync(options: SyncOptions): Promise<void> {
    setProgress(undefined);
    setResult(undefined);
    const newResult = await dispatch(syncNow({ ...options, onProgress: setProgress }));
    if ("failure" in newResult) haptics.playWarning();
    else haptics.playSuccess();
    setResult(newResult);
  }

  return {
    isRunning,
    progress,
    result,
    startSync: (options) => {
      runTask(() => runSync(options), { context: "Syncing", failureMessage: t("failure.unexpected.title") });
    },
  };
}
