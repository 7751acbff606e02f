import { useCallback } from 'react';

import { sheetStore, type SheetRoute } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { navigateToTab } from './navigation';

/** Returns a function that goes to the map, from any screen, and opens a sheet there. */
export function useShowSheet(): (sheet: SheetRoute) => void {
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);
  return useCallback(
    (sheet) => {
      openSheet(sheet);
      navigateToTab('/');
    },
    [openSheet],
  );
}
