import { GpxError } from './GpxError';

export const MAX_FILE_SIZE_MB = 10;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** Nearly twice all the park's trails. It bounds the matching time and the stored size. */
export const MAX_TRACK_LENGTH_KM = 300;

/** Each track is a row in the list to choose from. */
export const MAX_TRACK_COUNT = 200;

/** Each waypoint is a pin on the map and a row in the sheet. */
export const MAX_WAYPOINT_COUNT = 200;

/** AsyncStorage on Android holds 6 MB in all, which the other records share. */
export const MAX_STORED_CHARACTER_COUNT = 3_000_000;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new GpxError('too_large', `The file is larger than ${MAX_FILE_SIZE_MB} MB`);
  }
}
