import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { ElevationProfile } from '@/components/trails/ElevationProfile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { canReverse, type FollowState } from '@/lib/follow/followState';
import { isClockwise } from '@/lib/follow/isClockwise';
import { hasElevations } from '@/lib/gpx/trackGeometry';
import { followStore } from '@/lib/stores/followStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { NextPoiRow } from './NextPoiRow';
import { RemainingStats } from './RemainingStats';
import { ReminderNote } from './ReminderNote';
import { ReturnButton } from './ReturnButton';
import { TurnaroundNote } from './TurnaroundNote';
import { useFollowCamera } from './useFollowCamera';
import { useFollowOverlay } from './useFollowOverlay';
import { useGuidance } from './useGuidance';
import { useStopFollowing } from './useStopFollowing';
import { useTurnaround } from './useTurnaround';
import { useWayToRouteText } from './useWayToRouteText';

const PROFILE_HEIGHT = 96;

/** Minimising this sheet leaves the walk on the map, in `FollowBanner`. */
export function GuidanceSheet({ state }: { state: FollowState }): ReactElement {
  const { t } = useTranslation('follow');
  const { session, route, progress } = state;
  const guidance = useGuidance(state);
  const { isReversed, wayToRoute, nextPoi } = guidance;
  const turnaround = useTurnaround(state);
  const overlay = useFollowOverlay(guidance);
  const cameraTarget = useFollowCamera(state, guidance);
  const wayToRouteText = useWayToRouteText(wayToRoute);
  const stopFollowing = useStopFollowing();
  const closeSheet = useAppStore(sheetStore, (store) => store.closeSheet);
  const reverseDirection = useAppStore(followStore, (store) => store.reverseDirection);
  const setKeepsScreenOn = useAppStore(followStore, (store) => store.setKeepsScreenOn);
  const directedPath = useMemo(
    () => (isReversed ? [...route.path].reverse() : route.path),
    [route, isReversed],
  );
  const loopDirection = useMemo(
    () => (isClockwise(directedPath) ? 'clockwise' : 'anticlockwise'),
    [directedPath],
  );

  const turnaroundNote = turnaround && <TurnaroundNote turnaround={turnaround} />;
  const isTurnaroundUrgent = turnaround?.status === 'due';
  return (
    <Sheet
      eyebrow={route.isLoop ? t(`eyebrow.${loopDirection}`) : t('eyebrow.linear')}
      title={session.name}
      subtitle={
        <AppText variant="caption" color="textSecondary">
          {t('foregroundOnly')}
        </AppText>
      }
      onClose={stopFollowing}
      onMinimize={closeSheet}
      overlay={overlay}
      cameraTarget={cameraTarget}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={t('stop')} onPress={stopFollowing} />
          {turnaround && <ReturnButton turnaround={turnaround} />}
        </ButtonRow>
      }
    >
      <LocationStateMessage />
      {progress.status === 'off_route' && (
        <Note icon="warning" tone="error" title={t('events.wrong_turn')} text={wayToRouteText} />
      )}
      {progress.status === 'not_joined' && wayToRoute && (
        <Note icon="compass-outline" title={t('notJoined')} text={wayToRouteText} />
      )}
      {isTurnaroundUrgent && turnaroundNote}
      <RemainingStats remaining={guidance.remaining} />
      {hasElevations(directedPath) && (
        <ElevationProfile
          path={directedPath}
          height={PROFILE_HEIGHT}
          progressM={guidance.progressM}
        />
      )}
      {nextPoi && <NextPoiRow nextPoi={nextPoi} />}
      {!isTurnaroundUrgent && turnaroundNote}
      {turnaround?.status === 'upcoming' && <ReminderNote />}
      <SwitchRow
        isFlush
        title={t('keepScreenOn.title')}
        subtitle={t('keepScreenOn.text')}
        value={session.keepsScreenOn}
        onChange={setKeepsScreenOn}
      />
      {canReverse(state) && (
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={t('reverse')}
          onPress={reverseDirection}
        />
      )}
    </Sheet>
  );
}
