import { CameraView } from "expo-camera";
import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";

import type { QrScannerProps } from "@/services/AppServices";

export default function CameraQrScanner({ onScan }: QrScannerProps): ReactElement {
  // The camera reports a code repeatedly while it is in view.
  const hasScanned = useRef(false);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => {
        if (hasScanned.current) return;
        hasScanned.current = true;
        onScan(data);
      }}
    />
  );
}
