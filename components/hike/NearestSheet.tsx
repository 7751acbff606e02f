import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { useLocationFix } from '@/components/location/useLocationFix';
import { PassLockedSheet } from '@/components/pass/PassLockedSheet';
import { useHasPass } from '@/components/pass/useHasPass';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { usePark } from '@/components/ui/usePark';
import { findNearestAmenities } from '@/lib/hike/findNearestAmenities';
import { isFarFromPark } from '@/lib/location/isFarFromPark';
import type { CameraTarget } from '@/lib/map/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

import { NearestRow } from './NearestRow';

/** The nearest campfire, shelter, toilet, drinking water, parking and bus stop along trails. */
export function NearestSheet(): ReactElement {
  const { t } = useTranslation('hike');
  const hasPass = useHasPass();
  const { pois } = usePark();
  const fix = useLocationFix();
  const amenities = useMemo(
    () => fix && findNearestAmenities(getRoutingEngine(), pois, fix),
    [fix, pois],
  );
  // The sheet covers the middle of the map, so the camera moves to the first fix in the park.
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(null);
  if (cameraTarget === null && fix !== null && !isFarFromPark(fix)) {
    setCameraTarget({ type: 'center', center: fix });
  }
  if (!hasPass) return <PassLockedSheet title={t('nearest.title')} />;

  const isOffTrail = fix !== null && amenities === null && !isFarFromPark(fix);

  return (
    <Sheet eyebrow={t('nearest.eyebrow')} title={t('nearest.title')} cameraTarget={cameraTarget}>
      <LocationStateMessage />
      {isOffTrail && (
        <Note
          icon="compass-outline"
          tone="warning"
          title={t('off_trail.title')}
          text={t('nearest.offTrail')}
        />
      )}
      {amenities?.length === 0 && (
        <Note
          icon="compass-outline"
          tone="warning"
          title={t('disconnected.title')}
          text={t('nearest.disconnected')}
        />
      )}
      {amenities && (
        <View>
          {amenities.map((amenity) => (
            <NearestRow key={`${amenity.type}:${amenity.poi.id}`} amenity={amenity} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
