import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHEET_GUTTER, SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export interface SheetHeaderProps {
  title: string;
  eyebrow?: string;
  /** A line under the title. */
  subtitle?: ReactNode;
  /** Icon buttons before the close button. */
  headerActions?: ReactNode;
  /** The accessibility label of the close button. */
  closeLabel?: string;
  onClose(): void;
  /** Adds a button that hides the sheet without ending what it shows. */
  onMinimize?(): void;
}

/** A longer title drops to a smaller size, so that long Finnish names wrap between words. */
const MAX_LARGE_TITLE_LENGTH = 16;
const MAX_NARROW_LARGE_TITLE_LENGTH = 13;

export function SheetHeader({
  title,
  eyebrow,
  subtitle,
  headerActions,
  closeLabel,
  onClose,
  onMinimize,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const maxLength = useIsNarrowScreen() ? MAX_NARROW_LARGE_TITLE_LENGTH : MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {eyebrow ? (
            <AppText variant="eyebrow" color="accentText" maxFontSizeMultiplier={1.4}>
              {eyebrow}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant="title"
            style={title.length > maxLength && styles.longTitle}
          >
            {title}
          </AppText>
        </View>
        {headerActions}
        {onMinimize && (
          <IconButton icon="chevron-down" label={t('minimizeSheet')} onPress={onMinimize} />
        )}
        <IconButton icon="close" label={closeLabel ?? t('close')} onPress={onClose} />
      </View>
      {subtitle}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SHEET_GUTTER, paddingBottom: SPACING.sm, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1, alignSelf: 'center' },
  longTitle: { fontSize: 26, lineHeight: 30 },
});
