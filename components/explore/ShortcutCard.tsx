import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/layout';
import { useTheme } from '@/lib/theme/useTheme';

interface ShortcutCardProps {
  label: string;
  icon: IconName;
  endIcon: IconName;
  onPress(): void;
  isExpanded?: boolean;
  accessibilityHint?: string;
}

export function ShortcutCard({
  label,
  icon,
  endIcon,
  onPress,
  isExpanded,
  accessibilityHint,
}: ShortcutCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.card}
    >
      {!isNarrow && <Icon name={icon} color={colors.accentText} size={19} />}
      <AppText variant="supportStrong" color="accentText" style={styles.label}>
        {label}
      </AppText>
      <Icon name={endIcon} color={colors.accentText} size={14} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentTint,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
