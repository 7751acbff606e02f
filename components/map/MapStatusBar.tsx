import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTileBackground } from '@/components/offline/useTileBackground';

/** Satellite imagery is dark in both themes, so the status bar is light while it lies on imagery. */
export function MapStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const isOnImagery = useTileBackground()?.styleId === 'satellite';
  return isFocused && isOnImagery ? <StatusBar style="light" /> : null;
}
