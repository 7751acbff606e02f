import { millisecondsInMinute } from 'date-fns/constants';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { getDurationWithBreaksMs } from '@/lib/daylight/getLatestStart';
import { estimateMovingMinutes } from '@/lib/estimates/estimateMovingMinutes';
import type { PathMetrics } from '@/lib/geo/types';

import type { ReturnSample } from './createReturnPlan';
import type { RoutePosition } from './getRoutePosition';

export interface TurnaroundInput {
  samples: readonly ReturnSample[];
  /** The hiker's last known position on the route, the time of it, and the way back from there. */
  position: RoutePosition;
  positionTimeMs: number;
  wayToStart: PathMetrics;
  paceKmh: number;
  sunsetMs: number;
}

/**
 * Returns the time to turn back so as to reach the start by sunset, breaks included.
 *
 * A phone in a pocket gets no fixes, so the time must hold wherever the hiker has got to by then.
 * It is the first moment at which any point within reach, at full pace, is past its own deadline.
 */
export function getTurnaroundTime(input: TurnaroundInput): Date {
  const { samples, position, positionTimeMs, wayToStart, paceKmh, sunsetMs } = input;
  const getDeadlineMs = (way: PathMetrics): number =>
    sunsetMs - getDurationWithBreaksMs(estimateMovingMinutes(way, paceKmh));
  const samplesAhead = position.isReversed
    ? samples.filter(({ fromPathStart }) => fromPathStart.distanceM < position.distanceM).reverse()
    : samples.filter(({ fromPathStart }) => fromPathStart.distanceM > position.distanceM);
  const climbKey = position.isReversed ? 'descentM' : 'ascentM';

  let turnaroundMs = getDeadlineMs(wayToStart);
  for (const [index, { toOrigin }] of samplesAhead.entries()) {
    // Timed at the previous sample, so that the points between two samples are covered too.
    const reached = index === 0 ? null : samplesAhead[index - 1].fromPathStart;
    const outbound = {
      distanceM: reached ? Math.abs(reached.distanceM - position.distanceM) : 0,
      ascentM: reached ? Math.abs(reached[climbKey] - samplesAhead[0].fromPathStart[climbKey]) : 0,
    };
    const arrivalMs =
      positionTimeMs + estimateMovingMinutes(outbound, paceKmh) * millisecondsInMinute;
    turnaroundMs = Math.min(turnaroundMs, Math.max(arrivalMs, getDeadlineMs(toOrigin)));
  }
  return roundToNearestMinutes(turnaroundMs, { nearestTo: 5, roundingMethod: 'floor' });
}
