import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationNotice } from '@/components/location/useLocationNotice';
import { useHasPass } from '@/components/pass/useHasPass';
import { Banner } from '@/components/ui/Banner';
import { useMapOverlay } from '@/components/ui/useMapOverlay';
import type { Destination } from '@/lib/hike/types';
import { destinationStore } from '@/lib/stores/destinationStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useDestinationName } from './useDestinationName';
import { useDestinationOverlay } from './useDestinationOverlay';
import { useLiveDirections } from './useLiveDirections';
import { useRemainingSummary } from './useRemainingSummary';

/** Keeps the time left on the map while a destination is set and its sheet is not on top. */
export function DestinationBanner(): ReactElement | null {
  const hasPass = useHasPass();
  const destination = useAppStore(destinationStore, (state) => state.destination);
  const isSheetOnTop = useAppStore(
    sheetStore,
    (state) => selectTopSheet(state)?.type === 'destination',
  );
  if (!hasPass || destination === null || isSheetOnTop) return null;
  return <RemainingTimeBanner destination={destination} />;
}

function RemainingTimeBanner({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation('hike');
  const name = useDestinationName(destination);
  const directions = useLiveDirections(destination);
  const overlay = useDestinationOverlay(destination, directions);
  const summary = useRemainingSummary(directions?.remaining ?? null);
  const notice = useLocationNotice();
  const hasOpenSheet = useAppStore(sheetStore, (state) => state.stack.length > 0);
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);
  const clearDestination = useAppStore(destinationStore, (state) => state.clearDestination);

  // An open sheet owns the overlay.
  useMapOverlay(hasOpenSheet ? undefined : overlay);

  return (
    <Banner
      icon="flag-outline"
      title={name}
      tone={summary?.isArrivalOutsideDaylight ? 'warning' : 'neutral'}
      text={[summary?.text, notice?.title ?? summary?.arrivalText].filter(Boolean).join('\n')}
      accessibilityHint={t('bannerHint')}
      onPress={() => openSheet({ type: 'destination' })}
      dismissLabel={t('end')}
      onDismiss={clearDestination}
    />
  );
}
