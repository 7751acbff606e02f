import type { ReactElement } from 'react';

import { useHasPass } from '@/components/pass/useHasPass';
import { Banner } from '@/components/ui/Banner';
import { locateStore } from '@/lib/stores/locateStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { useLocationNotice } from './useLocationNotice';
import { useLocationStatus } from './useLocationStatus';

/** Answers a press of locate-me that has no current position to show. */
export function LocationBanner(): ReactElement | null {
  const isVisible = useAppStore(locateStore, (state) => state.isNoticeVisible);
  const dismissNotice = useAppStore(locateStore, (state) => state.dismissNotice);
  const notice = useLocationNotice();
  const status = useLocationStatus();
  // Without the pass the GPS stays off, so only a notice about system settings would be true.
  const isRelevant = useHasPass() || status === 'denied' || status === 'services_off';
  if (!isVisible || !isRelevant || notice === null) return null;
  return <Banner {...notice} onDismiss={dismissNotice} />;
}
