import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationNotice } from '@/components/location/useLocationNotice';
import { useHasPass } from '@/components/pass/useHasPass';
import { useMovingMinutes } from '@/components/trails/useMovingMinutes';
import { Banner } from '@/components/ui/Banner';
import type { FollowState } from '@/lib/follow/followState';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { destinationStore } from '@/lib/stores/destinationStore';
import { followStore } from '@/lib/stores/followStore';
import { mapStore } from '@/lib/stores/mapStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useFollowOverlay } from './useFollowOverlay';
import { useGuidance } from './useGuidance';
import { useStopFollowing } from './useStopFollowing';
import { useTurnaround } from './useTurnaround';
import { useWayToRouteText } from './useWayToRouteText';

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
  if (!hasPass) {
    return (
      <Banner
        icon="lock-closed-outline"
        tone="warning"
        title={t('paused.title')}
        text={t('paused.text')}
        onPress={openFollowSheet}
        onDismiss={stopFollowing}
      />
    );
  }
  return <ProgressBanner state={current} onPress={openFollowSheet} />;
}

function ProgressBanner({ state, onPress }: { state: FollowState; onPress(): void }): ReactElement {
  const { t } = useTranslation('follow');
  const { formatDistance, formatMovingTime } = useFormatter();
  const guidance = useGuidance(state);
  const overlay = useFollowOverlay(guidance);
  const minutes = useMovingMinutes(guidance.remaining);
  const wayToRouteText = useWayToRouteText(guidance.wayToRoute);
  const isTurnaroundDue = useTurnaround(state)?.status === 'due';
  const locationNotice = useLocationNotice();
  const hasOpenSheet = useAppStore(sheetStore, ({ stack }) => stack.length > 0);
  const hasDestination = useAppStore(destinationStore, ({ destination }) => destination !== null);
  const setOverlay = useAppStore(mapStore, (store) => store.setOverlay);

  // An open sheet owns the overlay, and after it a destination.
  useEffect(() => {
    if (hasOpenSheet || hasDestination) return undefined;
    setOverlay(overlay);
    return () => setOverlay({});
  }, [hasOpenSheet, hasDestination, overlay, setOverlay]);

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
      icon={isTurnaroundDue ? 'material:weather-sunset-down' : 'walk'}
      tone={isTurnaroundDue ? 'warning' : 'neutral'}
      title={isTurnaroundDue ? t('turnaround.due.title') : state.session.name}
      text={[summary, locationNotice?.title].filter(Boolean).join('\n')}
      {...pressProps}
    />
  );
}
