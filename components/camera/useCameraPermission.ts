import { useEffect, useState } from "react";

import { useServices } from "@/components/hooks/useServices";
import { useAppDispatch } from "@/components/hooks/useStore";
import type { PermissionState } from "@/services/AppServices";
import { logError } from "@/store/errors/logError";

interface CameraPermission {
  /** Undefined until the first read. */
  permission: PermissionState | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, which may follow a change in system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, lifecycle } = useServices();
  const dispatch = useAppDispatch();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    function readPermission(): void {
      camera.getPermission().then(setPermission, (error: unknown) => {
        dispatch(logError(error, "Reading the camera permission"));
        setPermission({ isGranted: false, canAskAgain: true });
      });
    }
    readPermission();
    return lifecycle.addForegroundListener(readPermission);
  }, [camera, dispatch, lifecycle]);

  return {
    permission,
    requestPermission: async () => {
      setPermission(await camera.requestPermission());
    },
  };
}
