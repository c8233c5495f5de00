import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { QrScanFlow, type ScanRejection } from "@/components/camera/QrScanFlow";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import type { ScreenProps } from "@/components/navigation/routes";
import { selectScanResult } from "@/store/labels/labelSelectors";
import type { RootState } from "@/store/storeTypes";

export default function ScanLabelScreen({ navigation }: ScreenProps<"ScanLabel">): ReactElement {
  const { t } = useTranslation("labels");
  const store = useStore<RootState>();

  function handleScan(text: string): ScanRejection | undefined {
    const result = selectScanResult(store.getState(), text);
    if ("error" in result) {
      return { title: t(`scan.${result.error}.title`), message: t(`scan.${result.error}.message`) };
    }
    // This screen stays in the stack, so that Back leads to the next tray's scan.
    navigation.navigate("PlantingDetail", result);
    return undefined;
  }

  return (
    <Screen header={<Header title={t("scan.title")} />}>
      <QrScanFlow purpose="trayLabel" onScan={handleScan} />
    </Screen>
  );
}
