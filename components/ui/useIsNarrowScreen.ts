import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this width, rows of figures and buttons fit only with smaller type and gaps. */
const MIN_REGULAR_WIDTH = 375;

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
