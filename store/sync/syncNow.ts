import { type Exchange, listOutgoingChanges, mergeExchange } from "@/domain/sync/phoneMerge";
import type { LocalChange, SyncKind } from "@/domain/sync/syncState";
import { i18n } from "@/i18n/i18n";
import { flushStorage } from "@/store/persistence/flushStorage";
import { dataChanged } from "@/store/records/recordActions";
import type { AppThunk } from "@/store/storeTypes";
import { requestSync } from "@/store/sync/desktopClient";
import { exchangeChanges, type SyncProgress } from "@/store/sync/exchangeChanges";
import { logSyncFailure, SyncError, type SyncFailure } from "@/store/sync/syncFailure";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

export interface SyncSummary {
  sent: Record<SyncKind, number>;
  received: Record<SyncKind, number>;
}

export type SyncResult = { summary: SyncSummary } | { failure: SyncFailure };

export interface SyncOptions {
  /** Hotspots and VPNs report other network types, so the grower can override the check. */
  skipsWifiCheck?: boolean;
  onProgress?: (progress: SyncProgress) => void;
}

function countByKind(changes: Iterable<LocalChange>): Record<SyncKind, number> {
  const counts = { planting: 0, seedSource: 0 };
  for (const { kind } of changes) counts[kind] += 1;
  return counts;
}

/** Applies the whole exchange in one action, which is stored in one transaction. */
function applyExchange(exchange: Exchange): AppThunk<SyncSummary> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const { appliedChanges, replacedVersions, receivedEntryIds, unsentChanges, settledKeys } = mergeExchange(
      state,
      exchange,
      { varietiesById: selectVarietiesById(state), placeholderName: i18n.t("sync:unknownVariety") },
    );
    // A restore during the requests has asked for a full sync.
    const wasSinceReset = state.sync.since === null && !exchange.isFullSync;
    dispatch(
      dataChanged({
        put: {
          plantings: appliedChanges
            .filter((change) => change.kind === "planting")
            .map(({ record }) => record),
          seedSources: appliedChanges
            .filter((change) => change.kind === "seedSource")
            .map(({ record }) => record),
          replacedVersions,
          unsentChanges,
        },
        removeIds: { unsentChanges: settledKeys },
        sync: {
          since: wasSinceReset ? null : exchange.serverTime,
          lastSyncAt: clock.getNow().toISOString(),
          receivedEntryIds,
        },
      }),
    );
    return { sent: countByKind(exchange.sent.values()), received: countByKind(appliedChanges) };
  };
}

/** Never rejects. After a failure, the records and the sync state are unchanged. */
export function syncNow({ skipsWifiCheck, onProgress }: SyncOptions = {}): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState, { network, syncTokenStore }) => {
    try {
      if (!skipsWifiCheck && !(await network.isOnLocalNetwork())) return { failure: "notOnWifi" };
      const token = await syncTokenStore.readToken();
      const state = getState();
      const { desktop, since } = state.sync;
      // A system backup restores the sync state to a new phone, but not the token.
      if (desktop === null || token === null) throw new SyncError("tokenRejected", "No token is stored");

      const exchange = await exchangeChanges({
        since,
        outgoing: listOutgoingChanges(state),
        today: state.today,
        sendRequest: (request) => requestSync(network, desktop, token, request),
        onProgress,
      });
      if (getState().sync.desktop !== desktop) throw new Error("sync.desktop changed during the sync");
      const summary = dispatch(applyExchange(exchange));
      await dispatch(flushStorage());
      return { summary };
    } catch (error) {
      return dispatch(logSyncFailure(error, "Syncing"));
    }
  };
}
