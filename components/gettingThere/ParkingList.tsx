import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { usePark } from '@/components/ui/usePark';
import { getPoiTrails } from '@/lib/park/getPoiTrails';
import type { Poi, Trail } from '@/lib/park/types';

import { ParkingRow } from './ParkingRow';

/** A parking place's sheet lists the rest. */
const MAX_LISTED_TRAIL_COUNT = 2;

/** Every parking place, with the trails that start there. */
export function ParkingList({ onPressPoi }: { onPressPoi(poi: Poi): void }): ReactElement {
  const { t } = useTranslation('gettingThere');
  const park = usePark();
  const parkingPois = park.pois.filter(({ category }) => category === 'parking');

  function describeTrails(trails: Trail[]): string {
    if (trails.length === 0) return t('noTrails');
    const names = trails
      .slice(0, MAX_LISTED_TRAIL_COUNT)
      .map(({ name }) => name)
      .join(', ');
    const remainingCount = trails.length - MAX_LISTED_TRAIL_COUNT;
    return remainingCount > 0 ? t('moreTrails', { names, count: remainingCount }) : names;
  }

  return (
    <ListCard>
      {parkingPois.map((parking) => (
        <ParkingRow
          key={parking.id}
          parking={parking}
          subtitle={describeTrails(getPoiTrails(park, parking))}
          onPress={() => onPressPoi(parking)}
        />
      ))}
    </ListCard>
  );
}
