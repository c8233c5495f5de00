import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QrScanFlow, type ScanRejection } from "@/components/camera/QrScanFlow";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { parsePairingUrl } from "@/domain/sync/desktopAddress";
import type { DesktopAddress } from "@/domain/sync/syncState";

interface PairingScanSheetProps {
  isOpen: boolean;
  onAddress: (address: DesktopAddress) => void;
  onClose: () => void;
}

export function PairingScanSheet({ isOpen, onAddress, onClose }: PairingScanSheetProps): ReactElement {
  const { t } = useTranslation("sync");

  function handleScan(text: string): ScanRejection | undefined {
    const result = parsePairingUrl(text);
    if (result === undefined) return { title: t("foreignCode.title"), message: t("foreignCode.message") };
    if ("error" in result) return { title: t("unusableCode"), message: t(`error.${result.error}`) };
    onAddress(result.address);
    onClose();
    return undefined;
  }

  return (
    <Sheet isOpen={isOpen} title={t("form.scanTitle")} onClose={onClose}>
      <QrScanFlow purpose="pairing" onScan={handleScan} />
      <Button variant="text" label={t("form.typeInstead")} onPress={onClose} />
    </Sheet>
  );
}
