import { defineStore } from './defineStore';
import { useAppStore } from './useAppStore';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Follows the network and the app state until the returned function is called. */
  startMonitoring(): () => void;
}

export const deviceStore = defineStore<DeviceState>((set, _get, services) => ({
  isOnline: false,
  isForeground: true,
  startMonitoring() {
    const unsubscribeNetwork = services.network.subscribe((isOnline) => set({ isOnline }));
    const unsubscribeAppState = services.appState.subscribe((isForeground) =>
      set({ isForeground }),
    );
    return () => {
      unsubscribeNetwork();
      unsubscribeAppState();
    };
  },
}));

export function useIsOnline(): boolean {
  return useAppStore(deviceStore, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useAppStore(deviceStore, (state) => state.isForeground);
}
