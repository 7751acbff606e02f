import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParkThumbnail } from '@/components/map/ParkThumbnail';
import { toThumbnailLine } from '@/components/map/toThumbnailLine';
import { SaveTrailButton } from '@/components/saved/SaveTrailButton';
import { MarkingLabel } from '@/components/trails/MarkingLabel';
import { AppText } from '@/components/ui/AppText';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { useFormatter } from '@/lib/i18n/useFormatter';
import type { Trail } from '@/lib/park/types';

import { ExploreCard } from './ExploreCard';

export const TrailCard = memo(function TrailCard({ trail }: { trail: Trail }): ReactElement {
  const { t } = useTranslation(['explore', 'trails']);
  const { formatKilometres } = useFormatter();
  const showSheet = useShowSheet();
  const lines = useMemo(() => [toThumbnailLine(trail)], [trail]);

  const summary = `${formatKilometres(trail.lengthM)} · ${t(trail.isLoop ? 'trails:loop' : 'trails:oneWay')}`;
  const start = t('from', { name: trail.startName });
  return (
    <ExploreCard
      title={trail.name}
      accessibilityLabel={[trail.name, summary, start, t(`trails:marking.${trail.marking}`)].join(
        ', ',
      )}
      thumbnail={<ParkThumbnail lines={lines} style={StyleSheet.absoluteFill} />}
      saveButton={<SaveTrailButton trailId={trail.id} variant="plain" />}
      onPress={() => showSheet({ type: 'trail', trailId: trail.id })}
    >
      <AppText variant="support" color="textSecondary">
        {summary}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {start}
      </AppText>
      <MarkingLabel trail={trail} />
    </ExploreCard>
  );
});
