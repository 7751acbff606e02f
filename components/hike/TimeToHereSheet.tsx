import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet, type SheetHandle } from '@/components/ui/Sheet';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import type { Destination } from '@/lib/hike/types';
import { isFarFromPark } from '@/lib/location/isFarFromPark';
import { destinationStore } from '@/lib/stores/destinationStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { RemainingDetails } from './RemainingDetails';
import { useDestinationCamera } from './useDestinationCamera';
import { useDestinationName } from './useDestinationName';
import { useDestinationOverlay } from './useDestinationOverlay';
import { useEndDestination } from './useEndDestination';
import { useLiveDirections } from './useLiveDirections';
import { useRemainingSummary, type RemainingSummary } from './useRemainingSummary';

/** Minimising this sheet leaves the destination on the map, in `DestinationBanner`. */
export function TimeToHereSheet({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation(['hike', 'sharing']);
  const name = useDestinationName(destination);
  const directions = useLiveDirections(destination);
  const overlay = useDestinationOverlay(destination, directions);
  const { cameraTarget, frameDirections } = useDestinationCamera(destination, directions);
  const showDirections = useAppStore(destinationStore, (state) => state.showDirections);
  const endDestination = useEndDestination();
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);

  const remaining = directions && !isFarFromPark(directions.position) ? directions.remaining : null;
  const hasArrived = remaining?.status === 'arrived';
  const summary = useRemainingSummary(hasArrived ? null : remaining);
  const isScreenShort = useIsShortScreen();
  const sheetRef = useRef<SheetHandle>(null);

  function handleDirectionsPress(): void {
    showDirections();
    if (isScreenShort) sheetRef.current?.collapse();
    frameDirections();
  }

  return (
    <Sheet
      // Arrival remounts the sheet, which raises it if it was collapsed.
      key={String(hasArrived)}
      ref={sheetRef}
      eyebrow={t('timeToHere')}
      title={name}
      // The collapsed sheet shows only its header.
      subtitle={isScreenShort && summary && <SummaryLines summary={summary} />}
      overlay={overlay}
      cameraTarget={cameraTarget}
      closeLabel={t('end')}
      onClose={endDestination}
      onMinimize={closeSheet}
      actions={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('sharing:share')}
            onPress={() => router.navigate('/share-position')}
          />
          {hasArrived ? (
            <Button icon="checkmark" label={t('done')} onPress={endDestination} />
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
      {remaining && <RemainingDetails remaining={remaining} isCompact={isScreenShort} />}
    </Sheet>
  );
}

function SummaryLines({ summary }: { summary: RemainingSummary }): ReactElement {
  const { text, arrivalText, isArrivalOutsideDaylight } = summary;
  return (
    <>
      <AppText variant="supportStrong">{text}</AppText>
      {arrivalText ? (
        <AppText
          variant="caption"
          color={isArrivalOutsideDaylight ? 'warningText' : 'textSecondary'}
        >
          {arrivalText}
        </AppText>
      ) : null}
    </>
  );
}
