import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { BlurredFigure } from './BlurredFigure';
import { createThemedStyles } from './createThemedStyles';

export interface Stat {
  label: string;
  /** A formatted figure, whose words are set smaller than its digits. Null is a locked figure. */
  value: string | null;
}

/** Splits a figure so that odd indices hold its words, such as "km" or "min". */
const UNIT_PATTERN = /(\s?[a-zåäö]+\s?)/i;
const DIVIDER_OFFSET = SPACING.md + 1;

/** Large figures side by side, with dividers. They wrap where the row is too narrow. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={value === null ? label : `${label}: ${value}`}
            style={styles.stat}
          >
            {value === null ? (
              <BlurredFigure />
            ) : (
              <AppText variant="figure">
                {value.split(UNIT_PATTERN).map((part, index) => (
                  <AppText key={index} variant="figure" style={index % 2 === 1 && styles.unit}>
                    {part}
                  </AppText>
                ))}
              </AppText>
            )}
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The row starts left of the clip, which hides the first divider of every wrapped line.
  clip: { overflow: 'hidden' },
  row: { marginLeft: -DIVIDER_OFFSET, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  unit: { fontSize: 17, color: colors.textSecondary },
}));
