import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import type { Services } from '@/lib/services/Services';
import { ServicesContext } from '@/lib/services/ServicesContext';

/** Starts the app on `services`. The browser preview passes a `Frame` to draw around it. */
export function registerApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  const routeContext = require.context('./app', true, /\.tsx$/);

  function App(): ReactElement {
    return (
      <ServicesContext.Provider value={services}>
        <Frame>
          <ExpoRoot context={routeContext} />
        </Frame>
      </ServicesContext.Provider>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
