import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/lib/services/ServicesContext';
import { sheetStore, type SheetRoute } from '@/lib/stores/sheetStore';

import { createFakeServices, type FakeServices } from '../createFakeServices';
import { grantPass } from './grantPass';

interface RenderOptions {
  services?: FakeServices;
  url?: string;
  hasPass?: boolean;
  isOnline?: boolean;
}

export type App = Awaited<ReturnType<typeof renderApp>>;

// Daylight advice depends on the clock, so every test starts on the same spring morning.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-05-15T09:41:00+03:00') });
});

/** Advances Jest's fake timers and lets the promises that they resolve settle. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on fakes and fake timers, and waits for the first screen. */
export async function renderApp({
  services = createFakeServices(),
  url = '/',
  hasPass = false,
  isOnline,
}: RenderOptions = {}) {
  if (hasPass) await grantPass(services);
  if (isOnline !== undefined) services.network.controls.setState({ isOnline });

  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
  }
  const view = renderRouter('./app', { initialUrl: url, wrapper: Wrapper });
  await advanceTime();
  // Otherwise an assertion that something is absent would pass on the error screen.
  expect(view.queryByText('Something went wrong')).toBeNull();

  return {
    services,
    getPathname: () => view.getPathname(),
    async openSheet(sheet: SheetRoute): Promise<void> {
      act(() => sheetStore.getStore(services).getState().openSheet(sheet));
      await advanceTime();
    },
    /** Kills the app and launches it again: the fakes keep their state, the stores do not. */
    restart(options: Pick<RenderOptions, 'url'> = {}) {
      view.unmount();
      // Clearing the timers also rewinds the fake clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      return renderApp({ ...options, services: { ...services } });
    },
  };
}
