export type GpxErrorCode =
  | 'unreadable'
  | 'too_large'
  | 'not_gpx'
  | 'not_utf8'
  | 'malformed'
  | 'truncated'
  | 'invalid_coordinate'
  | 'no_points'
  | 'outside_park'
  | 'too_long'
  | 'too_many_tracks'
  | 'too_many_waypoints';

/** A reason to refuse a file. `code` selects the message that the user sees. */
export class GpxError extends Error {
  override readonly name = 'GpxError';
  readonly code: GpxErrorCode;
  /** The one-based line of the fault, if it has one. */
  readonly lineNumber: number | null;

  constructor(code: GpxErrorCode, message: string, lineNumber: number | null = null) {
    super(lineNumber === null ? message : `${message} (line ${lineNumber})`);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
