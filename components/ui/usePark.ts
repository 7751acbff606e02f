import { useLanguage } from '@/lib/i18n/useLanguage';
import { loadParkData } from '@/lib/park/loadParkData';
import type { ParkData } from '@/lib/park/types';

/** Returns the park data with its texts in the current language. */
export function usePark(): ParkData {
  return loadParkData(useLanguage());
}
