import type { Network } from "@/services/AppServices";

const LOOPBACK_HOSTS = new Set(["localhost", "127.0.0.1", "[::1]"]);

export interface FakeNetwork extends Network {
  isOnline: boolean;
  isOnWifi: boolean;
}

/** Passes requests for loopback hosts to the global `fetch`, and rejects all others. */
export function createFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = {
    isOnline: true,
    isOnWifi: true,
    isOnLocalNetwork: () => Promise.resolve(network.isOnline && network.isOnWifi),
    fetch: async (url, init) => {
      if (!network.isOnline) throw new TypeError("Network request failed: isOnline is false");
      const { hostname } = new URL(url);
      if (!LOOPBACK_HOSTS.has(hostname)) {
        throw new TypeError(`Network request failed: host must be a loopback host, received ${hostname}`);
      }
      return fetch(url, init);
    },
  };
  return network;
}
