import type { Context } from "hono";

import type { Pairing } from "@/desktop/pairing";
import type { DataStore } from "@/desktop/storage/dataStore";
import type { DesktopAddress } from "@/domain/sync/syncState";

/** The dependencies of the routes. */
export interface Companion {
  store: DataStore;
  pairing: Pairing;
  getNow: () => Date;
  listPairingAddresses: () => DesktopAddress[];
  logError: (error: Error) => void;
}

export interface AppEnvironment {
  Bindings: { peerAddress: string };
  Variables: { companion: Companion; formFields: URLSearchParams };
}

export type AppContext = Context<AppEnvironment>;
