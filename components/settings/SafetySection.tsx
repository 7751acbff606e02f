import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallEmergencyButton } from '@/components/sharing/CallEmergencyButton';
import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { PARK_RULES_URL } from '@/lib/links/parkPageUrls';
import { SPACING } from '@/lib/theme/layout';

export function SafetySection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('safety.title')}>
      <ListCard>
        <View style={styles.advice}>
          <AppText variant="support" color="textSecondary">
            {t('safety.prepare')}
          </AppText>
          <AppText variant="support" color="textSecondary">
            {t('safety.emergency')}
          </AppText>
          <CallEmergencyButton />
        </View>
        <ListRow
          title={t('safety.share')}
          subtitle={t('safety.shareSubtitle')}
          onPress={() => router.navigate('/share-position')}
        />
        <LinkRow
          link={{ label: t('safety.rules'), url: PARK_RULES_URL }}
          subtitle={t('safety.rulesSource')}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ advice: { padding: 14, gap: SPACING.md } });
