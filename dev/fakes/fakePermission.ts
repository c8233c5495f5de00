import type { PermissionState } from "@/services/AppServices";

export interface FakePermission {
  /** Starts as not granted with `canAskAgain`, as on a new install. */
  permissionState: PermissionState;
  /** The user's answer to the next prompt. Starts as "grant". */
  promptAnswer: "grant" | "deny";
  /** Counts the prompts shown. A request after the permission is settled shows none. */
  promptCount: number;
}

export function createFakePermission(): FakePermission {
  return { permissionState: { isGranted: false, canAskAgain: true }, promptAnswer: "grant", promptCount: 0 };
}

/** Like iOS, prompts only once. */
export function requestFakePermission(permission: FakePermission): PermissionState {
  if (!permission.permissionState.isGranted && permission.permissionState.canAskAgain) {
    const isGranted = permission.promptAnswer === "grant";
    permission.promptCount += 1;
    permission.permissionState = { isGranted, canAskAgain: isGranted };
  }
  return permission.permissionState;
}
