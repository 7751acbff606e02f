import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationStateMessage } from '@/components/location/LocationStateMessage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Note } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import type { FollowState } from '@/lib/follow/followState';
import { getWinding } from '@/lib/follow/getWinding';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { FollowOptions } from './FollowOptions';
import { ProgressProfile } from './ProgressProfile';
import { RemainingSummary } from './RemainingSummary';
import { ReturnButton } from './ReturnButton';
import { useFollowCamera } from './useFollowCamera';
import { useFollowOverlay } from './useFollowOverlay';
import { useGuidance } from './useGuidance';
import { useOverdueMessage } from './useOverdueMessage';
import { useStopFollowing } from './useStopFollowing';
import { useTurnaround } from './useTurnaround';
import { useWayToRouteText } from './useWayToRouteText';

/** The header does not scroll, so its text scales less than body text. */
const MAX_SUBTITLE_FONT_SCALE = 1.4;

/** Minimising this sheet leaves the walk on the map, in `FollowBanner`. */
export const GuidanceSheet = memo(function GuidanceSheet({
  state,
}: {
  state: FollowState;
}): ReactElement {
  const { t } = useTranslation('follow');
  const { session, route, progress } = state;
  const guidance = useGuidance(state);
  const { isReversed, wayToRoute } = guidance;
  const turnaround = useTurnaround(state);
  const overdueMessage = useOverdueMessage(turnaround);
  const overlay = useFollowOverlay(guidance);
  const cameraTarget = useFollowCamera(state, guidance);
  const wayToRouteText = useWayToRouteText(wayToRoute);
  const stopFollowing = useStopFollowing();
  const closeSheet = useAppStore(sheetStore, (store) => store.closeSheet);
  const winding = useMemo(() => getWinding(route, isReversed), [route, isReversed]);

  const isScreenShort = useIsShortScreen();
  const hasRoomForProfile = !isScreenShort && progress.status === 'on_route' && !overdueMessage;
  const profile = <ProgressProfile route={route} guidance={guidance} />;
  return (
    <Sheet
      eyebrow={t(`eyebrow.${session.isReturn ? 'return' : (winding ?? 'linear')}`)}
      title={session.name}
      subtitle={
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}
        >
          {t('foregroundOnly')}
        </AppText>
      }
      closeLabel={t('closeAndStop')}
      onClose={stopFollowing}
      onMinimize={closeSheet}
      overlay={overlay}
      cameraTarget={cameraTarget}
      details={
        <>
          {!hasRoomForProfile && profile}
          <FollowOptions state={state} turnaround={turnaround} />
        </>
      }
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
      {overdueMessage && (
        <Note icon="material:weather-sunset-down" tone="warning" {...overdueMessage} />
      )}
      <RemainingSummary guidance={guidance} turnaround={turnaround} isReturn={session.isReturn} />
      {hasRoomForProfile && profile}
    </Sheet>
  );
});
