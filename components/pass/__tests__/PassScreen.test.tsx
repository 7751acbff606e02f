import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FAKE_RECEIPT, type FakeBillingState } from '@/dev/billing.fake';
import { createFakeServices } from '@/dev/createFakeServices';
import { applyChange, pressButton } from '@/dev/testing/appActions';
import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import { PARK_CENTER } from '@/lib/map/parkBounds';
import type { Services } from '@/lib/services/Services';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { PRODUCT_TIMEOUT_MS } from '@/lib/stores/purchaseStore';

const MINUTE_MS = 60_000;
const BUY = 'Buy · €4.99';
const START_TRIAL = 'Start 60-minute trial';
const UNLOCK = 'Unlock with pass';
const PROFILE = /^Elevation profile/;

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function getEntitlementState({ services }: { services: Services }): string {
  return entitlementStore.getStore(services).getState().entitlement.state;
}

function renderPass(
  billingState: Partial<FakeBillingState> = {},
  { isOnline = true, hasPass = false } = {},
) {
  const services = createFakeServices();
  services.billing.controls.setState(billingState);
  return renderApp({ services, url: '/pass', isOnline, hasPass });
}

async function renderTrial() {
  const app = await renderPass();
  await pressButton(START_TRIAL);
  return app;
}

describe('trial', () => {
  test('acceptance 3: the trial shows the profile, and after 60 minutes it locks permanently', async () => {
    const app = await renderApp();
    await app.openSheet({ type: 'trail', trailId: 'haukankierros' });
    await pressButton(UNLOCK);
    await pressButton(START_TRIAL);
    expect(getEntitlementState(app)).toBe('trial');
    expect(screen.getByLabelText(PROFILE)).toBeOnTheScreen();

    await advanceTime(60 * MINUTE_MS);
    expect(screen.queryByLabelText(PROFILE)).toBeNull();
    await pressButton(UNLOCK);
    expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
  });

  test('the terms are stated before the trial starts', async () => {
    await renderPass();
    expect(screen.getByText(/your own position too.*Buying needs a connection/)).toBeOnTheScreen();
  });

  test('it starts with no network and a store that never answers', async () => {
    const app = await renderPass({ availability: 'unresponsive' }, { isOnline: false });
    await pressButton(START_TRIAL);
    expect(getEntitlementState(app)).toBe('trial');
  });

  test('the screen shows the time left', async () => {
    await renderTrial();
    await advanceTime(18 * MINUTE_MS);
    await applyChange(() => router.navigate('/pass'));
    expect(screen.getByText('Trial: 42 min left')).toBeOnTheScreen();
  });

  test('the hiker is warned 10 minutes before the end', async () => {
    await renderTrial();
    await advanceTime(50 * MINUTE_MS - 1);
    expect(screen.queryByText(/trial ends/)).toBeNull();
    await advanceTime(1);
    expect(screen.getByText(/^Your trial ends in 10 min/)).toBeOnTheScreen();
    expect(getButton('Trial: 10 min left')).toBeOnTheScreen();
  });

  test('an open pass-only sheet locks at the moment of expiry', async () => {
    const app = await renderTrial();
    await app.openSheet({ type: 'point', position: PARK_CENTER });
    await advanceTime(60 * MINUTE_MS - 1);
    expect(screen.queryByRole('button', { name: UNLOCK })).toBeNull();
    await advanceTime(1);
    expect(getButton(UNLOCK)).toBeOnTheScreen();
  });

  test('a trial that ran out in the background expires on foreground', async () => {
    const app = await renderTrial();
    const { controls } = app.services.appState;
    await applyChange(() => controls.setState({ isForeground: false }));
    jest.setSystemTime(Date.now() + 61 * MINUTE_MS);
    await applyChange(() => controls.setState({ isForeground: true }));
    expect(getEntitlementState(app)).toBe('expired');
  });
});

describe('store', () => {
  test('the buttons are disabled while a slow store loads the price', async () => {
    await renderPass({ delayMs: 2000 });
    expect(getButton('Getting the price…')).toBeBusy();
    expect(getButton(START_TRIAL)).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
    await advanceTime(2000);
    expect(getButton(BUY)).toBeEnabled();
  });

  test('a store that never answers times out, and Restore and the trial stay available', async () => {
    await renderPass({ availability: 'unresponsive' });
    await advanceTime(PRODUCT_TIMEOUT_MS);
    expect(screen.getByText("Couldn't reach the store")).toBeOnTheScreen();
    expect(getButton('Restore')).toBeEnabled();
    expect(getButton(START_TRIAL)).toBeEnabled();
  });

  test('the price appears when the connection returns', async () => {
    const { services } = await renderPass({ availability: 'unreachable' }, { isOnline: false });
    services.billing.controls.setState({ availability: 'available' });
    await applyChange(() => services.network.controls.setState({ isOnline: true }));
    expect(getButton(BUY)).toBeEnabled();
  });

  test('Buy activates the pass', async () => {
    await renderPass();
    await pressButton(BUY);
    expect(screen.getByText('Your pass is active')).toBeOnTheScreen();
  });

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', "Couldn't reach the store"],
    ['pending', 'Payment pending'],
  ] as const)(
    'field case: the outcome "%s" grants nothing, ends the spinner and shows "%s"',
    async (purchaseOutcome, message) => {
      const app = await renderPass({ purchaseOutcome });
      await pressButton(BUY);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getButton(BUY)).not.toBeBusy();
      expect(getEntitlementState(app)).toBe('none');
    },
  );

  test('a pending purchase activates the pass when it is approved', async () => {
    const { services } = await renderPass({ purchaseOutcome: 'pending' });
    await pressButton(BUY);
    await applyChange(() => services.billing.controls.setState({ ownership: 'owned' }));
    expect(screen.getByText('Your pass is active')).toBeOnTheScreen();
  });

  test("Restore activates the account's pass", async () => {
    const { services } = await renderPass();
    services.billing.controls.setState({ ownership: 'owned' });
    await pressButton('Restore');
    expect(screen.getByText('Your pass is active')).toBeOnTheScreen();
  });

  test('Restore says when the account has no pass', async () => {
    await renderPass();
    await pressButton('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('field case: a purchase left open by a killed app is granted and acknowledged at launch', async () => {
    const app = await renderPass({ ownership: 'owned' });
    expect(getEntitlementState(app)).toBe('active');
    expect(app.services.billing.controls.getState()).toMatchObject({
      finishedTransactionIds: [FAKE_RECEIPT.transactionId],
      restoreCount: 0,
    });
  });

  test('field case: the pass stays when the phone is offline', async () => {
    const app = await renderPass(
      { availability: 'unreachable' },
      { isOnline: false, hasPass: true },
    );
    expect(getEntitlementState(app)).toBe('active');
  });

  test('a revocation ends the pass and offers no trial', async () => {
    const { services } = await renderPass({}, { hasPass: true });
    await applyChange(() => services.billing.controls.setState({ ownership: 'revoked' }));
    expect(screen.getByText('Your pass is no longer active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
  });
});
