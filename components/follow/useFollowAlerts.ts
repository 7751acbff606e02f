import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic, playWarningHaptic } from '@/components/ui/haptics';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { detectFollowEvent } from '@/lib/follow/detectFollowEvent';
import { useServices } from '@/lib/services/ServicesContext';
import { followStore } from '@/lib/stores/followStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';
import { toastStore } from '@/lib/stores/toastStore';

/** Long enough to look at the phone after feeling it vibrate. */
const TOAST_DURATION_MS = 15_000;

/** Plays one haptic for each event, and shows a toast unless the map already shows the event. */
export function useFollowAlerts(): void {
  const { t } = useTranslation('follow');
  const services = useServices();
  const showSheet = useShowSheet();
  const isMapVisible = usePathname() === '/';

  useEffect(
    () =>
      followStore.getStore(services).subscribe(({ current }, { current: previous }) => {
        const event = previous && current && detectFollowEvent(previous, current);
        if (!event) return;
        if (event === 'arrival') playSuccessHaptic();
        else playWarningHaptic();

        const message = t(`events.${event}`);
        const topSheet = selectTopSheet(sheetStore.getStore(services).getState());
        const isFollowVisible = isMapVisible && (topSheet === null || topSheet.type === 'follow');
        if (isFollowVisible && event !== 'direction_change') {
          AccessibilityInfo.announceForAccessibility(message);
          return;
        }
        const { showToast } = toastStore.getStore(services).getState();
        const action = { label: t('show'), onPress: () => showSheet({ type: 'follow' }) };
        showToast({
          message,
          durationMs: TOAST_DURATION_MS,
          action: isFollowVisible ? undefined : action,
        });
      }),
    [services, isMapVisible, showSheet, t],
  );
}
