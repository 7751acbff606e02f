import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Poi } from '@/lib/park/types';

import { useApproaches } from './useApproaches';

/** Warns about a stop that may be served only in season, and names the nearest one that is not. */
export function SeasonalServiceNote({ stop }: { stop: Poi }): ReactElement | null {
  return stop.transitStop?.isSeasonal ? <SeasonalWarning stop={stop} /> : null;
}

function SeasonalWarning({ stop }: { stop: Poi }): ReactElement {
  const { t } = useTranslation('gettingThere');
  const { formatDistance } = useFormatter();
  const alternative = useApproaches(stop.accessPoint).find(
    ({ poi }) => poi.transitStop?.isSeasonal === false,
  );
  const sentences = [
    t('seasonal.warning', { lines: stop.transitStop?.lines.join(', ') }),
    alternative &&
      t('seasonal.alternative', {
        line: alternative.poi.transitStop?.lines[0],
        name: alternative.poi.name,
        distance: formatDistance(alternative.walk.distanceM),
      }),
  ];
  return <Note icon="calendar-outline" tone="warning" text={sentences.filter(Boolean).join(' ')} />;
}
