import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequirePass } from '@/components/pass/useRequirePass';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { locateStore } from '@/lib/stores/locateStore';
import { locationStore } from '@/lib/stores/locationStore';
import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useRequestLocation } from './useRequestLocation';

/** Centres the map on the hiker and follows them until they pan. */
export function LocateButton(): ReactElement {
  const { t } = useTranslation('location');
  const requirePass = useRequirePass();
  const requestLocation = useRequestLocation();
  const isDenied = useAppStore(locationStore, (state) => state.access?.permission === 'denied');
  const isTracking = useAppStore(mapStore, (state) => state.isTrackingLocation);
  const locateUser = useAppStore(locateStore, (state) => state.locateUser);

  function handlePress(): void {
    playSelectionHaptic();
    // A pass would not help while the permission is denied, so the prompt comes first.
    if (isDenied) locateUser();
    else requirePass(() => void requestLocation().then(locateUser));
  }

  return (
    <IconButton
      variant="floating"
      icon={isTracking ? 'navigate' : 'navigate-outline'}
      label={t('locate')}
      isSelected={isTracking}
      onPress={handlePress}
    />
  );
}
