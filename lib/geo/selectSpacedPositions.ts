import { getDistanceM } from './getDistanceM';
import type { LatLon } from './types';

/** Returns `positions` without those that are within `minSpacingM` of an earlier selected one. */
export function selectSpacedPositions<Position extends LatLon>(
  positions: readonly Position[],
  minSpacingM: number,
): Position[] {
  const selection: Position[] = [];
  for (const position of positions) {
    const isClear = selection.every((other) => getDistanceM(position, other) >= minSpacingM);
    if (isClear) selection.push(position);
  }
  return selection;
}
