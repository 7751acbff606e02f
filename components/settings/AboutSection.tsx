import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import type { MailResult } from '@/lib/services/MailComposer';
import { useServices } from '@/lib/services/ServicesContext';

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { mail } = useServices();
  const [mailResult, setMailResult] = useState<MailResult | 'failed' | null>(null);
  const version = t('about.version', { version: Constants.expoConfig?.version ?? '' }).trim();

  async function sendFeedback(): Promise<void> {
    const draft = { subject: t('feedback.subject'), body: `\n\n${version} (${Platform.OS})` };
    setMailResult(await mail.composeFeedback(draft).catch(() => 'failed' as const));
  }

  return (
    <Section title={t('about.title')}>
      {/* Above the row, because the space under it may be off screen. */}
      {mailResult !== null && mailResult !== 'opened' && (
        <Note tone="error" icon="mail-outline" text={t(`feedback.${mailResult}`)} />
      )}
      <ListCard>
        <ListRow
          title={t('feedback.title')}
          subtitle={t('feedback.subtitle')}
          endIcon="mail-outline"
          onPress={sendFeedback}
        />
        <ListRow
          title={t('credits.title')}
          subtitle={t('credits.subtitle')}
          onPress={() => router.navigate('/settings/credits')}
        />
      </ListCard>
      <AppText variant="caption" color="textMuted">
        {t('independence')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {version}
      </AppText>
    </Section>
  );
}
