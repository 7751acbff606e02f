import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { createThemedStyles } from './createThemedStyles';
import { Dock } from './Dock';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';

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
  onBack = navigateBack,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = SPACING.xl + (actions ? 0 : insets.bottom);
  // The keyboard covers the home bar, so the dock needs no room for it then.
  const homeBarPadding = actions ? Math.max(insets.bottom - SPACING.lg, 0) : 0;
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBarPadding}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {actions && <Dock>{actions}</Dock>}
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
  title: { flex: 1 },
  body: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.xl },
}));
