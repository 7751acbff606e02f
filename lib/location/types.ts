import type { LatLon } from '@/lib/geo/types';

/** One position reading. A null field is a value that the device did not report. */
export interface LocationFix extends LatLon {
  /** The radius of the horizontal uncertainty. */
  accuracyM: number | null;
  /** Height above sea level on both platforms. */
  altitudeM: number | null;
  /** The direction of travel, clockwise from true north. Null while standing still. */
  courseDeg: number | null;
  /** When the device measured the position, in Unix epoch milliseconds. */
  timestampMs: number;
}

/** `requestable` means that the system dialog can be shown; `denied` needs system settings. */
export type LocationPermission = 'requestable' | 'denied' | 'approximate' | 'precise';

export interface LocationAccess {
  permission: LocationPermission;
  /** The device-wide location switch. */
  isServiceEnabled: boolean;
}

export type LocationUpdateMode = 'normal' | 'power_saving';

export type LocationStatus =
  | 'services_off'
  | 'denied'
  | 'requestable'
  | 'approximate'
  | 'waiting'
  | 'timed_out'
  | 'stale'
  | 'far'
  | 'weak_signal'
  | 'ready';

export interface LocationSnapshot {
  /** Null until the system has answered for the first time. */
  access: LocationAccess | null;
  fix: LocationFix | null;
  isStale: boolean;
  /** True once the running watch has failed, or gone too long without a first fix. */
  hasTimedOut: boolean;
}
