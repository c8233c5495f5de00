// expo-camera is imported on first use, to keep it out of start-up.
import { lazy, type ReactElement, Suspense } from "react";

import type { Camera, QrScannerProps } from "@/services/AppServices";
import { toPermissionState } from "@/services/device/toPermissionState";

const CameraQrScanner = lazy(() => import("@/services/device/CameraQrScanner"));

function QrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <Suspense>
      <CameraQrScanner onScan={onScan} />
    </Suspense>
  );
}

export const deviceCamera: Camera = {
  getPermission: async () => {
    const { Camera: ExpoCamera } = await import("expo-camera");
    return toPermissionState(await ExpoCamera.getCameraPermissionsAsync());
  },
  requestPermission: async () => {
    const { Camera: ExpoCamera } = await import("expo-camera");
    return toPermissionState(await ExpoCamera.requestCameraPermissionsAsync());
  },
  QrScanner,
};
