import { act, fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_ENTITLEMENT } from '@/lib/entitlement/entitlement';
import { entitlementStore } from '@/lib/stores/entitlementStore';

import { advanceTime, type App } from './renderApp';

/** Runs `change` outside React, and waits for the renders and promises that follow. */
export async function applyChange(change: () => void): Promise<void> {
  act(change);
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl(name, 'button');
}

export function setForeground({ services }: App, isForeground: boolean): Promise<void> {
  return applyChange(() => services.appState.controls.setState({ isForeground }));
}

export function endPass({ services }: App): Promise<void> {
  return applyChange(() =>
    entitlementStore.getStore(services).setState({ entitlement: INITIAL_ENTITLEMENT }),
  );
}
