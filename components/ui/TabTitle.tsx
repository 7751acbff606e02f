import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';

export function TabTitle({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="eyebrow" color="accentText">
          {t('parkName')}
        </AppText>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.sm,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
