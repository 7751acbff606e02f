/** Returns the signed angle from `fromDeg` to `toDeg`, in [-180, 180). Both must be in [0, 360]. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}
