import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAP_PALETTES } from '@/lib/map/mapPalettes';
import type { Size } from '@/lib/map/mercator';
import { useTheme } from '@/lib/theme/useTheme';

import { ThumbnailPicture, type ThumbnailContent } from './ThumbnailPicture';

/** A decorative, static map that fills its layout box: built pictures under SVG lines. */
export function ParkThumbnail({
  style,
  ...content
}: ThumbnailContent & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { land } = MAP_PALETTES[useTheme().mode];
  const [latestSize, setSize] = useState<Size | null>(null);
  // A list lays out all its thumbnails at once, and drawing them takes longer than a frame.
  const size = useDeferredValue(latestSize);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.box, { backgroundColor: land }, style]}
    >
      {size && size.width > 0 && size.height > 0 && <ThumbnailPicture size={size} {...content} />}
    </View>
  );
}

const styles = StyleSheet.create({ box: { overflow: 'hidden', pointerEvents: 'none' } });
