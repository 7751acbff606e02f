import fc from 'fast-check';

import type { Waypoint } from '@/lib/routing/types';

import {
  appendReturnToStart,
  createSlots,
  addSlot,
  applyMapPress,
  isClosedRoute,
  MAX_WAYPOINT_COUNT,
  removeSlot,
  reverseSlots,
  setSlot,
  swapSlots,
} from '../waypointSlots';

function createWaypoint(index: number): Waypoint {
  return { lat: 60 + index / 100, lon: 24, name: `Waypoint ${index}` };
}

function addShapingPoints(waypoint: Waypoint): Waypoint {
  const shapingPoints = [25, 26].map((lon) => ({ lat: waypoint.lat, lon }));
  return { ...waypoint, shapingPoints };
}

const [FIRST, SECOND, THIRD, FOURTH] = [0, 1, 2, 3].map(createWaypoint);
const SHAPED = [FIRST, ...[SECOND, THIRD, FOURTH].map(addShapingPoints)];

it('pads a single waypoint with an empty end', () => {
  expect(createSlots([FIRST])).toEqual([FIRST, null]);
});

it('keeps two slots when one of two is removed', () => {
  expect(removeSlot([FIRST, SECOND], 0)).toEqual([null, SECOND]);
});

it('appends no slot beyond the maximum', () => {
  const slots = Array.from({ length: MAX_WAYPOINT_COUNT }, (_, index) => createWaypoint(index));
  expect(addSlot(slots, FIRST)).toBe(slots);
});

it('closes the route when returning to the start', () => {
  const slots = appendReturnToStart([FIRST, SECOND, null]);
  expect(slots).toEqual([FIRST, SECOND, FIRST]);
  expect(isClosedRoute(slots)).toBe(true);
});

it.each([
  ['fills the first empty slot', [null, SECOND], [FOURTH, SECOND]],
  ['moves the end of a two-point measurement', [FIRST, SECOND], [FIRST, FOURTH]],
  ['extends a longer measurement', [FIRST, SECOND, THIRD], [FIRST, SECOND, THIRD, FOURTH]],
  ['keeps a closed route closed', [FIRST, SECOND, FIRST], [FIRST, SECOND, FOURTH, FIRST]],
])('a map press %s', (_description, slots, expected) => {
  expect(applyMapPress(slots, FOURTH)).toEqual(expected);
});

describe('shaping points', () => {
  it('are removed from the merged leg only when a waypoint is removed', () => {
    expect(removeSlot(SHAPED, 1)).toEqual([FIRST, THIRD, SHAPED[3]]);
  });

  it('are removed from the legs on both sides of a replaced waypoint', () => {
    const replacement = createWaypoint(9);
    expect(setSlot(SHAPED, 1, replacement)).toEqual([FIRST, replacement, THIRD, SHAPED[3]]);
  });

  it('are removed from the legs that a swap changes', () => {
    expect(swapSlots(SHAPED, 2, 3)).toEqual([FIRST, SHAPED[1], FOURTH, THIRD]);
  });

  it('move to the other end of their leg, in reverse order, when the route is reversed', () => {
    const shapingPoints = [...SHAPED[1].shapingPoints!].reverse();
    expect(reverseSlots(SHAPED.slice(0, 2))).toEqual([SECOND, { ...FIRST, shapingPoints }]);
  });

  it('are restored by reversing twice', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 19 }), (isShapedByLeg) => {
        const slots = [
          FIRST,
          ...isShapedByLeg.map((isShaped, legIndex) => {
            const waypoint = createWaypoint(legIndex + 1);
            return isShaped ? addShapingPoints(waypoint) : waypoint;
          }),
        ];
        expect(reverseSlots(reverseSlots(slots))).toEqual(slots);
      }),
      { seed: 1 },
    );
  });
});
