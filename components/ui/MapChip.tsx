import type { ReactElement } from 'react';

import type { ThemeColors } from '@/lib/theme/colors';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MapChipProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: keyof ThemeColors;
  accessibilityLabel?: string;
}

/** Chips cover the map, so their text scales less than body text. */
const MAX_FONT_SCALE = 1.3;

/** A pill that floats over the map. It stretches to the height of the row that holds it. */
export function MapChip({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  accessibilityLabel,
}: MapChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <Icon name={icon} color={colors[color]} size={19} />
      <AppText
        variant="supportStrong"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
