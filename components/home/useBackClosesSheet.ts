import { useCallback } from 'react';

import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { useServices } from '@/lib/services/ServicesContext';
import { sheetStore } from '@/lib/stores/sheetStore';

/** Makes Android's back button close the top sheet before it leaves the map. */
export function useBackClosesSheet(): void {
  const services = useServices();
  useAndroidBack(
    useCallback(() => {
      const { stack, closeSheet } = sheetStore.getStore(services).getState();
      closeSheet();
      return stack.length > 0;
    }, [services]),
  );
}
