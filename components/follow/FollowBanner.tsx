import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationNotice } from '@/components/location/useLocationNotice';
import { useHasPass } from '@/components/pass/useHasPass';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { Banner } from '@/components/ui/Banner';
import type { FollowState } from '@/lib/follow/followState';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { followStore } from '@/lib/stores/followStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useBannerOverlay } from './useBannerOverlay';
import { useFollowOverlay } from './useFollowOverlay';
import { useGuidance } from './useGuidance';
import { useOverdueMessage } from './useOverdueMessage';
import { useRouteOverview } from './useRouteOverview';
import { useStopFollowing } from './useStopFollowing';
import { useTurnaround } from './useTurnaround';
import { useWayToRouteText } from './useWayToRouteText';

interface WalkBannerProps {
  state: FollowState;
  onPress(): void;
}

/** Keeps the walk on the map while its sheet is not on top. */
export function FollowBanner(): ReactElement | null {
  const { t } = useTranslation('follow');
  const hasPass = useHasPass();
  const current = useAppStore(followStore, (state) => state.current);
  const isSheetOnTop = useAppStore(sheetStore, (state) => selectTopSheet(state)?.type === 'follow');
  const openSheet = useAppStore(sheetStore, (state) => state.openSheet);
  const stopFollowing = useStopFollowing();
  if (!current || isSheetOnTop) return null;

  const openFollowSheet = (): void => openSheet({ type: 'follow' });
  if (current.progress.status === 'arrived') {
    return (
      <Banner
        icon="flag"
        tone="accent"
        title={t('events.arrival')}
        text={current.session.name}
        onPress={openFollowSheet}
        onDismiss={stopFollowing}
      />
    );
  }
  if (!hasPass) return <PausedBanner state={current} onPress={openFollowSheet} />;
  return <ProgressBanner state={current} onPress={openFollowSheet} />;
}

function PausedBanner({ state, onPress }: WalkBannerProps): ReactElement {
  const { t } = useTranslation('follow');
  useBannerOverlay(useRouteOverview(state.route).overlay);
  return (
    <Banner
      icon="lock-closed-outline"
      tone="warning"
      title={t('paused.title')}
      text={t('paused.text')}
      accessibilityHint={t('bannerHint')}
      onPress={onPress}
    />
  );
}

function ProgressBanner({ state, onPress }: WalkBannerProps): ReactElement {
  const { t } = useTranslation('follow');
  const { formatDistance, formatMovingTime } = useFormatter();
  const guidance = useGuidance(state);
  const minutes = useMovingMinutes(guidance.remaining);
  const wayToRouteText = useWayToRouteText(guidance.wayToRoute);
  const overdueMessage = useOverdueMessage(useTurnaround(state));
  const locationNotice = useLocationNotice();
  useBannerOverlay(useFollowOverlay(guidance));

  const pressProps = { onPress, accessibilityHint: t('bannerHint') };
  if (state.progress.status === 'off_route') {
    return (
      <Banner
        icon="warning"
        tone="error"
        title={t('events.wrong_turn')}
        text={wayToRouteText}
        {...pressProps}
      />
    );
  }
  const summary = t('summary', {
    distance: formatDistance(guidance.remaining.distanceM),
    time: formatMovingTime(minutes),
  });
  return (
    <Banner
      icon={overdueMessage ? 'material:weather-sunset-down' : 'walk'}
      tone={overdueMessage ? 'warning' : 'neutral'}
      title={overdueMessage?.title ?? state.session.name}
      text={[summary, locationNotice?.title].filter(Boolean).join('\n')}
      {...pressProps}
    />
  );
}
