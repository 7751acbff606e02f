import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/layout';

import { createThemedStyles } from './createThemedStyles';

interface DockProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  children: ReactNode;
  /** Draws the top edge, for content that scrolls behind the dock. */
  hasDivider: boolean;
}

/** The action row at the bottom of a sheet or screen, clear of the home bar. */
export function Dock({ children, hasDivider, style, onLayout }: DockProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }, style]}
    >
      {hasDivider && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  // Out of the flow, because the dock's height decides whether the content overflows.
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
