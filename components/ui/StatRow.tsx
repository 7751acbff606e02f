import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { BlurredFigure } from './BlurredFigure';
import { createThemedStyles } from './createThemedStyles';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export interface Stat {
  label: string;
  /** A formatted figure, whose words are set smaller than its digits. Null is a locked figure. */
  value: string | null;
}

/** Splits a figure so that odd indices hold its words, such as "km" or "min". */
const UNIT_PATTERN = /(\s?[a-zåäö]+\s?)/i;
const DIVIDER_WIDTH = 1;

/** Large figures side by side, with dividers. They wrap where the row is too narrow. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const indent = isNarrow ? SPACING.sm : SPACING.md;
  return (
    // The row starts left of the clip, which hides the first divider of every wrapped line.
    <View style={styles.clip}>
      <View style={[styles.row, { marginLeft: -indent - DIVIDER_WIDTH }]}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={value === null ? label : `${label}: ${value}`}
            style={[styles.stat, { paddingLeft: indent }]}
          >
            {value === null ? (
              <BlurredFigure />
            ) : (
              <AppText variant="figure" style={isNarrow && styles.narrowFigure}>
                {value.split(UNIT_PATTERN).map((part, index) => (
                  <Text key={index} style={index % 2 === 1 && styles.unit}>
                    {part}
                  </Text>
                ))}
              </AppText>
            )}
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.6}
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    // A unit can make its figure's line taller, so the labels align at the bottom.
    justifyContent: 'space-between',
    paddingRight: 2,
    borderLeftWidth: DIVIDER_WIDTH,
    borderLeftColor: colors.border,
  },
  unit: { fontSize: 16, color: colors.textSecondary },
  narrowFigure: { fontSize: 23 },
  narrowLabel: { fontSize: 11 },
}));
