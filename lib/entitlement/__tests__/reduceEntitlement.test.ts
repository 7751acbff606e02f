import * as fc from 'fast-check';

import { type Entitlement, entitlementSchema, INITIAL_ENTITLEMENT } from '../entitlement';
import { type EntitlementEvent, reduceEntitlement } from '../reduceEntitlement';
import { getNextCheckDelayMs, getTrialRemainingMs, TRIAL_DURATION_MS } from '../trialTime';

const MINUTE_MS = 60_000;
const START_MS = Date.parse('2027-05-15T09:00:00Z');

const EVENTS = {
  start: { type: 'trial_started' },
  check: { type: 'clock_checked' },
  purchase: { type: 'purchase_verified', productId: 'pass' },
  revoke: { type: 'purchase_revoked' },
} satisfies Record<string, EntitlementEvent>;

const trial = reduceEntitlement(INITIAL_ENTITLEMENT, EVENTS.start, START_MS);
const ENTITLEMENTS = {
  none: INITIAL_ENTITLEMENT,
  trial,
  active: reduceEntitlement(INITIAL_ENTITLEMENT, EVENTS.purchase, START_MS),
  expired: reduceEntitlement(trial, EVENTS.check, START_MS + TRIAL_DURATION_MS),
};

function checkAt(entitlement: Entitlement, ...offsetsMs: number[]): Entitlement {
  return offsetsMs.reduce(
    (current, offsetMs) => reduceEntitlement(current, EVENTS.check, START_MS + offsetMs),
    entitlement,
  );
}

test.each([
  ['none', 'start', 'trial'],
  ['none', 'check', 'none'],
  ['none', 'purchase', 'active'],
  ['none', 'revoke', 'none'],
  ['trial', 'start', 'trial'],
  ['trial', 'check', 'expired'],
  ['trial', 'purchase', 'active'],
  ['trial', 'revoke', 'trial'],
  ['active', 'start', 'active'],
  ['active', 'check', 'active'],
  ['active', 'purchase', 'active'],
  ['active', 'revoke', 'expired'],
  ['expired', 'start', 'expired'],
  ['expired', 'check', 'expired'],
  ['expired', 'purchase', 'active'],
  ['expired', 'revoke', 'expired'],
] as const)('%s, then "%s" two hours later, is %s', (state, eventName, expectedState) => {
  const next = reduceEntitlement(
    ENTITLEMENTS[state],
    EVENTS[eventName],
    START_MS + 120 * MINUTE_MS,
  );
  expect(next.state).toBe(expectedState);
});

test('starting the trial records its start and uses it up', () => {
  expect(trial).toMatchObject({ trialStartedAt: '2027-05-15T09:00:00.000Z', trialUsed: true });
});

test('a purchase records the product and the time of verification', () => {
  expect(ENTITLEMENTS.active).toMatchObject({
    productId: 'pass',
    verifiedAt: '2027-05-15T09:00:00.000Z',
  });
});

test('the trial expires at exactly 60 minutes', () => {
  expect(checkAt(trial, 60 * MINUTE_MS - 1).state).toBe('trial');
  expect(checkAt(trial, 60 * MINUTE_MS).state).toBe('expired');
});

test('setting the clock back during the trial adds no time', () => {
  const dayMs = 24 * 60 * MINUTE_MS;
  const entitlement = checkAt(trial, 40 * MINUTE_MS, -dayMs, -dayMs + 5 * MINUTE_MS);
  expect(getTrialRemainingMs(entitlement)).toBe(15 * MINUTE_MS);
});

test('setting the clock back does not revive an expired trial', () => {
  expect(checkAt(ENTITLEMENTS.expired, MINUTE_MS).state).toBe('expired');
});

test('a stored trial without a start time expires', () => {
  expect(checkAt({ ...trial, trialStartedAt: null }, 0).state).toBe('expired');
});

describe('properties', () => {
  const OPTIONS = { seed: 7, numRuns: 300 };
  const offsetArbitrary = fc.integer({ min: -TRIAL_DURATION_MS, max: TRIAL_DURATION_MS });
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom<EntitlementEvent>(...Object.values(EVENTS)), offsetArbitrary),
  );

  test('no event or clock change increases the remaining trial time', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        steps.reduce((previous, [event, offsetMs]) => {
          const next = reduceEntitlement(previous, event, START_MS + offsetMs);
          expect(getTrialRemainingMs(next)).toBeLessThanOrEqual(getTrialRemainingMs(previous));
          return next;
        }, trial);
      }),
      OPTIONS,
    );
  });

  test('every reachable entitlement satisfies the stored schema', () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const entitlement = steps.reduce(
          (previous, [event, offsetMs]) => reduceEntitlement(previous, event, START_MS + offsetMs),
          INITIAL_ENTITLEMENT,
        );
        expect(entitlementSchema.parse(entitlement)).toEqual(entitlement);
      }),
      OPTIONS,
    );
  });

  test('scheduled checks end exactly at expiry, from any starting point', () => {
    fc.assert(
      fc.property(fc.nat(TRIAL_DURATION_MS - 1), (firstOffsetMs) => {
        let offsetMs = firstOffsetMs;
        let entitlement = checkAt(trial, offsetMs);
        while (entitlement.state === 'trial') {
          offsetMs += getNextCheckDelayMs(entitlement);
          entitlement = checkAt(entitlement, offsetMs);
        }
        expect(offsetMs).toBe(TRIAL_DURATION_MS);
      }),
      OPTIONS,
    );
  });
});
