import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCameraPermission } from "@/components/camera/useCameraPermission";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { PermissionExplanation } from "@/components/common/PermissionExplanation";
import { useAnnouncement } from "@/components/common/useAnnouncement";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useOpenSystemSettings } from "@/components/hooks/useOpenSystemSettings";
import { useServices } from "@/components/hooks/useServices";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";

export interface ScanRejection {
  title: string;
  message: string;
}

interface QrScanFlowProps {
  /** Selects the wording. */
  purpose: "pairing" | "trayLabel";
  /** Returns a rejection, which is shown with "Scan again", or undefined to accept the code. */
  onScan: (text: string) => ScanRejection | undefined;
}

/** The content of a scrollable Screen: the camera permission's states, then the scanner. */
export function QrScanFlow({ purpose, onScan }: QrScanFlowProps): ReactElement | null {
  const { t } = useTranslation("sync", { keyPrefix: "camera" });
  const { camera, haptics } = useServices();
  const openSettings = useOpenSystemSettings();
  const { permission, requestPermission } = useCameraPermission();
  const { isRunning, runTask } = useGuardedTask();
  const [scan, setScan] = useState<{ rejection: ScanRejection | undefined }>();
  useAnnouncement(scan?.rejection?.title);

  function handleScan(text: string): void {
    const rejection = onScan(text);
    if (rejection) haptics.playWarning();
    else haptics.playSuccess();
    setScan({ rejection });
  }

  if (permission === undefined) return null;
  if (!permission.isGranted && permission.canAskAgain) {
    return (
      <PermissionExplanation
        illustration={<SpotIllustration name="camera" />}
        title={t(`${purpose}.title`)}
        reasons={[
          { icon: "qrcode-scan", title: t(`${purpose}.reason`), subtitle: t(`${purpose}.reasonDetail`) },
          { icon: "timer-outline", title: t("onlyWhileScanning"), subtitle: t("onlyWhileScanningDetail") },
        ]}
        privacyNote={t("privacyNote")}
        allowAction={{
          label: t("allow"),
          isLoading: isRunning,
          onPress: () => {
            runTask(requestPermission, { context: "Requesting the camera", failureMessage: t("failed") });
          },
        }}
      />
    );
  }
  if (!permission.isGranted) {
    return (
      <View className="gap-3">
        <EmptyState icon="camera-off-outline" title={t("deniedTitle")} message={t(`${purpose}.denied`)} />
        <Button label={t("openSettings")} onPress={openSettings} />
      </View>
    );
  }
  if (scan) {
    return (
      <View className="gap-3">
        <EmptyState
          icon={scan.rejection ? "qrcode-remove" : "check"}
          tone={scan.rejection ? "danger" : "accent"}
          title={scan.rejection?.title ?? t("scanned")}
          message={scan.rejection?.message}
        />
        <Button
          label={t("scanAgain")}
          icon="qrcode-scan"
          onPress={() => {
            setScan(undefined);
          }}
        />
      </View>
    );
  }
  return (
    <View className="gap-4 pt-2">
      <Viewfinder>
        <camera.QrScanner onScan={handleScan} />
      </Viewfinder>
      <AppText color="textMuted" className="text-center">
        {t(`${purpose}.instruction`)}
      </AppText>
    </View>
  );
}
