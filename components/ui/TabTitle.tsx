import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';

export function TabTitle({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText variant="eyebrow" color="accentText">
        {t('parkName')}
      </AppText>
      <View style={styles.row}>
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
