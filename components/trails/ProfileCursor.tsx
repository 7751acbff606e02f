import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { RADIUS, SPACING } from '@/lib/theme/layout';
import type { PlotRect } from '@/lib/trails/profilePlot';

interface ProfileCursorProps {
  point: { x: number; y: number };
  plot: PlotRect;
  chartWidth: number;
  label?: string;
}

const DOT_SIZE = 12;

/** A line and a dot over the chart. The chart's own crosshair would redraw all of it on each move. */
export function ProfileCursor({
  point: { x, y },
  plot,
  chartWidth,
  label,
}: ProfileCursorProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.line, { left: x, top: plot.y, height: plot.height }]} />
      <View style={[styles.dot, { left: x, top: y }]} />
      {label !== undefined && (
        <View
          style={[
            styles.tooltip,
            x < chartWidth / 2 ? { left: x + SPACING.sm } : { right: chartWidth - x + SPACING.sm },
          ]}
        >
          <AppText variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.textPrimary },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  tooltip: {
    position: 'absolute',
    top: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceInverse,
  },
}));
