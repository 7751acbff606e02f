import { useEffect } from 'react';

import { sheetLayoutStore, type SheetLayout } from '@/lib/stores/sheetLayoutStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Keeps the toasts clear of the calling sheet while `isVisible`. */
export function useReportSheetLayout(
  { height, dockHeight }: SheetLayout,
  isVisible: boolean,
): void {
  const setSheetLayout = useAppStore(sheetLayoutStore, (state) => state.setSheetLayout);
  useEffect(() => {
    if (!isVisible) return;
    setSheetLayout({ height, dockHeight });
    return () => setSheetLayout(null);
  }, [height, dockHeight, isVisible, setSheetLayout]);
}
