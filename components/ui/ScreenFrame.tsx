import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { DeferredMount } from './DeferredMount';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';

interface ScreenFrameProps {
  /** Fills the header beside the back button. */
  header: ReactNode;
  children: ReactNode;
  onBack?(): void;
  keyboardVerticalOffset?: number;
}

/** The background, header and keyboard avoidance of a screen that opens above the tabs. */
export function ScreenFrame({
  header,
  children,
  onBack = navigateBack,
  keyboardVerticalOffset,
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardVerticalOffset}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
        <View style={styles.headerContent}>{header}</View>
      </View>
      <DeferredMount>{children}</DeferredMount>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  headerContent: { flex: 1 },
}));
