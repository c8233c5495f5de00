import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { useToast } from "@/components/common/useToast";
import { useErrorLogExport } from "@/components/errors/useErrorLogExport";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { loadReadableData, loadStoredData } from "@/store/persistence/loadStoredData";
import { shareRawStorage } from "@/store/persistence/quarantine";
import type { LoadProblem } from "@/store/persistence/storageStatusSlice";

export function RecoveryScreen({ problem }: { problem: LoadProblem }): ReactElement {
  const { t } = useTranslation("storage");
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { isRunning, runTask } = useGuardedTask();
  const exportAction = useErrorLogExport();

  function continueWithReadableData(): void {
    runTask(() => dispatch(loadReadableData()), {
      context: "Quarantining storage keys",
      failureMessage: t("damaged.continueFailed"),
    });
  }

  async function retryLoad(): Promise<void> {
    if (!(await dispatch(loadStoredData()))) showToast({ message: t("retryFailed"), tone: "danger" });
  }

  function shareData(): void {
    runTask(() => dispatch(shareRawStorage()), {
      context: "Sharing raw storage",
      failureMessage: t("shareFailed"),
    });
  }

  const footer =
    problem.kind === "damaged" ? (
      <Button label={t("damaged.continue")} isLoading={isRunning} onPress={continueWithReadableData} />
    ) : (
      <Button label={t("retry")} onPress={() => void retryLoad()} />
    );

  return (
    <Screen footer={footer}>
      <View className="grow justify-center gap-2">
        <EmptyState
          illustration={<SpotIllustration name="warning" />}
          title={t(`${problem.kind}.title`)}
          message={t(`${problem.kind}.message`)}
        />
        {problem.kind === "damaged" && (
          <>
            {problem.readablePlantingCount > 0 && (
              <Banner
                icon="check-circle-outline"
                message={t("damaged.readablePlantings", { count: problem.readablePlantingCount })}
              />
            )}
            {problem.invalidRecordCount > 0 && (
              <Banner
                tone="danger"
                message={t("damaged.invalidRecords", { count: problem.invalidRecordCount })}
              />
            )}
            {problem.unreadableKeyCount > 0 && (
              <Banner
                tone="danger"
                message={t("damaged.unreadableKeys", { count: problem.unreadableKeyCount })}
              />
            )}
          </>
        )}
        {problem.kind === "unreadable" ? (
          <Button variant="text" icon="email-outline" {...exportAction} />
        ) : (
          <Button variant="text" icon="share-variant-outline" label={t("shareRawData")} onPress={shareData} />
        )}
      </View>
    </Screen>
  );
}
