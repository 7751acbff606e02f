import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ParkThumbnail } from '@/components/map/ParkThumbnail';
import { toThumbnailLine } from '@/components/map/toThumbnailLine';
import { usePark } from '@/components/ui/usePark';
import { getBoundsAround } from '@/lib/geo/getBoundsAround';
import { PARK_CENTER } from '@/lib/map/parkBounds';
import { useTheme } from '@/lib/theme/useTheme';

/** The routes that start at Haukkalampi, in drawing order. */
const HERO_TRAIL_IDS = [
  'korpinkierros',
  'punarinnankierros',
  'haukkalampi-haltia',
  'haukankierros',
];
const HERO_RADIUS_M = 900;

/** Marked trails on a tilted map that fades into the screen. Fills its parent. */
export const PassHero = memo(function PassHero(): ReactElement {
  const { colors } = useTheme();
  const { trails } = usePark();
  const lines = HERO_TRAIL_IDS.flatMap((trailId) => trails.filter(({ id }) => id === trailId)).map(
    toThumbnailLine,
  );

  return (
    <View aria-hidden style={styles.hero}>
      {/* The clipping view flattens the 3D transform, which on iOS would cut through its siblings. */}
      <View collapsable={false} style={styles.clip}>
        <View style={styles.plane}>
          <ParkThumbnail
            lines={lines}
            bounds={getBoundsAround(PARK_CENTER, HERO_RADIUS_M)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <LinearGradient colors={[`${colors.surface}00`, colors.surface]} style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({
  hero: { ...StyleSheet.absoluteFill },
  clip: { flex: 1, overflow: 'hidden' },
  plane: {
    position: 'absolute',
    top: '-45%',
    bottom: '-35%',
    left: '-15%',
    right: '-15%',
    transform: [{ perspective: 900 }, { rotateX: '40deg' }],
  },
  // Overlaps the bottom edge, which at a fractional height shows a hairline of the map.
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '40%' },
});
