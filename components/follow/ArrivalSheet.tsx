import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { StatRow } from '@/components/ui/StatRow';
import type { FollowState } from '@/lib/follow/followState';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { useRouteOverview } from './useRouteOverview';
import { useStopFollowing } from './useStopFollowing';

export function ArrivalSheet({
  state: { session, route, progress },
}: {
  state: FollowState;
}): ReactElement {
  const { t } = useTranslation('follow');
  const { formatDistance, formatDuration, formatTime } = useFormatter();
  const stopFollowing = useStopFollowing();
  const { overlay, cameraTarget } = useRouteOverview(route);
  const arrivalTimeMs = progress.hypotheses[0].timestampMs;
  const elapsedMs = Math.max(arrivalTimeMs - (session.joinTimeMs ?? arrivalTimeMs), 0);

  return (
    <Sheet
      eyebrow={t('events.arrival')}
      title={session.name}
      overlay={overlay}
      cameraTarget={cameraTarget}
      onClose={stopFollowing}
      actions={<Button icon="checkmark" label={t('done')} onPress={stopFollowing} />}
    >
      <StatRow
        stats={[
          { label: t('arrival.length'), value: formatDistance(route.lengthM) },
          {
            label: t('arrival.elapsed'),
            value: formatDuration(Math.round(elapsedMs / millisecondsInMinute)),
          },
          { label: t('arrival.time'), value: formatTime(arrivalTimeMs) },
        ]}
      />
      <Note icon="flag" tone="accent" text={t('arrival.text')} />
    </Sheet>
  );
}
