import { createLocalPath } from './simulateWalk';

/** A straight route of 2 km. */
export const LINE = createLocalPath([
  [0, 0],
  [2000, 0],
]);

/** A loop of 2 km. */
export const SQUARE = createLocalPath([
  [0, 0],
  [0, 500],
  [500, 500],
  [500, 0],
  [0, 0],
]);
