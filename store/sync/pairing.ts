import type { PairingInput } from "@/domain/sync/pairingForm";
import { UNPAIRED_SYNC_STATE } from "@/domain/sync/syncState";
import { flushStorage } from "@/store/persistence/flushStorage";
import { dataChanged } from "@/store/records/recordActions";
import type { AppThunk } from "@/store/storeTypes";
import { requestToken } from "@/store/sync/desktopClient";
import { logSyncFailure, type SyncFailure } from "@/store/sync/syncFailure";
import type { SyncOptions } from "@/store/sync/syncNow";

/** Resolves to undefined on success. Never rejects. */
export function pairDesktop(
  { address, code }: PairingInput,
  { skipsWifiCheck }: Pick<SyncOptions, "skipsWifiCheck"> = {},
): AppThunk<Promise<SyncFailure | undefined>> {
  return async (dispatch, _getState, { network, syncTokenStore }) => {
    try {
      if (!skipsWifiCheck && !(await network.isOnLocalNetwork())) return "notOnWifi";
      const token = await requestToken(network, address, code);
      // In this order, an interruption never leaves a token stored with another desktop's address or `since`.
      await syncTokenStore.deleteToken();
      dispatch(dataChanged({ sync: { ...UNPAIRED_SYNC_STATE, desktop: { ...address } } }));
      await dispatch(flushStorage());
      await syncTokenStore.writeToken(token);
      return undefined;
    } catch (error) {
      return dispatch(logSyncFailure(error, "Pairing")).failure;
    }
  };
}

/** Keeps the marks, so that a later pairing still reports an unsent edit that it replaces. */
export function unpairDesktop(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { syncTokenStore }) => {
    await syncTokenStore.deleteToken();
    dispatch(dataChanged({ sync: UNPAIRED_SYNC_STATE }));
  };
}
