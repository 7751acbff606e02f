import type { LocationAccess, LocationFix, LocationUpdateMode } from '@/lib/location/types';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog and resolves when it has closed. */
  requestPermission(): Promise<void>;
  /** Opens the system screen that leads to the device-wide location switch. */
  openServiceSettings(): Promise<void>;
  /**
   * Turns the GPS on until the returned function is called. Fixes can arrive as often as once a
   * second in either `mode`. After `onError`, the watch delivers nothing more.
   */
  watchPosition(
    mode: LocationUpdateMode,
    onFix: (fix: LocationFix) => void,
    onError: () => void,
  ): () => void;
  /** Reports the compass heading from true north. Reports nothing without a compass. */
  watchHeading(onHeading: (headingDeg: number) => void): () => void;
}
