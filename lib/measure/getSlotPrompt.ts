import { MIN_WAYPOINT_COUNT, type WaypointSlots } from './waypointSlots';

/** Returns the translation key that asks the hiker to fill the slot at `index`. */
export function getSlotPrompt(
  slots: WaypointSlots,
  index: number,
): 'chooseStart' | 'chooseEnd' | 'chooseStop' {
  if (index === 0) return 'chooseStart';
  return slots.length === MIN_WAYPOINT_COUNT ? 'chooseEnd' : 'chooseStop';
}
