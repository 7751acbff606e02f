import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassLockedSheet } from '@/components/pass/PassLockedSheet';
import { useHasPass } from '@/components/pass/useHasPass';
import { destinationStore } from '@/lib/stores/destinationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { TimeToHereSheet } from './TimeToHereSheet';
import { useEndDestination } from './useEndDestination';

/** "Time to here" for the current destination, or its locked state once the pass has ended. */
export function DestinationSheet(): ReactElement | null {
  const { t } = useTranslation('hike');
  const hasPass = useHasPass();
  const destination = useAppStore(destinationStore, (state) => state.destination);
  const endDestination = useEndDestination();
  if (!hasPass) return <PassLockedSheet title={t('timeToHere')} onClose={endDestination} />;
  return destination && <TimeToHereSheet destination={destination} />;
}
