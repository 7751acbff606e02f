import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/layout';

interface ExploreCardProps {
  title: string;
  accessibilityLabel: string;
  /** Fills the left side of the card. */
  thumbnail: ReactNode;
  saveButton: ReactNode;
  children: ReactNode;
  onPress(): void;
}

/** A longer title drops to a smaller size, so that it stays on one line or wraps between words. */
const MAX_LARGE_TITLE_LENGTH = 18;

export function ExploreCard({
  title,
  accessibilityLabel,
  thumbnail,
  saveButton,
  children,
  onPress,
}: ExploreCardProps): ReactElement {
  const isTitleSmall = useIsNarrowScreen() || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Card>
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.body}>
        <View style={styles.thumbnail}>{thumbnail}</View>
        <View style={styles.texts}>
          <AppText variant="heading" style={[styles.title, isTitleSmall && styles.smallTitle]}>
            {title}
          </AppText>
          {children}
        </View>
      </Touchable>
      {/* A sibling of the body, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.saveButton}>{saveButton}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 112, flexDirection: 'row' },
  thumbnail: { width: '31%', maxWidth: 140 },
  texts: { flex: 1, padding: SPACING.md, justifyContent: 'center', gap: 2 },
  title: { marginRight: MIN_TOUCH_SIZE - SPACING.lg },
  smallTitle: { fontSize: 20, lineHeight: 24 },
  saveButton: { position: 'absolute', top: 2, right: 0 },
});
