import * as Network from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/lib/services/NetworkMonitor';

function hasInternet({ isConnected, isInternetReachable }: Network.NetworkState): boolean {
  return isConnected === true && isInternetReachable !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      // Counts reports, so that the answer to a query never overwrites a newer event.
      let reportCount = 0;

      function reportState(state: Network.NetworkState): void {
        reportCount++;
        listener(hasInternet(state));
      }

      function queryState(): void {
        const reportCountAtQuery = reportCount;
        Network.getNetworkStateAsync().then(
          (state) => reportCount === reportCountAtQuery && reportState(state),
          (error: unknown) => console.warn('Network.getNetworkStateAsync failed:', error),
        );
      }

      const networkSubscription = Network.addNetworkStateListener(reportState);
      // A suspended app receives no network events.
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') queryState();
      });
      queryState();

      return () => {
        reportCount++;
        networkSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
