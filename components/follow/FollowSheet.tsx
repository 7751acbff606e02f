import { useDeferredValue, useEffect, type ReactElement } from 'react';

import { useHasPass } from '@/components/pass/useHasPass';
import { followStore } from '@/lib/stores/followStore';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { ArrivalSheet } from './ArrivalSheet';
import { GuidanceSheet } from './GuidanceSheet';
import { PausedSheet } from './PausedSheet';

export function FollowSheet(): ReactElement | null {
  const hasPass = useHasPass();
  const current = useAppStore(followStore, (state) => state.current);
  // The location dot moves at once, and the sheet's figures follow in slices.
  const deferredState = useDeferredValue(current);
  const closeSheet = useAppStore(sheetStore, (state) => state.closeSheet);

  // A toast can open this sheet after the walk has ended.
  useEffect(() => {
    if (!current) closeSheet();
  }, [current, closeSheet]);

  if (!current) return null;
  if (current.progress.status === 'arrived') return <ArrivalSheet state={current} />;
  if (!hasPass) return <PausedSheet state={current} />;
  const state = deferredState ?? current;
  return <GuidanceSheet key={state.session.startTimeMs} state={state} />;
}
