import type { EdgeInsets } from '@/lib/map/types';
import type { SheetLayout } from '@/lib/stores/sheetLayoutStore';
import { SPACING } from '@/lib/theme/layout';

interface ToastMeasurements {
  screenHeight: number;
  insets: Pick<EdgeInsets, 'top' | 'bottom'>;
  /** The height of all toasts together. */
  toastHeight: number;
  sheetLayout: SheetLayout | null;
}

/** Clears the tab bar and a screen's docked action row. */
const DEFAULT_OFFSET = 76;

/** Returns the toasts' bottom offset: above the sheet where they fit, and otherwise above its dock. */
export function getToastOffset({
  screenHeight,
  insets,
  toastHeight,
  sheetLayout,
}: ToastMeasurements): number {
  if (!sheetLayout) return insets.bottom + DEFAULT_OFFSET;
  const offsetAboveSheet = sheetLayout.height + SPACING.sm;
  const fitsAboveSheet = offsetAboveSheet + toastHeight <= screenHeight - insets.top;
  return fitsAboveSheet ? offsetAboveSheet : sheetLayout.dockHeight + SPACING.sm;
}
