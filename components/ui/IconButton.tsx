import type { ReactElement } from 'react';

import type { ThemeColors } from '@/lib/theme/colors';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** A glyph's name, or a drawing, which `color` does not affect. */
  icon: IconName | ReactElement;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  /** `floating` sits on the map, `muted` in a sheet header, `plain` in a row. */
  variant?: 'floating' | 'muted' | 'plain';
  color?: keyof ThemeColors;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  color = 'textPrimary',
  isDisabled = false,
  isSelected,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} color={colors[isSelected ? 'accentText' : color]} size={21} />
      ) : (
        icon
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { width: 48, height: 48, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  muted: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.4 },
}));
