import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { StatRow } from '@/components/ui/StatRow';
import type { FollowState } from '@/lib/follow/followState';
import { getBounds } from '@/lib/geo/getBounds';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { CameraTarget } from '@/lib/map/types';

import { useStopFollowing } from './useStopFollowing';

const MS_PER_MINUTE = 60_000;

export function ArrivalSheet({
  state: { session, route, progress },
}: {
  state: FollowState;
}): ReactElement {
  const { t } = useTranslation('follow');
  const { formatDistance, formatDuration, formatTime } = useFormatter();
  const stopFollowing = useStopFollowing();
  const overlay = useMemo(() => ({ routeLines: [route.path] }), [route]);
  const cameraTarget = useMemo(
    (): CameraTarget => ({ type: 'bounds', bounds: getBounds(route.path) }),
    [route],
  );
  const arrivalTimeMs = progress.hypotheses[0].timestampMs;
  const elapsedMinutes = Math.max(
    Math.round((arrivalTimeMs - session.startTimeMs) / MS_PER_MINUTE),
    0,
  );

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
          { label: t('arrival.elapsed'), value: formatDuration(elapsedMinutes) },
          { label: t('arrival.time'), value: formatTime(arrivalTimeMs) },
        ]}
      />
      <Note icon="flag" tone="accent" text={t('arrival.text')} />
    </Sheet>
  );
}
