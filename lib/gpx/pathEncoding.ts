import type { Coordinate } from '@/lib/geo/types';
import { decodeCoordinates, encodeCoordinates } from '@/lib/park/coordinateCodec';

/** Returns the stored form of `path`: a string, which a launch validates without decoding it. */
export function encodePath(path: readonly Coordinate[]): string {
  return encodeCoordinates(path).join();
}

export function decodePath(encodedPath: string): Coordinate[] {
  const deltas = encodedPath.split(',').map(Number);
  return decodeCoordinates(deltas, 0, Math.floor(deltas.length / 3));
}
