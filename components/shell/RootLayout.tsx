import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { BatteryMonitor } from '@/components/battery/BatteryMonitor';
import { FollowMonitor } from '@/components/follow/FollowMonitor';
import { LocationMonitor } from '@/components/location/LocationMonitor';
import { TileMonitor } from '@/components/offline/TileMonitor';
import { EntitlementMonitor } from '@/components/pass/EntitlementMonitor';
import { StorageMonitor } from '@/components/saved/StorageMonitor';
import { ToastHost } from '@/components/ui/ToastHost';

import { AppProviders } from './AppProviders';
import { useLaunch } from './useLaunch';
import { usePrepareRouting } from './usePrepareRouting';

export function RootLayout(): ReactElement | null {
  const isReady = useLaunch();
  const isMotionReduced = useReducedMotion();
  usePrepareRouting(isReady);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="search" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="pass"
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
        </Stack>
        <ToastHost />
        <StorageMonitor />
        <EntitlementMonitor />
        <BatteryMonitor />
        <LocationMonitor />
        <FollowMonitor />
        <TileMonitor />
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
