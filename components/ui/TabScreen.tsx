import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { DeferredMount } from './DeferredMount';
import { TabTitle } from './TabTitle';

interface TabScreenProps {
  /** Shows alone while `children` render for the first time. */
  title: string;
  children: ReactNode;
}

/** The background and top inset of a tab. Its list starts with a `TabTitle`. */
export function TabScreen({ title, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleAlone = (
    <View style={styles.title}>
      <TabTitle title={title} />
    </View>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <DeferredMount fallback={titleAlone}>{children}</DeferredMount>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  title: { paddingHorizontal: SPACING.lg },
}));
