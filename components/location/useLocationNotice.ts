import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { navigateToTab } from '@/components/ui/navigation';
import type { Tone } from '@/components/ui/tones';
import type { LabelledAction } from '@/components/ui/types';
import { useNow } from '@/components/ui/useNow';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { getFixAgeMinutes } from '@/lib/location/fixAge';
import { getDistanceToParkM } from '@/lib/location/getDistanceToParkM';
import type { LocationStatus } from '@/lib/location/types';
import { useServices } from '@/lib/services/ServicesContext';
import { locationStore } from '@/lib/stores/locationStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useCreateSettingsAction } from './useCreateSettingsAction';
import { useLocationStatus } from './useLocationStatus';
import { useRequestLocation } from './useRequestLocation';

type NoticeStatus = Exclude<LocationStatus, 'ready'>;

export interface LocationNotice {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  action?: LabelledAction;
}

const APPEARANCES: Record<NoticeStatus, Pick<LocationNotice, 'icon' | 'tone'>> = {
  requestable: { icon: 'navigate-outline', tone: 'neutral' },
  denied: { icon: 'material:map-marker-off-outline', tone: 'warning' },
  services_off: { icon: 'material:crosshairs-off', tone: 'warning' },
  approximate: { icon: 'material:map-marker-radius-outline', tone: 'warning' },
  waiting: { icon: 'material:satellite-variant', tone: 'neutral' },
  timed_out: { icon: 'material:crosshairs-question', tone: 'warning' },
  stale: { icon: 'time-outline', tone: 'warning' },
  weak_signal: { icon: 'material:crosshairs-question', tone: 'warning' },
  far: { icon: 'material:map-marker-distance', tone: 'neutral' },
};

/** Explains why there is no current position in the park, or returns null if there is one. */
export function useLocationNotice(): LocationNotice | null {
  const { t } = useTranslation('location');
  const { formatDistance, formatDuration, formatNumber } = useFormatter();
  const { links, location } = useServices();
  const status = useLocationStatus();
  const fix = useAppStore(locationStore, (state) => (status === 'ready' ? null : state.fix));
  const createSettingsAction = useCreateSettingsAction();
  const requestLocation = useRequestLocation();
  const nowMs = useNow();
  if (status === 'ready') return null;

  const actions: Partial<Record<NoticeStatus, LabelledAction>> = {
    requestable: { label: t('allowLocation'), onPress: requestLocation },
    denied: createSettingsAction(() => links.openSystemSettings()),
    approximate: createSettingsAction(() => links.openSystemSettings()),
    services_off: createSettingsAction(() => location.openServiceSettings()),
    far: { label: t('gettingThere'), onPress: () => navigateToTab('/getting-there') },
  };
  const values = {
    // `nowMs` can be a tick behind the timer that marks the fix as stale after one minute.
    age: fix ? formatDuration(Math.max(1, getFixAgeMinutes(fix, nowMs))) : '',
    accuracy: formatDistance(fix?.accuracyM ?? 0),
    distanceKm: fix ? formatNumber(getDistanceToParkM(fix) / 1000) : '',
  };

  return {
    ...APPEARANCES[status],
    title: t(`status.${status}.title`, values),
    text: t(`status.${status}.text`, values),
    action: actions[status],
  };
}
