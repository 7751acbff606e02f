import { createFakeBilling } from '@/dev/billing.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { grantPass } from '@/dev/testing/grantPass';
import { getTrialRemainingMinutes } from '@/lib/entitlement/trialTime';
import type { Services } from '@/lib/services/Services';

import { entitlementStore } from '../entitlementStore';

const MINUTE_MS = 60_000;
const START_MS = Date.parse('2027-05-15T09:00:00Z');

function createServices() {
  const fakes = { billing: createFakeBilling(), storage: createFakeStorage() };
  return fakes as typeof fakes & Services;
}

/** Launches a new store on the same storage, with the clock at `minute` from the start. */
async function launchStore(services: Services, minute: number) {
  jest.clearAllTimers();
  jest.setSystemTime(START_MS + minute * MINUTE_MS);
  const { getState } = entitlementStore.getStore({ ...services });
  await getState().hydrateStore();
  await jest.advanceTimersByTimeAsync(0);
  return getState;
}

async function startTrial() {
  const services = createServices();
  const getState = await launchStore(services, 0);
  await getState().startTrial();
  return { services, getState };
}

beforeEach(() => void jest.useFakeTimers());

test('the trial time elapses while the app is closed', async () => {
  const { services } = await startTrial();
  const getState = await launchStore(services, 18);
  expect(getTrialRemainingMinutes(getState().entitlement)).toBe(42);
});

test('a launch with the clock set back does not revive a trial that expired at launch', async () => {
  const { services } = await startTrial();
  await launchStore(services, 61);
  const getState = await launchStore(services, 1);
  expect(getState().entitlement.state).toBe('expired');
});

test('a launch with the clock set back keeps the used minutes used', async () => {
  const { services, getState } = await startTrial();
  getState().startTrialClock();
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
  const getRelaunchedState = await launchStore(services, -600);
  expect(getTrialRemainingMinutes(getRelaunchedState().entitlement)).toBe(20);
});

test('slow storage does not delay the expiry', async () => {
  const { services, getState } = await startTrial();
  services.storage.controls.setState({ delayMs: 5000 });
  getState().startTrialClock();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(getState().entitlement.state).toBe('expired');
});

test('starting a trial before storage has loaded does not replace a paid pass', async () => {
  const services = createServices();
  await grantPass(services);
  const { getState } = entitlementStore.getStore({ ...services });
  await getState().startTrial();
  expect(getState().entitlement.state).toBe('active');
});

test('field case: the pass stays when a query fails, a year after its verification', async () => {
  const services = createServices();
  jest.setSystemTime(START_MS);
  await grantPass(services);
  services.billing.controls.setState({ availability: 'unreachable' });
  const getState = await launchStore(services, 365 * 24 * 60);
  await getState().syncWithStore();
  expect(getState().entitlement.state).toBe('active');
});
