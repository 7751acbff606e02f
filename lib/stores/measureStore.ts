import { createSlots, type WaypointSlots } from '@/lib/measure/waypointSlots';
import type { Waypoint } from '@/lib/routing/types';

import { defineStore } from './defineStore';

/** More undo steps than a hiker takes, and a bound on memory. */
const MAX_HISTORY_LENGTH = 50;

interface MeasureState {
  /** The measurement being edited. It outlives the sheet, so closing the sheet loses nothing. */
  slots: WaypointSlots;
  /** Earlier values of `slots`, oldest first. */
  history: WaypointSlots[];
  /** The names that routes were opened with. An edit makes new slots, which have no entry. */
  routeNames: WeakMap<WaypointSlots, string>;
  /** The React key of the sheet. A new key mounts the sheet again, at its half stop. */
  sheetKey: number;
  /** Applies `edit` as one undo step. */
  editSlots(edit: (slots: WaypointSlots) => WaypointSlots): void;
  /** Replaces the measurement as one undo step. `name` applies until the waypoints change. */
  replaceWaypoints(waypoints: readonly Waypoint[], name?: string): void;
  undoEdit(): void;
  /** Uncovers the map, which a sheet that was left at its full stop would hide. */
  resetSheet(): void;
}

export const measureStore = defineStore<MeasureState>((set, get) => ({
  slots: createSlots(),
  history: [],
  routeNames: new WeakMap(),
  sheetKey: 0,
  editSlots(edit) {
    const { slots, history } = get();
    const editedSlots = edit(slots);
    if (editedSlots === slots) return;
    set({ slots: editedSlots, history: [...history, slots].slice(-MAX_HISTORY_LENGTH) });
  },
  replaceWaypoints(waypoints, name) {
    const slots = createSlots(waypoints);
    if (name !== undefined) get().routeNames.set(slots, name);
    get().editSlots(() => slots);
  },
  undoEdit() {
    const { history } = get();
    if (history.length === 0) return;
    set({ slots: history[history.length - 1], history: history.slice(0, -1) });
  },
  resetSheet: () => set(({ sheetKey }) => ({ sheetKey: sheetKey + 1 })),
}));
