import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useServices } from '@/lib/services/ServicesContext';
import { sheetStore } from '@/lib/stores/sheetStore';

/** Makes Android's back button close the top sheet before it leaves the map. */
export function useBackClosesSheet(): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { stack, closeSheet } = sheetStore.getStore(services).getState();
        if (stack.length === 0) return false;
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }, [services]),
  );
}
