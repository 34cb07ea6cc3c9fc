import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/core/services';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google address. Sync detects an unreachable server by its own requests.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the network type is unknown.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
