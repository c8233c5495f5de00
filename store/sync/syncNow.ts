import { type Exchange, listOutgoingChanges, mergeExchange } from "@/domain/sync/phoneMerge";
import { type DesktopAddress, getChangeKey, type LocalChange, type SyncKind } from "@/domain/sync/syncState";
import { i18n } from "@/i18n/i18n";
import { flushStorage } from "@/store/persistence/flushStorage";
import { dataChanged } from "@/store/records/recordActions";
import type { AppThunk } from "@/store/storeTypes";
import { requestSync } from "@/store/sync/desktopClient";
import { exchangeChanges, FullSyncRequiredError, type SyncProgress } from "@/store/sync/exchangeChanges";
import { type FailedSync, logSyncFailure, SyncError } from "@/store/sync/syncFailure";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

export interface SyncSummary {
  sent: Record<SyncKind, number>;
  received: Record<SyncKind, number>;
}

export type SyncResult = { summary: SyncSummary } | FailedSync;

export interface SyncOptions {
  /** Hotspots and VPNs report other network types, so the grower can override the check. */
  skipsWifiCheck?: boolean;
  onProgress?: (progress: SyncProgress) => void;
}

function countByKind(changes: readonly LocalChange[]): Record<SyncKind, number> {
  const counts = { planting: 0, seedSource: 0 };
  for (const { kind } of changes) counts[kind] += 1;
  return counts;
}

/** Applies the whole exchange in one action, which is stored in one transaction. */
function applyExchange(exchange: Exchange): AppThunk<SyncSummary> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const {
      appliedChanges,
      replacedVersions,
      receivedEntryIds,
      unsentChanges,
      syncedKeys,
      hasSkippedRecord,
    } = mergeExchange(state, exchange, {
      varietiesById: selectVarietiesById(state),
      placeholderName: i18n.t("sync:unknownVariety"),
    });
    // A restore during the requests has asked for a full sync.
    const wasSinceReset = state.sync.since === null && !exchange.isFullSync;
    // The desktop treats everything up to `since` as applied, so `since` must not pass a skipped record.
    const since = wasSinceReset || hasSkippedRecord ? state.sync.since : exchange.serverTime;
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
        removeIds: { unsentChanges: syncedKeys },
        sync: {
          since,
          lastSyncAt: clock.getNow().toISOString(),
          receivedEntryIds,
        },
      }),
    );
    const appliedKeys = new Set(appliedChanges.map(getChangeKey));
    const acceptedChanges = exchange.outgoing.filter((change) => !appliedKeys.has(getChangeKey(change)));
    return { sent: countByKind(acceptedChanges), received: countByKind(appliedChanges) };
  };
}

/** Starts again with every record when the desktop reports that it has lost data. */
function runExchange(
  desktop: DesktopAddress,
  token: string,
  onProgress: SyncOptions["onProgress"],
): AppThunk<Promise<Exchange>> {
  return async (dispatch, getState, { network }) => {
    function exchangeCurrentChanges(): Promise<Exchange> {
      const state = getState();
      return exchangeChanges({
        since: state.sync.since,
        outgoing: listOutgoingChanges(state),
        today: state.today,
        sendRequest: (request) => requestSync(network, desktop, token, request),
        onProgress,
      });
    }

    try {
      return await exchangeCurrentChanges();
    } catch (error) {
      if (!(error instanceof FullSyncRequiredError)) throw error;
      // Stored first, because the desktop stops reporting the loss once the full sync has begun.
      dispatch(dataChanged({ sync: { since: null } }));
      await dispatch(flushStorage());
      return exchangeCurrentChanges();
    }
  };
}

/** Never rejects. After a failure, the records and `lastSyncAt` are unchanged. */
export function syncNow({ skipsWifiCheck, onProgress }: SyncOptions = {}): AppThunk<Promise<SyncResult>> {
  return async (dispatch, getState, { network, syncTokenStore }) => {
    try {
      if (!skipsWifiCheck && !(await network.isOnLocalNetwork())) return { failure: "notOnWifi" };
      const token = await syncTokenStore.readToken();
      const { desktop } = getState().sync;
      // A system backup restores the sync state to a new phone, but not the token.
      if (desktop === null || token === null) throw new SyncError("tokenRejected", "No token is stored");

      const exchange = await dispatch(runExchange(desktop, token, onProgress));
      if (getState().sync.desktop !== desktop) throw new Error("sync.desktop changed during the sync");
      const summary = dispatch(applyExchange(exchange));
      await dispatch(flushStorage());
      return { summary };
    } catch (error) {
      return dispatch(logSyncFailure(error, "Syncing"));
    }
  };
}
