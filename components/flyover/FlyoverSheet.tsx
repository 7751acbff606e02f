import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTrail } from '@/components/trails/useTrail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { usePark } from '@/components/ui/usePark';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { getTrailPoints } from '@/lib/park/getTrailPoints';
import { useIsOnline } from '@/lib/stores/deviceStore';
import { SPACING } from '@/lib/theme/layout';

import { useFlyover } from './useFlyover';

/** A point stays named for about two seconds after the marker reaches it. */
const PASSING_DISTANCE_M = 150;

export function FlyoverSheet({ trailId }: { trailId: string }): ReactElement {
  const { t } = useTranslation('flyover');
  const { formatKilometres } = useFormatter();
  const isOnline = useIsOnline();
  const trail = useTrail(trailId);
  const points = getTrailPoints(usePark(), trail);
  const overlay = useMemo(() => ({ selectedTrailId: trailId }), [trailId]);
  const { distanceM, isPlaying, isFinished, isMotionReduced, setIsPaused, seekTo } = useFlyover(
    trail.geometry,
  );

  const lastPoint = points.filter((point) => point.distanceFromStartM <= distanceM).pop();
  const nextPoint = points.find((point) => point.distanceFromStartM > distanceM);
  const isPassing = lastPoint && distanceM - lastPoint.distanceFromStartM <= PASSING_DISTANCE_M;
  const namedPoint = isPassing || !nextPoint ? lastPoint : nextPoint;

  function renderControl(): ReactElement {
    if (isFinished)
      return (
        <IconButton
          icon="refresh"
          label={t('replay')}
          isDisabled={!isOnline}
          onPress={() => seekTo(0)}
        />
      );
    if (isMotionReduced) {
      return (
        <IconButton
          icon="play-skip-forward"
          label={t('nextPoint')}
          isDisabled={!isOnline}
          onPress={() => seekTo(nextPoint?.distanceFromStartM ?? Infinity)}
        />
      );
    }
    return (
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'pause' : 'resume')}
        isDisabled={!isOnline}
        onPress={() => setIsPaused(isPlaying)}
      />
    );
  }

  return (
    <Sheet
      eyebrow={t('title')}
      title={trail.name}
      headerActions={renderControl()}
      overlay={overlay}
    >
      <View style={styles.progress}>
        <View style={styles.point}>
          <Badge
            tone={namedPoint === nextPoint ? 'neutral' : 'accent'}
            label={t(namedPoint === nextPoint ? 'next' : 'passing')}
          />
          <AppText variant="bodyMedium" numberOfLines={1} style={styles.pointName}>
            {namedPoint?.name}
          </AppText>
        </View>
        <ProgressBar fraction={distanceM / trail.lengthM} label={t('progressLabel')} />
        <AppText variant="caption" color="textMuted" style={styles.figures}>
          {t('progress', {
            distance: formatKilometres(distanceM),
            length: formatKilometres(trail.lengthM),
          })}
        </AppText>
      </View>
      {!isOnline && <Note icon="cloud-offline-outline" tone="warning" text={t('needsInternet')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pointName: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
