import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { deviceStore } from '@/lib/stores/deviceStore';
import { hydrateStores } from '@/lib/stores/hydrateStores';
import { FONTS } from '@/lib/theme/typography';

const FONT_ASSETS = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.condensed]: BarlowCondensed_600SemiBold,
  [FONTS.condensedBold]: BarlowCondensed_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

/** The map matters more than stored preferences, so slow storage delays it by this much at most. */
const HYDRATION_TIMEOUT_MS = 2000;

/** Loads fonts and stored state. Returns true once the first screen can render. */
export function useLaunch(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => deviceStore.getStore(services).getState().startMonitoring(), [services]);

  useEffect(() => {
    const timeout = setTimeout(() => setIsHydrated(true), HYDRATION_TIMEOUT_MS);
    void hydrateStores(services).then(() => setIsHydrated(true));
    return () => clearTimeout(timeout);
  }, [services]);

  return isHydrated && (areFontsLoaded || fontError !== null);
}
