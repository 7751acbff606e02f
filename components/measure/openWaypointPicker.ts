import { router } from 'expo-router';

/** Opens the list that sets the slot at `index`, or adds a slot if `index` is omitted. */
export function openWaypointPicker(index?: number): void {
  router.navigate(index === undefined ? '/pick-waypoint' : `/pick-waypoint?index=${index}`);
}
