import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/lib/theme/layout';

interface OptionCardProps {
  /** The accessibility label. */
  label: string;
  isSelected: boolean;
  onSelect(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One of the answers to a question. */
export function OptionCard({
  label,
  isSelected,
  onSelect,
  style,
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
}));
