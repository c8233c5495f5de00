import type { PermissionResponse } from "expo";

import type { PermissionState } from "@/services/AppServices";

/** Ignores `status`: Android 13 and later report "denied" for notifications before the first prompt. */
export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  return { isGranted: granted, canAskAgain };
}
