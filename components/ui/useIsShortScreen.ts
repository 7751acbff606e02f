import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this height, the top bar and a sheet at its half stop leave too little of the map. */
const MIN_REGULAR_HEIGHT = 700;

export function useIsShortScreen(minRegularHeight = MIN_REGULAR_HEIGHT): boolean {
  return useSafeAreaFrame().height < minRegularHeight;
}
