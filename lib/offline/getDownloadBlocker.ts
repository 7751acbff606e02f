export const REQUIRED_FREE_BYTES = 300_000_000;

export type DownloadBlocker = 'no_pass' | 'offline' | 'low_space';

interface DownloadConditions {
  hasPass: boolean;
  isOnline: boolean;
  /** Null until it has been read. */
  freeBytes: number | null;
}

/** The first requirement of a download that is not met, or null. */
export function getDownloadBlocker(conditions: DownloadConditions): DownloadBlocker | null {
  if (!conditions.hasPass) return 'no_pass';
  if (!conditions.isOnline) return 'offline';
  if (conditions.freeBytes !== null && conditions.freeBytes < REQUIRED_FREE_BYTES)
    return 'low_space';
  return null;
}
