import { getNetworkStateAsync, NetworkStateType } from "expo-network";

import type { Network } from "@/services/AppServices";

export const deviceNetwork: Network = {
  isOnLocalNetwork: async () => {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },
  fetch: (url, init) => fetch(url, init),
};
