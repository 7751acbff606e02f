import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTrail } from '@/components/trails/useTrail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { usePark } from '@/components/ui/usePark';
import { WakeLock } from '@/components/ui/WakeLock';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { getTrailPoints } from '@/lib/park/getTrailPoints';
import { useIsOnline } from '@/lib/stores/deviceStore';
import { SPACING } from '@/lib/theme/layout';

import { useFlyover } from './useFlyover';

/** A point stays named for about two seconds after the marker reaches it. */
const PASSING_DISTANCE_M = 150;

/** Plays the flyover of a trail, with its progress and the trail points that it passes. */
export function FlyoverSheet({ trailId }: { trailId: string }): ReactElement {
  const { t } = useTranslation('flyover');
  const { formatKilometres } = useFormatter();
  const isOnline = useIsOnline();
  const trail = useTrail(trailId);
  const points = getTrailPoints(usePark(), trail);
  const overlay = useMemo(() => ({ selectedTrailId: trailId }), [trailId]);
  const { distanceM, isPlaying, isFinished, isMotionReduced, setIsPaused, seekTo, replay } =
    useFlyover(trail.geometry);

  const lastPoint = points.filter((point) => point.distanceFromStartM <= distanceM).pop();
  const nextPoint = points.find((point) => point.distanceFromStartM > distanceM);
  const isPassing = lastPoint && distanceM - lastPoint.distanceFromStartM <= PASSING_DISTANCE_M;
  const displayedPoint = isPassing || !nextPoint ? lastPoint : nextPoint;

  function getControlProps(): { icon: IconName; label: string; onPress(): void } {
    if (isFinished) return { icon: 'refresh', label: t('replay'), onPress: replay };
    if (isMotionReduced) {
      const onPress = (): void => seekTo(nextPoint?.distanceFromStartM ?? Infinity);
      return { icon: 'play-skip-forward', label: t('nextPoint'), onPress };
    }
    return isPlaying
      ? { icon: 'pause', label: t('pause'), onPress: () => setIsPaused(true) }
      : { icon: 'play', label: t('resume'), onPress: () => setIsPaused(false) };
  }

  return (
    <Sheet
      eyebrow={t('title')}
      title={trail.name}
      headerActions={<IconButton {...getControlProps()} isDisabled={!isOnline} />}
      overlay={overlay}
    >
      {isPlaying && <WakeLock />}
      <View style={styles.progress}>
        <View style={styles.point}>
          <Badge
            tone={displayedPoint === nextPoint ? 'neutral' : 'accent'}
            label={t(displayedPoint === nextPoint ? 'next' : 'passing')}
          />
          <AppText
            variant="bodyMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.pointName}
          >
            {displayedPoint?.name}
          </AppText>
        </View>
        <ProgressBar fraction={distanceM / trail.lengthM} label={t('progressLabel')} />
        <AppText variant="caption" color="textMuted" style={styles.digits}>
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
  digits: { fontVariant: ['tabular-nums'] },
});
