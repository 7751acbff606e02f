import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { useMapPalette } from './useMapPalette';

/** The hexadecimal alpha of the backing, which keeps the text readable over any map feature. */
const BACKING_ALPHA = 'CC';

/** Small print on the map. */
export function MapCaption({
  text,
  accessibilityLabel,
}: {
  text: string;
  accessibilityLabel?: string;
}): ReactElement {
  const { label, halo } = useMapPalette();
  return (
    <AppText
      aria-label={accessibilityLabel}
      maxFontSizeMultiplier={1.3}
      style={[styles.caption, { color: label, backgroundColor: halo + BACKING_ALPHA }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
