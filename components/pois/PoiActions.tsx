import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirections } from '@/components/gettingThere/useDirections';
import { useCanRouteFromLocation } from '@/components/hike/useCanRouteFromLocation';
import { useStartDestination } from '@/components/hike/useStartDestination';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { navigateToTab } from '@/components/ui/navigation';
import { OnlineButton } from '@/components/ui/OnlineButton';
import type { Destination } from '@/lib/hike/types';
import type { Poi } from '@/lib/park/types';

import { TimeToHereButton } from './TimeToHereButton';

interface PoiActionsProps {
  poi: Poi;
  destination: Destination;
}

/** Directions by car to a parking place, by bus to a stop, and on foot to any other POI. */
function DirectionsButton({ poi, destination }: PoiActionsProps): ReactElement {
  const { t } = useTranslation(['pois', 'gettingThere']);
  const { drive, planJourneyTo } = useDirections();
  const canRouteFromLocation = useCanRouteFromLocation();
  const startDestination = useStartDestination();

  if (poi.category === 'parking') {
    return <OnlineButton icon="car" label={t('gettingThere:drive')} onPress={() => drive(poi)} />;
  }
  if (poi.category === 'transit') {
    return (
      <OnlineButton
        icon="material:bus"
        label={t('gettingThere:transitDirections')}
        onPress={() => planJourneyTo(poi)}
      />
    );
  }

  function showDirections(): void {
    if (canRouteFromLocation) startDestination(destination, { showDirections: true });
    else navigateToTab(`/getting-there?poiId=${poi.id}`);
  }
  return <Button icon="navigate" label={t('directions')} onPress={showDirections} />;
}

export function PoiActions({ poi, destination }: PoiActionsProps): ReactElement {
  return (
    <ButtonRow>
      <TimeToHereButton variant="secondary" destination={destination} />
      <DirectionsButton poi={poi} destination={destination} />
    </ButtonRow>
  );
}
