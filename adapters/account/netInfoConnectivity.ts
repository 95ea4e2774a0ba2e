import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/accountServices';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability check sends requests to a third party on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToReconnect(listener) {
      let wasOffline = false;
      return addEventListener(({ isConnected }) => {
        if (isConnected && wasOffline) listener();
        wasOffline = !isConnected;
      });
    },
  };
}
