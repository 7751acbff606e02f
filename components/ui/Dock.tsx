import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/layout';

interface DockProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  children: ReactNode;
}

/** The action row at the bottom of a sheet or screen, clear of the home bar. */
export function Dock({ children, style, onLayout }: DockProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
