import type { Unsubscribe } from "@/services/AppServices";
import { refreshNotificationPermissions } from "@/store/notifications/permissionThunks";
import type { AppThunk } from "@/store/storeTypes";

/** Reads the permissions now and on each foreground, because they can change in the system settings. */
export function watchNotificationPermissions(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { lifecycle }) => {
    void dispatch(refreshNotificationPermissions());
    return lifecycle.addForegroundListener(() => void dispatch(refreshNotificationPermissions()));
  };
}
