import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_HEIGHT = 60;

/** Returns the height of the tab bar, including the home bar below it. */
export function useTabBarHeight(): number {
  return TAB_HEIGHT + useSafeAreaInsets().bottom;
}
