import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateMonitor } from '@/lib/services/AppStateMonitor';

export function createAppStateMonitor(): AppStateMonitor {
  return {
    subscribe(listener) {
      // iOS is `inactive`, and still visible, under a permission prompt or a store sheet.
      const reportStatus = (status: AppStateStatus): void => listener(status !== 'background');
      const subscription = AppState.addEventListener('change', reportStatus);
      reportStatus(AppState.currentState);
      return () => subscription.remove();
    },
  };
}
