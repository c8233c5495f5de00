import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from "@reduxjs/toolkit";

import type { AppServices } from "@/services/AppServices";
import type { Persistence } from "@/store/persistence/createPersistence";
import type { rootReducer } from "@/store/rootReducer";

export type RootState = ReturnType<typeof rootReducer>;

/** The extra argument of thunks and listeners. */
export interface StoreServices extends AppServices {
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
