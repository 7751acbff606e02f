import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  iconColor?: string;
  /** `radio` for one of several, `checkbox` for an independent filter. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  iconColor,
  role = 'radio',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isSelected ? 'textInverse' : 'textPrimary';
  const unselectedIconColor = iconColor ?? colors.textSecondary;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon
            name={icon}
            size={17}
            color={isSelected ? colors.textInverse : unselectedIconColor}
          />
        )}
        <AppText variant="supportStrong" color={labelColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  selected: { backgroundColor: colors.surfaceInverse, borderColor: colors.surfaceInverse },
}));
