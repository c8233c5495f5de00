import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Divider } from "@/components/common/Divider";
import { Header } from "@/components/common/Header";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import { FailureBanner } from "@/components/sync/FailureBanner";
import { InvalidRecordCard } from "@/components/sync/InvalidRecordCard";
import { ReplacedVersionList } from "@/components/sync/ReplacedVersionList";
import { SyncProgressCard } from "@/components/sync/SyncProgressCard";
import { SyncStatusCard } from "@/components/sync/SyncStatusCard";
import { SyncSummaryCard } from "@/components/sync/SyncSummaryCard";
import type { SyncRun } from "@/components/sync/useSyncRun";
import { WifiNotice } from "@/components/sync/WifiNotice";
import { formatDesktopAddress } from "@/domain/sync/desktopAddress";
import type { DesktopAddress } from "@/domain/sync/syncState";
import { unpairDesktop } from "@/store/sync/pairing";

interface PairedViewProps {
  desktop: DesktopAddress;
  syncRun: SyncRun;
  onStartPairing: () => void;
}

export function PairedView({ desktop, syncRun, onStartPairing }: PairedViewProps): ReactElement {
  const { t } = useTranslation("sync");
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { runTask } = useGuardedTask();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false);
  const { isRunning, progress, result } = syncRun;
  const failedSync = result && "failure" in result ? result : undefined;
  const failure = failedSync?.failure;

  function startSync(skipsWifiCheck: boolean): void {
    scrollRef.current?.scrollTo({ y: 0 });
    syncRun.startSync({ skipsWifiCheck });
  }

  async function confirmUnpairing(): Promise<void> {
    await dispatch(unpairDesktop());
    haptics.playWarning();
    onStartPairing();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={t("title")} />}
      footer={
        failure === "tokenRejected" ? (
          <Button label={t("pairAgain")} onPress={onStartPairing} />
        ) : (
          <Button
            icon="sync"
            label={t(failure ? "retry" : "syncNow")}
            isLoading={isRunning}
            onPress={() => startSync(false)}
          />
        )
      }
    >
      {!isRunning && result === undefined && <WifiNotice />}
      {failure && <FailureBanner failure={failure} onTryAnyway={() => startSync(true)} />}
      {failedSync?.record && <InvalidRecordCard record={failedSync.record} />}
      <SyncStatusCard isRunning={isRunning} hasFailed={failure !== undefined} />
      {isRunning && <SyncProgressCard progress={progress} />}
      <ReplacedVersionList />
      {result && "summary" in result && <SyncSummaryCard summary={result.summary} />}
      <Section title={t("desktop.title")}>
        <Card padding="rows">
          <ListRow icon="monitor" title={t("desktop.address")} subtitle={formatDesktopAddress(desktop)} />
          <Divider />
          <ListRow
            icon="qrcode-scan"
            title={t("desktop.change")}
            subtitle={t("desktop.changeDetail")}
            isDisabled={isRunning}
            onPress={onStartPairing}
          />
          <Divider />
          <ListRow
            icon="link-variant-off"
            tone="danger"
            title={t("desktop.unpair")}
            hasChevron={false}
            isDisabled={isRunning}
            onPress={() => setIsConfirmingUnpair(true)}
          />
        </Card>
        <AppText variant="caption" color="textMuted" className="px-1">
          {t("desktop.scope")}
        </AppText>
      </Section>
      <ConfirmDialog
        isOpen={isConfirmingUnpair}
        isDestructive
        title={t("desktop.unpairTitle")}
        message={t("desktop.unpairMessage")}
        confirmLabel={t("desktop.unpair")}
        onConfirm={() =>
          runTask(confirmUnpairing, { context: "Unpairing", failureMessage: t("desktop.unpairFailed") })
        }
        onClose={() => setIsConfirmingUnpair(false)}
      />
    </Screen>
  );
}
