import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { Dock } from './Dock';
import { ScreenFrame } from './ScreenFrame';
import { useLayoutHeight } from './useLayoutHeight';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** Docked under the content and above the keyboard. */
  actions?: ReactNode;
  onBack?(): void;
  /** False when `children` scroll by themselves, as a virtualised list does. */
  isScrollable?: boolean;
}

/** A screen that opens above the tabs, with a back button and a title. */
export function Screen({
  title,
  children,
  actions,
  onBack,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [viewportHeight, handleViewportLayout] = useLayoutHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const bottomPadding = SPACING.xl + (actions ? 0 : insets.bottom);
  // The keyboard covers the home bar, so the dock needs no room for it then.
  const homeBarPadding = actions ? Math.max(insets.bottom - SPACING.lg, 0) : 0;
  const isClipped = viewportHeight > 0 && contentHeight - bottomPadding > viewportHeight;
  return (
    <ScreenFrame
      header={
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      }
      onBack={onBack}
      keyboardVerticalOffset={-homeBarPadding}
    >
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={handleViewportLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {actions && <Dock hasDivider={isClipped}>{actions}</Dock>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.xl },
});
