import { flushStorage } from "@/store/persistence/flushStorage";
import { DOCUMENT_KEYS, DOCUMENT_NAMES } from "@/store/persistence/storageKeys";
import { dataChanged } from "@/store/records/recordActions";
import type { StartListening } from "@/store/storeTypes";

/** Queues each change for storage as it happens. Nothing is written unless the load has succeeded. */
export function addPersistenceListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.storageStatus.isLoaded &&
      (dataChanged.match(action) || DOCUMENT_NAMES.some((name) => state[name] !== previousState[name])),
    effect: async (action, listenerApi) => {
      const { persistence } = listenerApi.extra;
      const state = listenerApi.getState();
      const previousState = listenerApi.getOriginalState();
      if (dataChanged.match(action)) persistence.queueRecords(action.payload);
      for (const name of DOCUMENT_NAMES) {
        if (state[name] !== previousState[name]) persistence.queueValue(DOCUMENT_KEYS[name], state[name]);
      }
      await listenerApi.dispatch(flushStorage());
    },
  });
}
