import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { playSelectionHaptic } from './haptics';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** At a larger scale, four segments do not fit one row. */
const MAX_FONT_SCALE = 1.4;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const textColor = isSelected ? 'textInverse' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="supportStrong"
              color={textColor}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
            {option.detail ? (
              <AppText variant="caption" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {option.detail}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    padding: 3,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.surfaceInverse },
}));
