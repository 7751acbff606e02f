import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { PoiCategory } from '@/lib/park/types';
import { RADIUS } from '@/lib/theme/layout';
import { POI_STYLES } from '@/lib/theme/poiStyles';
import { useTheme } from '@/lib/theme/useTheme';

/** A category's symbol, as the map draws it. */
export function PoiIcon({
  category,
  size = 32,
}: {
  category: PoiCategory;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const { color, glyph } = POI_STYLES[category];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={`material:${glyph}`} color={colors.textOnAccent} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
