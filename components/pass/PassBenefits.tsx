import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/lib/theme/layout';

const BENEFITS = [
  { key: 'profiles', icon: 'trending-up-outline' },
  { key: 'measure', icon: 'git-commit-outline' },
  { key: 'location', icon: 'navigate-outline' },
  { key: 'offline', icon: 'cloud-download-outline' },
] as const;

export function PassBenefits(): ReactElement {
  const { t } = useTranslation('pass');
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconTile icon={icon} size={42} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`benefits.${key}.title`)}</AppText>
            <AppText variant="support" color="textSecondary">
              {t(`benefits.${key}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
