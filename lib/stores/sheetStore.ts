import type { LatLon } from '@/lib/geo/types';

import { defineStore } from './defineStore';

/** Every sheet that can open over the map, with its parameters. */
export type SheetRoute =
  | { type: 'trail'; trailId: string }
  | { type: 'trailChoice'; trailIds: string[] }
  | { type: 'poi'; poiId: string }
  | { type: 'point'; position: LatLon }
  | { type: 'savedPlace'; savedPlaceId: string }
  | { type: 'savedMeasurement'; savedMeasurementId: string }
  | { type: 'importedTrack'; importedTrackId: string }
  | { type: 'measure' }
  | { type: 'destination' }
  | { type: 'nearest' }
  | { type: 'follow' }
  | { type: 'layers' }
  | { type: 'legend' }
  | { type: 'flyoverChoice' }
  | { type: 'flyover'; trailId: string };

interface SheetState {
  /** Only the last sheet is mounted; closing it returns to the one before. */
  stack: SheetRoute[];
  /** Opens `sheet` in place of all open sheets. */
  openSheet(sheet: SheetRoute): void;
  /** Opens `sheet` over the current one. */
  pushSheet(sheet: SheetRoute): void;
  /** Keeps the sheet of a hike in progress, and replaces the others with `sheet`, if any. */
  replaceDetailSheets(sheet: SheetRoute | null): void;
  closeSheet(): void;
  closeAllSheets(): void;
}

export const sheetStore = defineStore<SheetState>((set) => ({
  stack: [],
  openSheet: (sheet) => set({ stack: [sheet] }),
  pushSheet: (sheet) => set(({ stack }) => ({ stack: [...stack, sheet] })),
  replaceDetailSheets: (sheet) =>
    set(({ stack }) => ({ stack: [...stack.filter(isHikeSheet), ...(sheet ? [sheet] : [])] })),
  closeSheet: () => set(({ stack }) => ({ stack: stack.slice(0, -1) })),
  closeAllSheets: () => set({ stack: [] }),
}));

export function selectTopSheet({ stack }: SheetState): SheetRoute | null {
  return stack.length > 0 ? stack[stack.length - 1] : null;
}

/** Returns true for a sheet that stays open while the hiker walks. */
export function isHikeSheet({ type }: SheetRoute): boolean {
  return type === 'destination' || type === 'follow';
}
