import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { getDestinationCameraTarget } from '@/lib/hike/getDestinationCameraTarget';
import type { Destination } from '@/lib/hike/types';
import { isFarFromPark } from '@/lib/location/getDistanceToParkM';
import { destinationStore } from '@/lib/stores/destinationStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { RemainingDetails } from './RemainingDetails';
import { useDestinationName } from './useDestinationName';
import { useDestinationOverlay } from './useDestinationOverlay';
import { useLiveDirections } from './useLiveDirections';

/** Closing this sheet leaves the destination on the map, in `DestinationBanner`. */
export function TimeToHereSheet({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation(['hike', 'sharing']);
  const name = useDestinationName(destination);
  const directions = useLiveDirections(destination);
  const overlay = useDestinationOverlay(destination, directions);
  const showDirections = useAppStore(destinationStore, (state) => state.showDirections);
  const clearDestination = useAppStore(destinationStore, (state) => state.clearDestination);
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);

  // The camera frames the first fix and each press of Directions, not every location update.
  const [framedDirections, setFramedDirections] = useState(directions);
  if (framedDirections === null && directions !== null) setFramedDirections(directions);
  const cameraTarget = useMemo(
    () => getDestinationCameraTarget(destination, framedDirections),
    [destination, framedDirections],
  );

  const remaining = directions && !isFarFromPark(directions.position) ? directions.remaining : null;

  function handleDirectionsPress(): void {
    showDirections();
    setFramedDirections(directions && { ...directions });
  }

  function finishWalk(): void {
    closeSheet();
    clearDestination();
  }

  return (
    <Sheet
      eyebrow={t('timeToHere')}
      title={name}
      overlay={overlay}
      cameraTarget={cameraTarget}
      onClose={remaining?.status === 'arrived' ? finishWalk : closeSheet}
      actions={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('sharing:share')}
            onPress={() => router.navigate('/share-position')}
          />
          {remaining?.status === 'arrived' ? (
            <Button icon="checkmark" label={t('done')} onPress={finishWalk} />
          ) : (
            <Button
              icon="navigate"
              label={t('directions')}
              isDisabled={remaining === null}
              onPress={handleDirectionsPress}
            />
          )}
        </ButtonRow>
      }
    >
      <LocationStateMessage />
      {remaining && <RemainingDetails remaining={remaining} />}
    </Sheet>
  );
}
