import { useServices } from '@/lib/services/ServicesContext';
import { followStore, selectActiveWalk } from '@/lib/stores/followStore';
import { selectTopSheet, sheetStore } from '@/lib/stores/sheetStore';

import { useShowStoppedToast } from './useShowStoppedToast';

/** Returns a function that ends the walk. Ending it before the arrival can be undone. */
export function useStopFollowing(): () => void {
  const showStoppedToast = useShowStoppedToast();
  const services = useServices();

  return () => {
    const state = followStore.getStore(services).getState();
    const sheets = sheetStore.getStore(services).getState();
    const stoppedState = selectActiveWalk(state);
    if (selectTopSheet(sheets)?.type === 'follow') sheets.closeSheet();
    state.stopFollowing();
    if (stoppedState) showStoppedToast(stoppedState);
  };
}
