import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/core/services';

export function createConnectivity(): Connectivity {
  // The check polls a Google address on iOS, and sets only `isInternetReachable`, which nothing reads. Pointed at
  // our server, it would double the idle requests: sync already polls at the same 60 s and 5 s intervals.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the network type is unknown.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
