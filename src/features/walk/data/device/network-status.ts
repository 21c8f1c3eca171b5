import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../../domain/walk-services';

export function createNetworkStatus(): NetworkStatus {
  // On iOS, NetInfo otherwise polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        // Null means unknown, which counts as online.
        listener(isConnected !== false)
      ),
  };
}
