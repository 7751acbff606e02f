import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { AmenityType, NearestAmenity } from '@/lib/hike/findNearestAmenities';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { useStartDestination } from './useStartDestination';

const AMENITY_ICONS: Record<AmenityType, IconName> = {
  campfire: 'material:campfire',
  shelter: 'material:home-roof',
  toilet: 'material:human-male-female',
  drinking_water: 'material:cup-water',
  parking: 'material:parking',
  transit_stop: 'material:bus',
};

/** One result of Nearest. A press opens "Time to here" with the path highlighted. */
export function NearestRow({ amenity }: { amenity: NearestAmenity }): ReactElement {
  const { t } = useTranslation('hike');
  const { formatDistance, formatMovingTime } = useFormatter();
  const startDestination = useStartDestination();
  const { type, poi, route, isHere } = amenity;
  const movingMinutes = useMovingMinutes(route);

  function getSubtitle(): string {
    if (poi.transitStop?.isSeasonal) return t('nearest.seasonal', { name: poi.name });
    return poi.reservation === 'optional' ? t('nearest.reservable', { name: poi.name }) : poi.name;
  }

  return (
    <ListRow
      isFlush
      leading={<IconTile icon={AMENITY_ICONS[type]} />}
      title={t(`nearest.types.${type}`)}
      subtitle={getSubtitle()}
      value={
        isHere
          ? t('nearest.here')
          : `${formatDistance(route.distanceM)}\n${formatMovingTime(movingMinutes)}`
      }
      onPress={() => startDestination({ ...poi, poiId: poi.id }, { showDirections: true })}
    />
  );
}
