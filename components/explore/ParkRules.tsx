import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { PARK_RULES_URL } from '@/lib/links/parkPageUrls';
import { SPACING } from '@/lib/theme/layout';

const RULES = [
  { id: 'fire', icon: 'material:campfire' },
  { id: 'camping', icon: 'material:tent' },
  { id: 'dogs', icon: 'material:dog-side' },
  { id: 'cycling', icon: 'material:bike' },
  { id: 'zones', icon: 'material:cancel' },
] as const;

export function ParkRules(): ReactElement {
  const { t } = useTranslation(['explore', 'pois']);
  return (
    <ListCard>
      <View style={styles.rules}>
        {RULES.map(({ id, icon }) => (
          <View key={id} style={styles.rule}>
            <IconTile icon={icon} tone="neutral" size={36} />
            <AppText variant="support" style={styles.text}>
              {t(`rules.${id}`)}
            </AppText>
          </View>
        ))}
      </View>
      <LinkRow
        link={{ label: t('pois:officialRules'), url: PARK_RULES_URL }}
        subtitle={t('rules.source')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rules: { padding: 14, gap: SPACING.md },
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
