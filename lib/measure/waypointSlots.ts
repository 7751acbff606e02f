import type { Waypoint } from '@/lib/routing/types';

/** The rows of the Measure sheet: at least two, and null where no point is chosen yet. */
export type WaypointSlots = readonly (Waypoint | null)[];

export const MIN_WAYPOINT_COUNT = 2;
/** The labels run from A to T. */
export const MAX_WAYPOINT_COUNT = 20;

export function createSlots(waypoints: WaypointSlots = []): WaypointSlots {
  const length = Math.max(waypoints.length, MIN_WAYPOINT_COUNT);
  return Array.from({ length }, (_, index) => waypoints[index] ?? null);
}

export function getFilledWaypoints(slots: WaypointSlots): Waypoint[] {
  return slots.filter((slot) => slot !== null);
}

export function getWaypointLabel(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

/** True if there are more than two slots and the last is at the first. */
export function isClosedRoute(slots: WaypointSlots): boolean {
  const first = slots[0];
  const last = slots[slots.length - 1];
  if (first === null || last === null) return false;
  return slots.length > MIN_WAYPOINT_COUNT && first.lat === last.lat && first.lon === last.lon;
}

function removeShapingPoints({ lat, lon, name }: Waypoint): Waypoint {
  return { lat, lon, name };
}

/** Shaping points belong to a leg, so they are removed from each leg that `nextSlots` changed. */
function resetChangedLegs(previousSlots: WaypointSlots, nextSlots: WaypointSlots): WaypointSlots {
  return nextSlots.map((slot, index) => {
    if (slot?.shapingPoints === undefined) return slot;
    const isSameLeg = previousSlots[previousSlots.indexOf(slot) - 1] === nextSlots[index - 1];
    return isSameLeg ? slot : removeShapingPoints(slot);
  });
}

export function setSlot(slots: WaypointSlots, index: number, slot: Waypoint | null): WaypointSlots {
  if (slots[index] === slot) return slots;
  return resetChangedLegs(
    slots,
    slots.map((current, slotIndex) => (slotIndex === index ? slot : current)),
  );
}

/** Removes the slot at `index`. Of the last two slots, it only empties that one. */
export function removeSlot(slots: WaypointSlots, index: number): WaypointSlots {
  if (slots.length === MIN_WAYPOINT_COUNT) return setSlot(slots, index, null);
  return resetChangedLegs(slots, [...slots.slice(0, index), ...slots.slice(index + 1)]);
}

export function swapSlots(
  slots: WaypointSlots,
  firstIndex: number,
  secondIndex: number,
): WaypointSlots {
  const swappedSlots = [...slots];
  swappedSlots[firstIndex] = slots[secondIndex];
  swappedSlots[secondIndex] = slots[firstIndex];
  return resetChangedLegs(slots, swappedSlots);
}

/** Reverses the walking direction. Every leg keeps its course. */
export function reverseSlots(slots: WaypointSlots): WaypointSlots {
  const reversedSlots = slots.map((slot, index) => {
    if (slot === null) return null;
    const waypoint = removeShapingPoints(slot);
    const shapingPoints = slots[index + 1]?.shapingPoints;
    return shapingPoints ? { ...waypoint, shapingPoints: [...shapingPoints].reverse() } : waypoint;
  });
  return reversedSlots.reverse();
}

/** Drops the empty slots and appends the first waypoint. */
export function appendReturnToStart(slots: WaypointSlots): WaypointSlots {
  const waypoints = getFilledWaypoints(slots);
  return addSlot(waypoints, removeShapingPoints(waypoints[0]));
}

/** Adds `slot` at the end, or before the return to the start of a closed route. */
export function addSlot(slots: WaypointSlots, slot: Waypoint | null): WaypointSlots {
  if (slots.length >= MAX_WAYPOINT_COUNT) return slots;
  const index = isClosedRoute(slots) ? slots.length - 1 : slots.length;
  return resetChangedLegs(slots, [...slots.slice(0, index), slot, ...slots.slice(index)]);
}

/**
 * Applies a press on the map. It fills the first empty slot; otherwise it moves the end of a
 * two-point measurement, or adds a waypoint to a longer one.
 */
export function applyMapPress(slots: WaypointSlots, waypoint: Waypoint): WaypointSlots {
  const emptyIndex = slots.indexOf(null);
  if (emptyIndex >= 0) return setSlot(slots, emptyIndex, waypoint);
  return slots.length === MIN_WAYPOINT_COUNT
    ? setSlot(slots, 1, waypoint)
    : addSlot(slots, waypoint);
}
