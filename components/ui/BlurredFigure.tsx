import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/lib/theme/layout';

import { createThemedStyles } from './createThemedStyles';

/** Stands where a locked figure would be. It holds no value, so there is none to read out. */
export function BlurredFigure(): ReactElement {
  return <View style={useStyles().placeholder} />;
}

const useStyles = createThemedStyles((colors) => ({
  // A shadow blurs alike on both platforms; a blur view or an SVG filter does not on Android.
  placeholder: {
    width: 28,
    height: 6,
    marginTop: 13,
    marginHorizontal: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.iconDisabled,
    boxShadow: `0 0 7px 6px ${colors.iconDisabled}`,
  },
}));
