import { defineStore } from './defineStore';

export interface SheetLayout {
  /** The height at the current stop, dock included. */
  height: number;
  dockHeight: number;
}

interface SheetLayoutState {
  /** Null unless a sheet is on the focused screen. */
  sheetLayout: SheetLayout | null;
  setSheetLayout(sheetLayout: SheetLayout | null): void;
}

/** The visible sheet's layout, by which the toasts are positioned. */
export const sheetLayoutStore = defineStore<SheetLayoutState>((set) => ({
  sheetLayout: null,
  setSheetLayout: (sheetLayout) => set({ sheetLayout }),
}));
