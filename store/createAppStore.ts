import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { toLocalDate } from "@/domain/dates/localDate";
import { createDefaultSettings } from "@/domain/settings/settings";
import type { AppServices } from "@/services/AppServices";
import {
  addNotificationListener,
  addNotificationOfferListener,
} from "@/store/notifications/notificationListener";
import { createPersistence } from "@/store/persistence/createPersistence";
import { addPersistenceListener } from "@/store/persistence/persistenceListener";
import { rootReducer } from "@/store/rootReducer";
import type { AppDispatch, RootState, StoreServices } from "@/store/storeTypes";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store is empty until `loadStoredData` is dispatched. */
export function createAppStore(services: AppServices): AppStore {
  const extra: StoreServices = { ...services, persistence: createPersistence(services.storage) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreServices>({ extra });
  addPersistenceListener(listeners.startListening);
  addNotificationListener(listeners.startListening);
  // Added after the persistence listener, because it waits for the write that the same action queues.
  addNotificationOfferListener(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      today: toLocalDate(services.clock.getNow()),
      settings: createDefaultSettings({
        theme: services.systemColorScheme,
        weightUnit: services.locale.usesMetricWeights ? "g" : "oz",
        firstWeekday: services.locale.firstWeekday,
      }),
    },
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on every action, and collections are Maps.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
