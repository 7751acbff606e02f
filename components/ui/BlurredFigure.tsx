import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';

/** The placeholder of a locked figure. It holds no value, so there is none to read out. */
export function BlurredFigure(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.placeholder} />
      {/* The blank text gives the row the height of a real figure at any font scale. */}
      <AppText variant="figure">{'\u00A0'}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // A shadow blurs alike on both platforms; a blur view or an SVG filter does not on Android.
  placeholder: {
    width: 28,
    height: 6,
    marginLeft: 8,
    marginRight: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.iconDisabled,
    boxShadow: `0 0 7px 6px ${colors.iconDisabled}`,
  },
}));
