import { Appearance } from 'react-native';

import type { SystemAppearance } from '@/lib/services/SystemAppearance';

export function createSystemAppearance(): SystemAppearance {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
