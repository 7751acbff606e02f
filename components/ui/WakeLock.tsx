import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export function WakeLock(): null {
  // Android rejects the release if the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
