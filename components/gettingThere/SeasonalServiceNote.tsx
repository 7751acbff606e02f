import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { usePark } from '@/components/ui/usePark';
import { findNearestAllYearTransitStop } from '@/lib/gettingThere/findApproaches';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Poi } from '@/lib/park/types';
import { getRoutingEngine } from '@/lib/routing/getRoutingEngine';

/** Warns about a stop that may be served only in season, and names the nearest one that is not. */
export function SeasonalServiceNote({ stop }: { stop: Poi }): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { formatDistance } = useFormatter();
  const { pois } = usePark();
  // The first route builds the routing engine, which must not delay the screen's first frame.
  const origin = useDeferredValue<Poi | null>(stop, null);
  const alternative = useMemo(
    () => origin && findNearestAllYearTransitStop(getRoutingEngine(), pois, origin.accessPoint),
    [origin, pois],
  );

  const sentences = [t('seasonal.warning', { lines: stop.transitStop?.lines.join(', ') })];
  if (alternative) {
    sentences.push(
      t('seasonal.alternative', {
        line: alternative.poi.transitStop?.lines[0],
        name: alternative.poi.name,
        distance: formatDistance(alternative.walk.distanceM),
      }),
    );
  }
  return <Note icon="calendar-outline" tone="warning" text={sentences.join(' ')} />;
}
