import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapStore } from '@/lib/stores/mapStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { Compass } from './Compass';
import { MapCredit } from './MapCredit';
import { ScaleBar } from './ScaleBar';

/** Keeps the credit clear of the Measure button. */
const CONTROLS_WIDTH = 140;

/** The compass, scale bar and credit, in the part of the map that the bars leave free. */
export function MapOrnaments(): ReactElement {
  const topBarHeight = useAppStore(mapStore, (state) => state.topBarHeight);
  const sheetHeight = useAppStore(mapStore, (state) => state.sheetHeight);
  return (
    <>
      <View style={[styles.compass, { top: topBarHeight + SPACING.sm }]}>
        <Compass />
      </View>
      <View style={[styles.footer, { bottom: sheetHeight + SPACING.sm }]}>
        <ScaleBar />
        <MapCredit />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compass: { position: 'absolute', right: SPACING.md },
  footer: {
    position: 'absolute',
    left: SPACING.md,
    right: CONTROLS_WIDTH,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
});
